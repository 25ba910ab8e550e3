import { addMonthsToMonth, getMonthOfDate, listMonths } from '../../domain/calendar.ts';
import { calculateCashFigures, sumCashFigures } from '../../domain/cashFlow.ts';
import { listCycleAmounts } from '../../domain/scheduledBills.ts';
import { listScheduleGroups } from '../bills/billableContracts.ts';
import type { ForecastResponse } from './schemas.ts';

const FORECAST_MONTH_COUNT = 12;

/** Returns what the contracts will bill, by period month, in the 12 months after that of `today`. */
export async function getForecast(today: string): Promise<ForecastResponse> {
  const fromMonth = addMonthsToMonth(getMonthOfDate(today), 1);
  const toMonth = addMonthsToMonth(getMonthOfDate(today), FORECAST_MONTH_COUNT);

  const groups = await listScheduleGroups({ fromMonth, toMonth });
  const groupFigures = groups.map(({ cycles, contracts }) => ({
    periodMonths: new Set(cycles.map(({ periodMonth }) => periodMonth)),
    ...sumCashFigures(contracts.map(listCycleAmounts).map(calculateCashFigures)),
  }));
  return {
    months: listMonths(fromMonth, toMonth).map((month) => ({
      month,
      ...sumCashFigures(groupFigures.filter(({ periodMonths }) => periodMonths.has(month))),
    })),
  };
}
