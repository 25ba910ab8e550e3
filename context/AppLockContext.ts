import { createContext } from 'react';

export interface ActiveLock {
  /** The device's passcode was removed after the lock was turned on. */
  isPasscodeMissing: boolean;
  requestUnlock: () => void;
  disableLock: () => void;
}

/** `null` while the app is unlocked. */
export const AppLockContext = createContext<ActiveLock | null>(null);
