import { queryRows } from '../../db/sql.ts';
import {
  listBillingCycles,
  type MonthRange,
  type ScheduleTerms,
} from '../../domain/billingSchedule.ts';
import { addMonthsToMonth, getMonthOfDate } from '../../domain/calendar.ts';
import { MIN_DATE } from '../../domain/limits.ts';
import { getClosedThroughMonth } from '../periods/lock.ts';
import { buildBillableContractQuery } from './billableContracts.ts';
import type { UnbilledMonth } from './schemas.ts';

/** Contracts that have the same cycles and the same fully billed months. */
interface ContractGroup extends Omit<ScheduleTerms, 'paymentTermDays'> {
  billedMonths: string[];
  contractCount: number;
}

function listContractGroups(range: Required<MonthRange>): Promise<ContractGroup[]> {
  return queryRows(
    `SELECT "startDate", "endDate", cycle, "firstBillingMonth", count(*) AS "contractCount",
       ARRAY(
         SELECT period_month FROM bills
         WHERE contract_id = contracts.id AND period_month BETWEEN $fromMonth AND $toMonth
         GROUP BY period_month
         HAVING bool_or(kind = 'receivable') AND bool_or(kind = 'payable')
           AND ("partnerId" IS NULL OR bool_or(kind = 'partner_share'))
         ORDER BY period_month
       ) AS "billedMonths"
     FROM (${buildBillableContractQuery(range)}) AS contracts
     GROUP BY "startDate", "endDate", cycle, "firstBillingMonth", "billedMonths"`,
    range,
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
