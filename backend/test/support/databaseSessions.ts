// Each function affects only the sessions on the calling test file's database.
import { onTestFinished, vi } from 'vitest';
import { getSequelize } from '../../src/db/connection.ts';
import { queryRows } from '../../src/db/sql.ts';
import { WAIT_OPTIONS } from './serverProcess.ts';

/** Holds an exclusive lock on `tableName` until the returned function is called or the test ends. */
export async function lockTable(tableName) {
  const transaction = await getSequelize().transaction();
  await getSequelize().query(`LOCK TABLE ${tableName}`, { transaction });
  let rollback;
  const releaseLock = () => (rollback ??= transaction.rollback());
  onTestFinished(releaseLock);
  return releaseLock;
}

/** Waits until a session is blocked by the lock on `tableName`, and returns its process ID. */
export function waitForBlockedSession(tableName) {
  return vi.waitUntil(async () => {
    const [lock] = await queryRows(
      `SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
       WHERE datname = current_database() AND relation = $tableName::regclass AND NOT granted`,
      { tableName },
    );
    return lock?.pid;
  }, WAIT_OPTIONS);
}

export async function terminateSession(pid) {
  await queryRows('SELECT pg_terminate_backend($pid)', { pid });
}

/** Terminates every session named `applicationName` and returns their count. */
export async function terminateSessions(applicationName) {
  const rows = await queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $applicationName`,
    { applicationName },
  );
  return rows.length;
}
