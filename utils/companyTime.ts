import { addMonthsToMonth, getMonthOfDate } from '@domain/calendar';
import { getZonedDateTime } from '@domain/companyTime';
import { useSession } from '@/state/session';

/** Returns the date and time of `instant` in the company's time zone, not the phone's. */
export function getCompanyDateTime(instant: Date | string): { date: string; time: string } {
  return getZonedDateTime(new Date(instant), useSession.getState().user?.timeZone ?? 'UTC');
}

export function getToday(): string {
  return getCompanyDateTime(new Date()).date;
}

export function getCurrentMonth(): string {
  return getMonthOfDate(getToday());
}

export function getPreviousMonth(): string {
  return addMonthsToMonth(getCurrentMonth(), -1);
}
