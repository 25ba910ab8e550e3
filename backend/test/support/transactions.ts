// Calls services directly, in a transaction of the test's own.
import { setTimeout } from 'node:timers/promises';
import { createServiceContext } from '../../src/context.ts';
import { queryRows } from '../../src/db/sql.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { createUser } from './factories.ts';
import { dependencies } from './server.ts';

const LOCK_POLL_INTERVAL_MS = 10;

/** Runs `job` in a transaction at the clock's time, whether or not it has run that day. */
export function runJob(job) {
  return runInTransaction(() => job(createServiceContext(dependencies)));
}

async function waitUntilBlocking() {
  const sql =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  while ((await queryRows(sql)).length === 0) await setTimeout(LOCK_POLL_INTERVAL_MS);
}

/** Runs `write`, and commits it only once the request of `sendRequest` waits for one of its locks. */
export async function sendDuringWrite(write, sendRequest) {
  const context = { ...createServiceContext(dependencies), user: await createUser('admin') };
  let transaction;
  await new Promise((resolve, reject) => {
    transaction = runInTransaction(async () => {
      resolve(await write(context));
      await waitUntilBlocking();
    }).catch(reject);
  });
  const [response] = await Promise.all([sendRequest(), transaction]);
  return response;
}
