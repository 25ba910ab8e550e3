import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getHealth } from '@/services/api/health';
import { buildAuthorizedSource } from '@/services/api/httpClient';
import { markOffline, useIsOnline } from '@/state/connectivity';

export const HEALTH_CHECK_INTERVAL_MS = 3_000;

/**
 * Requests `/health` until the returned function is called. Checks never overlap: the timeout of
 * an earlier one would mark the app as offline after a later one has succeeded.
 */
function pollHealth(): () => void {
  let isInFlight = false;
  const timer = setInterval(async () => {
    if (isInFlight) return;
    isInFlight = true;
    // Like every request, the check itself marks the app as online or offline.
    await Promise.allSettled([getHealth()]);
    isInFlight = false;
  }, HEALTH_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Goes offline when NetInfo reports no connection, and back online when `/health` answers. */
export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    // NetInfo's default probe is a Google host: a third party, and unreachable in mainland China.
    NetInfo.configure({
      reachabilityUrl: buildAuthorizedSource('/health').uri,
      reachabilityTest: async (response) => response.ok,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) markOffline();
    });
  }, []);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (!isOnline) return pollHealth();
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
