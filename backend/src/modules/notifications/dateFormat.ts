import { format } from 'date-fns/format';
import { getFirstDayOfMonth, toLocalDate } from '../../domain/calendar.ts';
import type { Language } from '../../domain/enums.ts';

const DATE_PATTERNS = { en: 'd MMM yyyy', zh: 'yyyy年M月d日' };
const MONTH_PATTERNS = { en: 'MMMM yyyy', zh: 'yyyy年M月' };

export function formatDate(date: string, language: Language): string {
  return format(toLocalDate(date), DATE_PATTERNS[language]);
}

export function formatMonth(month: string, language: Language): string {
  return format(toLocalDate(getFirstDayOfMonth(month)), MONTH_PATTERNS[language]);
}
