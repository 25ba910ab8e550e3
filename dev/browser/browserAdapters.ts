import type { Adapters } from '@/context/AdaptersContext';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDeviceLock } from './browserDeviceLock';
import { browserFileSharing } from './browserFileSharing';
import { browserPhotoPicker } from './browserPhotoPicker';

/** Replacements for what only a phone has. */
export const browserAdapters: Partial<Adapters> = {
  DatePicker: BrowserDatePicker,
  deviceLock: browserDeviceLock,
  fileSharing: browserFileSharing,
  photoPicker: browserPhotoPicker,
};
