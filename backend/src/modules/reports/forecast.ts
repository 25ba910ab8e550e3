import { listBillingCycles, type ScheduleTerms } from '../../domain/billingSchedule.ts';
import { addMonthsToMonth, getMonthOfDate, listMonths } from '../../domain/calendar.ts';
import { calculateCashFigures, sumCashFigures, type KindAmount } from '../../domain/cashFlow.ts';
import { listCycleAmounts, type BillableContract } from '../../domain/scheduledBills.ts';
import { listBillableContracts } from '../bills/billableContracts.ts';
import type { ForecastResponse } from './schemas.ts';

const FORECAST_MONTH_COUNT = 12;

interface ScheduleGroup {
  terms: ScheduleTerms;
  /** What the group's contracts bill in each cycle. */
  amounts: KindAmount[];
}

/** Many contracts share their dates, so each distinct schedule is calculated once. */
function groupBySchedule(contracts: BillableContract[]): ScheduleGroup[] {
  const groups = new Map<string, ScheduleGroup>();
  for (const contract of contracts) {
    const { startDate, endDate, cycle, firstBillingMonth } = contract;
    const key = `${startDate} ${endDate} ${cycle} ${firstBillingMonth}`;
    const group = groups.get(key) ?? { terms: contract, amounts: [] };
    group.amounts.push(...listCycleAmounts(contract));
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Returns what the contracts will bill, by period month, in the 12 months after that of `today`. */
export async function getForecast(today: string): Promise<ForecastResponse> {
  const fromMonth = addMonthsToMonth(getMonthOfDate(today), 1);
  const toMonth = addMonthsToMonth(getMonthOfDate(today), FORECAST_MONTH_COUNT);
  const range = { fromMonth, toMonth };

  const groups = groupBySchedule(await listBillableContracts(range));
  const cycles = groups.flatMap(({ terms, amounts }) => {
    const figures = calculateCashFigures(amounts);
    return listBillingCycles(terms, range).map(({ periodMonth }) => ({ periodMonth, ...figures }));
  });
  return {
    months: listMonths(fromMonth, toMonth).map((month) => ({
      month,
      ...sumCashFigures(cycles.filter(({ periodMonth }) => periodMonth === month)),
    })),
  };
}
