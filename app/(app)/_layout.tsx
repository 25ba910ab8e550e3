import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SessionProvider } from '@/components/shell/SessionProvider';
import { StageQueueProvider } from '@/components/stores/StageQueueProvider';
import { useProfileSync } from '@/hooks/useAccount';
import { useNotificationAlerts } from '@/hooks/useNotificationAlerts';
import { usePreloadTabs } from '@/hooks/usePreloadTabs';
import { getCacheScope } from '@/services/offline/queryPersistence';
import { useSession } from '@/state/session';

function SignedInStack(): ReactNode {
  useProfileSync();
  useNotificationAlerts();
  usePreloadTabs();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
    </Stack>
  );
}

export default function SignedInLayout(): ReactNode {
  const user = useSession((session) => session.user);
  if (!user) return null;
  // A change of role or partner changes what the user may see, so it restarts the screens.
  return (
    <SessionProvider key={getCacheScope(user)} user={user}>
      <StageQueueProvider>
        <SignedInStack />
      </StageQueueProvider>
    </SessionProvider>
  );
}
