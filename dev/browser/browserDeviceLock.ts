import type { DeviceLock } from '@/services/device/deviceLock';

/** A confirmation dialog replaces the biometric prompt. */
export const browserDeviceLock: DeviceLock = {
  authenticate: async (promptMessage) =>
    window.confirm(promptMessage) ? 'authenticated' : 'failed',
};
