import { buildInCondition, queryRows } from '../../db/sql.ts';
import {
  listBillingCycles,
  type MonthRange,
  type ScheduleTerms,
} from '../../domain/billingSchedule.ts';
import { addMonthsToMonth, getFirstDayOfMonth, getMonthOfDate } from '../../domain/calendar.ts';
import { MIN_DATE } from '../../domain/limits.ts';
import { BILLABLE_CONTRACT_STATUSES } from '../../domain/scheduledBills.ts';
import { getClosedThroughMonth } from '../periods/lock.ts';
import type { UnbilledMonth } from './schemas.ts';

/** Contracts that have the same cycles and the same fully billed months. */
interface ContractGroup extends Omit<ScheduleTerms, 'paymentTermDays'> {
  billedMonths: string[];
  contractCount: number;
}

/** End dates are capped at the end of the range, which merges groups and drops no cycle in it. */
function listContractGroups({
  fromMonth,
  toMonth,
}: Required<MonthRange>): Promise<ContractGroup[]> {
  return queryRows(
    `SELECT start_date AS "startDate", least(end_date, $dayAfterRange) AS "endDate", cycle,
       first_billing_month AS "firstBillingMonth", count(*) AS "contractCount",
       ARRAY(
         SELECT period_month FROM bills
         WHERE contract_id = contracts.id AND period_month BETWEEN $fromMonth AND $toMonth
         GROUP BY period_month
         HAVING bool_or(kind = 'receivable') AND bool_or(kind = 'payable')
           AND (contracts.partner_id IS NULL OR bool_or(kind = 'partner_share'))
         ORDER BY period_month
       ) AS "billedMonths"
     FROM contracts
     WHERE ${buildInCondition('status', BILLABLE_CONTRACT_STATUSES)}
       AND start_date < $dayAfterRange AND end_date > $firstDay
     GROUP BY "startDate", "endDate", cycle, "firstBillingMonth", "billedMonths"`,
    {
      fromMonth,
      toMonth,
      firstDay: getFirstDayOfMonth(fromMonth),
      dayAfterRange: getFirstDayOfMonth(addMonthsToMonth(toMonth, 1)),
    },
  );
}

/**
 * Lists the months up to `toMonth` in which generation would create a bill, oldest first.
 * Closed months are left out, because they cannot be generated.
 */
export async function listUnbilledMonths(toMonth: string): Promise<UnbilledMonth[]> {
  const closedThroughMonth = await getClosedThroughMonth();
  const fromMonth = closedThroughMonth
    ? addMonthsToMonth(closedThroughMonth, 1)
    : getMonthOfDate(MIN_DATE);
  const range = { fromMonth, toMonth };

  const cycleCounts = new Map<string, number>();
  for (const group of await listContractGroups(range)) {
    for (const { periodMonth } of listBillingCycles({ ...group, paymentTermDays: 0 }, range)) {
      if (group.billedMonths.includes(periodMonth)) continue;
      cycleCounts.set(periodMonth, (cycleCounts.get(periodMonth) ?? 0) + group.contractCount);
    }
  }
  return [...cycleCounts]
    .map(([month, cycleCount]) => ({ month, cycleCount }))
    .sort((first, second) => first.month.localeCompare(second.month));
}
