// Dates are `YYYY-MM-DD` strings and months are `YYYY-MM` strings, so `<` and `>` compare them.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** Returns local noon on `date`, a time that no daylight saving change moves to another day. */
export function toLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function toDateString(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function getFirstDayOfMonth(month: string): string {
  return `${month}-01`;
}

export function getLastDayOfMonth(month: string): string {
  // Date.UTC counts months from 0, so this is day 0 of the next month.
  const lastDay = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0));
  return `${month}-${lastDay.getUTCDate()}`;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(toLocalDate(date), dayCount));
}

/** Adds `monthCount` months to `date`, clamping the day to the end of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  const month = addMonthsToMonth(getMonthOfDate(date), monthCount);
  const sameDay = `${month}-${date.slice(8)}`;
  const lastDay = getLastDayOfMonth(month);
  return sameDay < lastDay ? sameDay : lastDay;
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(toLocalDate(toDate), toLocalDate(fromDate));
}

function getMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  const index = getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function countMonthsBetween(fromMonth: string, toMonth: string): number {
  return getMonthIndex(toMonth) - getMonthIndex(fromMonth);
}

/** Returns the months from `fromMonth` to `toMonth`, both included. */
export function listMonths(fromMonth: string, toMonth: string): string[] {
  const length = countMonthsBetween(fromMonth, toMonth) + 1;
  return Array.from({ length }, (_, index) => addMonthsToMonth(fromMonth, index));
}
