import { buildInCondition, queryRows } from '../../db/sql.ts';
import type { MonthRange } from '../../domain/billingSchedule.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { BILLABLE_CONTRACT_STATUSES, type BillableContract } from '../../domain/scheduledBills.ts';

export interface BillableContractRow extends BillableContract {
  id: string;
  clientId: string;
}

/**
 * Lists the active and ended contracts whose term overlaps `range`. With `isLocking`, none of them
 * can be edited, ended or voided until the transaction ends.
 */
export function listBillableContracts(
  range: Required<MonthRange>,
  { isLocking = false } = {},
): Promise<BillableContractRow[]> {
  return queryRows(
    `SELECT id, client_id AS "clientId", partner_id AS "partnerId", start_date AS "startDate",
       end_date AS "endDate", cycle, client_fee_cents AS "clientFeeCents",
       payable_cents AS "payableCents", partner_share_pct::float8 AS "partnerSharePct",
       payment_term_days AS "paymentTermDays", first_billing_month AS "firstBillingMonth"
     FROM contracts
     WHERE ${buildInCondition('status', BILLABLE_CONTRACT_STATUSES)}
       AND start_date <= $lastDay AND end_date > $firstDay
     ${isLocking ? 'ORDER BY id FOR SHARE' : ''}`,
    { firstDay: getFirstDayOfMonth(range.fromMonth), lastDay: getLastDayOfMonth(range.toMonth) },
  );
}
