import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { LAST_STAGE } from '@domain/stages';
import { buildPagedOptions } from '@/hooks/useQueries';
import { getStoreKey, getTimelineKey, useStoreList } from '@/hooks/useStores';
import { listTimeline, type Store } from '@/services/api/stores';

const MAX_PREFETCHED_STORE_COUNT = 200;

/** A list row has every field of the detail, so the detail needs no request. */
function cacheStore(queryClient: QueryClient, store: Store): void {
  const cachedStore = queryClient.getQueryData<Store>(getStoreKey(store));
  if (!cachedStore || cachedStore.updatedAt < store.updatedAt) {
    queryClient.setQueryData(getStoreKey(store), store);
  }
}

function fetchTimeline(queryClient: QueryClient, storeId: string): Promise<unknown> {
  return queryClient.infiniteQuery(
    buildPagedOptions(getTimelineKey(storeId), (cursor) => listTimeline(storeId, { cursor })),
  );
}

/**
 * Fills the offline cache with the user's stores and the timelines of the open ones: all of them
 * when it mounts, and afterwards each store that the list shows to be new or changed.
 */
export function StorePrefetcher(): ReactNode {
  const queryClient = useQueryClient();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useStoreList({});
  const [prefetchedVersionsById] = useState(() => new Map<string, string>());
  const stores = data?.items;
  const storeCount = stores?.length ?? 0;
  const canFetchNextPage = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canFetchNextPage && storeCount < MAX_PREFETCHED_STORE_COUNT) void fetchNextPage();
  }, [canFetchNextPage, storeCount, fetchNextPage]);

  useEffect(() => {
    if (!stores) return;
    let isCancelled = false;

    // One request at a time leaves the connection to the screens. A failure is stored in its query.
    async function prefetchTimelines(openStores: Store[]): Promise<void> {
      for (const { id, updatedAt } of openStores) {
        if (isCancelled) return;
        if (prefetchedVersionsById.get(id) === updatedAt) continue;
        const [{ status }] = await Promise.allSettled([fetchTimeline(queryClient, id)]);
        if (status === 'fulfilled') prefetchedVersionsById.set(id, updatedAt);
      }
    }

    for (const store of stores) cacheStore(queryClient, store);
    void prefetchTimelines(stores.filter(({ stage }) => stage < LAST_STAGE));
    return () => {
      isCancelled = true;
    };
  }, [stores, queryClient, prefetchedVersionsById]);

  return null;
}
