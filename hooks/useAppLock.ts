import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, BackHandler, Keyboard } from 'react-native';
import { useAdapters } from '@/context/AdaptersContext';
import type { ActiveLock } from '@/context/AppLockContext';
import { setAppLockEnabled, usePreferences } from '@/state/preferences';

const LOCK_TIMEOUT_MS = 15 * 60_000;

/** Calls `onTimeout` when the app becomes active after `LOCK_TIMEOUT_MS` in the background. */
function subscribeToLockTimeout(onTimeout: () => void): () => void {
  let backgroundedAt: number | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundedAt ??= Date.now();
    if (state !== 'active' || backgroundedAt === undefined) return;
    const elapsedMs = Date.now() - backgroundedAt;
    backgroundedAt = undefined;
    // A negative duration means that the clock was set back.
    if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) onTimeout();
  });
  return () => subscription.remove();
}

/** If the setting is on, locks the app on a cold start and after a timeout in the background. */
export function useAppLock(): ActiveLock | null {
  const { deviceLock } = useAdapters();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  function requestUnlock(): void {
    void deviceLock.authenticate(t('appLock.unlockPrompt')).then((result) => {
      setIsPasscodeMissing(result === 'noPasscode');
      if (result === 'authenticated') setIsLocked(false);
    });
  }

  function disableLock(): void {
    setAppLockEnabled(false);
    setIsPasscodeMissing(false);
    setIsLocked(false);
  }

  useEffect(() => {
    if (isEnabled) return subscribeToLockTimeout(() => setIsLocked(true));
  }, [isEnabled]);

  const showFirstPrompt = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    showFirstPrompt();
    // Android's Back would otherwise close the screens under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return isLocked ? { isPasscodeMissing, requestUnlock, disableLock } : null;
}
