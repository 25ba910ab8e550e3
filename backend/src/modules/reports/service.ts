import { queryRows } from '../../db/sql.ts';
import {
  addMonthsToMonth,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  listMonths,
} from '../../domain/calendar.ts';
import { calculateCashFigures, type KindAmount } from '../../domain/cashFlow.ts';
import type { MonthFigures, ReportResponse } from './schemas.ts';

const REPORT_MONTH_COUNT = 12;

interface MonthAmount extends KindAmount {
  month: string;
}

function calculateMonthFigures(month: string, amounts: MonthAmount[]): MonthFigures {
  return { month, ...calculateCashFigures(amounts.filter((amount) => amount.month === month)) };
}

/** Returns cash-basis figures: a payment counts in the month of its `paidOn` date. */
export async function getReport(month: string): Promise<ReportResponse> {
  const firstMonth = addMonthsToMonth(month, 1 - REPORT_MONTH_COUNT);
  // Grouping by day follows the index and formats one date per group, not one per payment.
  const dailyAmounts = await queryRows<MonthAmount>(
    `SELECT to_char(paid_on, 'YYYY-MM') AS month, kind, sum(amount_cents)::bigint AS "amountCents"
     FROM payments WHERE NOT voided AND paid_on BETWEEN $firstDay AND $lastDay
     GROUP BY kind, paid_on`,
    { firstDay: getFirstDayOfMonth(firstMonth), lastDay: getLastDayOfMonth(month) },
  );
  return {
    ...calculateMonthFigures(month, dailyAmounts),
    months: listMonths(firstMonth, month).map((chartMonth) =>
      calculateMonthFigures(chartMonth, dailyAmounts),
    ),
  };
}
