import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CurrentUserContext } from '@/context/CurrentUserContext';
import { usePersistedQueryClient } from '@/hooks/useOfflineCache';
import type { Profile } from '@/services/api/account';
import { getCacheScope } from '@/services/offline/queryPersistence';

interface SessionProviderProps {
  user: Profile;
  children: ReactNode;
}

/** Provides the signed-in user and that user's query cache, restored from the phone's storage. */
export function SessionProvider({ user, children }: SessionProviderProps): ReactNode {
  const queryClient = usePersistedQueryClient(getCacheScope(user));
  if (!queryClient) return null;
  return (
    <CurrentUserContext value={user}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CurrentUserContext>
  );
}
