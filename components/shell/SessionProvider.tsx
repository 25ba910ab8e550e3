import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { CurrentUserContext } from '@/context/CurrentUserContext';
import type { Profile } from '@/services/api/account';
import { createQueryClient } from '@/services/api/queryClient';

interface SessionProviderProps {
  user: Profile;
  children: ReactNode;
}

/** Provides the signed-in user and a query cache that lives only as long as this component. */
export function SessionProvider({ user, children }: SessionProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <CurrentUserContext value={user}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </CurrentUserContext>
  );
}
