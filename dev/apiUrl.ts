import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the address of the dev server, which runs on the machine that serves this bundle. */
export function getDevApiUrl(): string {
  const isBrowser = Platform.OS === 'web';
  // Each end-to-end test starts its own server and stores its address before the page loads.
  const testUrl = isBrowser ? localStorage.getItem('pactbook.dev.apiUrl') : null;
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    testUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`
  );
}
