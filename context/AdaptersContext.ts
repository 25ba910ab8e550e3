import { createContext, use, type ComponentType } from 'react';
import type { DatePickerProps } from '@/services/device/DatePicker';

/** The app's access to the device. Each entry point passes in its own implementations. */
export interface Adapters {
  DatePicker: ComponentType<DatePickerProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters() was called outside AdaptersContext');
  return adapters;
}
