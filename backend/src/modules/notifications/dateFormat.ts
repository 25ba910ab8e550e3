import { format } from 'date-fns/format';
import { toLocalDate } from '../../domain/calendar.ts';
import type { Language } from '../../domain/enums.ts';

const DATE_PATTERNS = { en: 'd MMM yyyy', zh: 'yyyy年M月d日' };

export function formatDate(date: string, language: Language): string {
  return format(toLocalDate(date), DATE_PATTERNS[language]);
}
