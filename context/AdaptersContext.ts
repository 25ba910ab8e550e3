import { createContext, use, type ComponentType } from 'react';
import type { DatePickerProps } from '@/services/device/DatePicker';
import type { DeviceLock } from '@/services/device/deviceLock';
import type { FileSharing } from '@/services/device/fileSharing';
import type { PhotoPicker } from '@/services/device/photoPicker';
import type { PushGateway } from '@/services/device/pushGateway';
import type { OpenDatabase } from '@/services/offline/database';

/** The app's access to the device. Each entry point passes in its own implementations. */
export interface Adapters {
  DatePicker: ComponentType<DatePickerProps>;
  deviceLock: DeviceLock;
  fileSharing: FileSharing;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  openDatabase: OpenDatabase;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters() was called outside AdaptersContext');
  return adapters;
}
