import { queryRows } from '../../db/sql.ts';
import { BusinessRuleError } from '../../http/problems.ts';

/**
 * Returns the latest closed month, or null. The read holds a table lock until the transaction
 * ends, and `lockClosedPeriods` conflicts with it, so no month closes under a write that called this.
 */
export async function getClosedThroughMonth(): Promise<string | null> {
  const [row] = await queryRows<{ month: string | null }>(
    'SELECT max(month) AS month FROM closed_periods',
  );
  return row?.month ?? null;
}

/** Waits for the transactions that called `getClosedThroughMonth`, and blocks new ones. */
export async function lockClosedPeriods(): Promise<void> {
  await queryRows('LOCK TABLE closed_periods IN ACCESS EXCLUSIVE MODE');
}

/** Throws `month_closed`, on `field` if given, unless `month` stays open for this transaction. */
export async function assertMonthOpen(month: string, field?: string): Promise<void> {
  const closedThroughMonth = await getClosedThroughMonth();
  if (closedThroughMonth !== null && month <= closedThroughMonth) {
    throw new BusinessRuleError(
      'month_closed',
      `month ${month} is closed (through ${closedThroughMonth}); an administrator can reopen it`,
      { field, params: { month } },
    );
  }
}
