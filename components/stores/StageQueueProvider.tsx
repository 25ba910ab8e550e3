import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { StageQueueContext } from '@/context/StageQueueContext';
import { getStoreKey } from '@/hooks/useStores';
import type { Store } from '@/services/api/stores';
import { StageQueue } from '@/services/offline/StageQueue';
import { useIsOnline } from '@/state/connectivity';
import { startSync } from './queue/startSync';
import { StorePrefetcher } from './StorePrefetcher';

/** A server error leaves an entry pending while the app stays online. */
const RETRY_INTERVAL_MS = 30_000;

/** Provides the signed-in user's stage queue, and syncs it after sign-in and on every reconnect. */
export function StageQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { id: userId, role } = useCurrentUser();
  const { openDatabase, photoPicker } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function refreshQueries(store?: Store): void {
    if (store) queryClient.setQueryData(getStoreKey(store), store);
    void queryClient.invalidateQueries();
  }

  const [queue] = useState(
    () => new StageQueue({ userId, openDatabase, photoPicker, onServerChange: refreshQueries }),
  );

  useEffect(() => {
    startSync(queue);
    if (!isOnline) return;
    const timer = setInterval(() => {
      if (queue.state.getState().entries.length > 0) startSync(queue);
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, isOnline]);

  return (
    <StageQueueContext value={queue}>
      {children}
      {role === 'engineer' && isOnline && <StorePrefetcher />}
    </StageQueueContext>
  );
}
