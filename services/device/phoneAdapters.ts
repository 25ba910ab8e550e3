import { openDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '@/context/AdaptersContext';
import { PhoneDatePicker } from './DatePicker';
import { phoneDeviceLock } from './deviceLock';
import { phoneFileSharing } from './fileSharing';
import { phonePhotoPicker } from './photoPicker';
import { phonePushGateway } from './pushGateway';

export const phoneAdapters: Adapters = {
  DatePicker: PhoneDatePicker,
  deviceLock: phoneDeviceLock,
  fileSharing: phoneFileSharing,
  photoPicker: phonePhotoPicker,
  pushGateway: phonePushGateway,
  openDatabase: openDatabaseAsync,
};
