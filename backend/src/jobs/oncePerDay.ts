import type { ServiceContext } from '../context.ts';
import { queryRows } from '../db/sql.ts';
import { runInTransaction } from '../db/transaction.ts';

/**
 * Runs `operation` unless the job `name` has completed on `context.today`, and returns whether it
 * ran. The date is recorded in the operation's transaction: a concurrent call on any server waits
 * for its outcome, and a failure leaves the job due.
 */
export function runOncePerDay(
  context: ServiceContext,
  name: string,
  operation: (context: ServiceContext) => Promise<unknown>,
): Promise<boolean> {
  return runInTransaction(async () => {
    // The connection's own timeouts are sized for requests.
    await queryRows("SET LOCAL statement_timeout = '5min'");
    await queryRows("SET LOCAL lock_timeout = '5min'");
    const claimedRows = await queryRows(
      `INSERT INTO daily_job_runs (name, last_run_date) VALUES ($name, $today)
       ON CONFLICT (name) DO UPDATE SET last_run_date = excluded.last_run_date
         WHERE daily_job_runs.last_run_date < excluded.last_run_date
       RETURNING name`,
      { name, today: context.today },
    );
    if (claimedRows.length === 0) return false;
    await operation(context);
    return true;
  });
}
