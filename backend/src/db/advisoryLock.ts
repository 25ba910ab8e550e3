import { queryRows } from './sql.ts';

/** Waits until no other transaction holds the lock `name`, and holds it until this one ends. */
export async function acquireAdvisoryLock(name: string): Promise<void> {
  await queryRows('SELECT pg_advisory_xact_lock(hashtext($name))', { name });
}
