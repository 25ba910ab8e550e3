import type { Adapters } from '@/context/AdaptersContext';
import { PhoneDatePicker } from './DatePicker';

export const phoneAdapters: Adapters = {
  DatePicker: PhoneDatePicker,
};
