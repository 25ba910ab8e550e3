import type { DeviceLock } from '@/services/device/deviceLock';

export const browserDeviceLock: DeviceLock = {};
