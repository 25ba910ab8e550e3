import { openDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '@/context/AdaptersContext';
import { PhoneDatePicker } from './DatePicker';
import { phoneDeviceLock } from './deviceLock';
import { phoneFileSharing } from './fileSharing';
import { phonePhotoPicker } from './photoPicker';

/**
 * Each entry point adds its own `pushGateway`, so that the dev entry never imports
 * expo-notifications, which Expo Go and browsers support only in part.
 */
export const phoneAdapters: Omit<Adapters, 'pushGateway'> = {
  DatePicker: PhoneDatePicker,
  deviceLock: phoneDeviceLock,
  fileSharing: phoneFileSharing,
  photoPicker: phonePhotoPicker,
  openDatabase: openDatabaseAsync,
};
