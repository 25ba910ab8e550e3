import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { ToastHost } from '@/components/shell/ToastHost';
import '@/constants/translations/i18n';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { restoreState } from '@/state/restoreState';
import { useSession } from '@/state/session';

export { CrashScreen as ErrorBoundary };

void SplashScreen.preventAutoHideAsync();

/** The app's one auth guard. */
function GuardedStack(): ReactNode {
  const isSignedIn = useSession((session) => session.user !== null);
  useConnectivityMonitor();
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

export default function RootLayout(): ReactNode {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreState().then(() => {
      setIsRestored(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isRestored) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="light" />
        <GuardedStack />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
