import { buildInCondition, escapeValue, queryRows } from '../../db/sql.ts';
import {
  listBillingCycles,
  type BillingCycle,
  type MonthRange,
  type ScheduleTerms,
} from '../../domain/billingSchedule.ts';
import { addMonthsToMonth, getFirstDayOfMonth } from '../../domain/calendar.ts';
import { BILLABLE_CONTRACT_STATUSES, type PriceTerms } from '../../domain/scheduledBills.ts';

export interface GroupedContract extends PriceTerms {
  id: string;
  clientId: string;
}

/** Contracts that have the same cycles. */
interface ScheduleGroup {
  cycles: BillingCycle[];
  contracts: GroupedContract[];
}

/**
 * Returns a query for the active and ended contracts whose term overlaps `range`. End dates are
 * capped at the end of the range, which makes more schedules equal and drops no cycle in it.
 */
export function buildBillableContractQuery({ fromMonth, toMonth }: Required<MonthRange>): string {
  const firstDay = escapeValue(getFirstDayOfMonth(fromMonth));
  const dayAfterRange = escapeValue(getFirstDayOfMonth(addMonthsToMonth(toMonth, 1)));
  return `SELECT id, client_id AS "clientId", partner_id AS "partnerId", start_date AS "startDate",
      least(end_date, ${dayAfterRange}) AS "endDate", cycle, client_fee_cents AS "clientFeeCents",
      payable_cents AS "payableCents", partner_share_pct AS "partnerSharePct",
      payment_term_days AS "paymentTermDays", first_billing_month AS "firstBillingMonth"
    FROM contracts
    WHERE ${buildInCondition('status', BILLABLE_CONTRACT_STATUSES)}
      AND start_date < ${dayAfterRange} AND end_date > ${firstDay}`;
}

/**
 * Lists the billable contracts with their cycles in `range`, calculating each distinct schedule
 * once. With `isLocking`, none of them can be edited, ended or voided until the transaction ends.
 */
export async function listScheduleGroups(
  range: Required<MonthRange>,
  { isLocking = false } = {},
): Promise<ScheduleGroup[]> {
  const rows = await queryRows<ScheduleTerms & Pick<ScheduleGroup, 'contracts'>>(
    `SELECT "startDate", "endDate", cycle, "paymentTermDays", "firstBillingMonth",
       array_to_json(array_agg(contract)) AS contracts
     FROM (${buildBillableContractQuery(range)} ${isLocking ? 'ORDER BY id FOR SHARE' : ''}) AS billable,
       LATERAL (
         SELECT id, "clientId", "partnerId", "clientFeeCents", "payableCents", "partnerSharePct"
       ) AS contract
     GROUP BY "startDate", "endDate", cycle, "paymentTermDays", "firstBillingMonth"`,
  );
  return rows.map((row) => ({ cycles: listBillingCycles(row, range), contracts: row.contracts }));
}
