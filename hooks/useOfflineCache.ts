import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { createQueryClient } from '@/services/api/queryClient';
import { persistQueries, restoreQueries } from '@/services/offline/queryPersistence';
import { getQueryStorage, type QueryStorage } from '@/services/offline/QueryStorage';
import { useIsSignedIn } from '@/state/session';

export function useQueryStorage(): QueryStorage {
  return getQueryStorage(useAdapters().openDatabase);
}

/** Returns a client that saves its results under `scope`, once the saved ones have been loaded. */
export function usePersistedQueryClient(scope: string): QueryClient | undefined {
  const storage = useQueryStorage();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreQueries(queryClient, storage, scope).then(() => setIsRestored(true));
  }, [queryClient, storage, scope]);

  useEffect(() => {
    if (isRestored) return persistQueries(queryClient, storage, scope);
  }, [isRestored, queryClient, storage, scope]);

  return isRestored ? queryClient : undefined;
}

/** Clears cached records and photos when a session ends, and on a cold start without a session. */
export function useCacheCleanup(): void {
  const storage = useQueryStorage();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (isSignedIn) return;
    void Promise.allSettled([storage.clear(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  }, [isSignedIn, storage]);
}
