import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getHealth } from '@/services/api/health';
import { buildAuthorizedSource } from '@/services/api/httpClient';
import { markOffline, useIsOnline } from '@/state/connectivity';

const HEALTH_CHECK_INTERVAL_MS = 3_000;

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
    if (isOnline) return;
    // Like every successful request, a successful check marks the app as online.
    const timer = setInterval(() => getHealth().catch(markOffline), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
