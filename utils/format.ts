// A component that calls these also calls useTranslation(), to render again in a new language.
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { getFirstDayOfMonth, toLocalDate } from '@domain/calendar';
import { formatCurrency } from '@domain/moneyFormat';
import { useSession } from '@/state/session';
import { getCompanyDateTime, getToday } from './companyTime';

export function getCurrency(): string {
  return useSession.getState().user?.currency ?? 'CNY';
}

export function formatMoney(cents: number): string {
  return formatCurrency(cents, getCurrency());
}

export function formatDate(date: string): string {
  return format(toLocalDate(date), t('common.datePatterns.date'));
}

/** Like `formatDate`, without the year if it is the current one. */
export function formatShortDate(date: string): string {
  if (date.slice(0, 4) !== getToday().slice(0, 4)) return formatDate(date);
  return format(toLocalDate(date), t('common.datePatterns.shortDate'));
}

export function formatMonth(month: string): string {
  return format(toLocalDate(getFirstDayOfMonth(month)), t('common.datePatterns.month'));
}

export function formatShortMonth(month: string): string {
  return format(toLocalDate(getFirstDayOfMonth(month)), t('common.datePatterns.shortMonth'));
}

export function formatTimestamp(timestamp: string): string {
  const { date, time } = getCompanyDateTime(timestamp);
  return t('common.timestamp', { date: formatShortDate(date), time });
}

/** Joins the non-empty `parts` into one line of details. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
