import type { Adapters } from '@/context/AdaptersContext';
import { BrowserDatePicker } from './BrowserDatePicker';

/** Replacements for what only a phone has. */
export const browserAdapters: Partial<Adapters> = {
  DatePicker: BrowserDatePicker,
};
