import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { LockBoundary } from '@/components/appLock/LockBoundary';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { ToastHost } from '@/components/shell/ToastHost';
import '@/constants/translations/i18n';
import { AppLockContext } from '@/context/AppLockContext';
import { useAppLock } from '@/hooks/useAppLock';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { useCacheCleanup } from '@/hooks/useOfflineCache';
import { restoreState } from '@/state/restoreState';
import { useIsSignedIn } from '@/state/session';

export { CrashScreen as ErrorBoundary };

void SplashScreen.preventAutoHideAsync();

/** The app's one auth guard. */
function GuardedStack(): ReactNode {
  const isSignedIn = useIsSignedIn();
  useConnectivityMonitor();
  useCacheCleanup();

  // The signed-in layout hides the splash screen itself, after it has restored the cache.
  useEffect(() => {
    if (!isSignedIn) SplashScreen.hide();
  }, [isSignedIn]);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

function AppContent(): ReactNode {
  const lock = useAppLock();
  return (
    <AppLockContext value={lock}>
      <LockBoundary>
        <GuardedStack />
        <ToastHost />
      </LockBoundary>
    </AppLockContext>
  );
}

export default function RootLayout(): ReactNode {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreState().then(() => setIsRestored(true));
  }, []);

  if (!isRestored) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="light" />
        <AppContent />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
