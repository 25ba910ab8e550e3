import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { Profile } from '@/services/api/account';
import type { QueryStorage } from './QueryStorage';

/** A restored list refetches its pages one after another, so only the first few are saved. */
export const MAX_SAVED_PAGE_COUNT = 4;

/** The app's version determines the shape of cached data; the other parts, who may read it. */
export function getCacheScope({ id, role, partnerId }: Profile): string {
  return [Constants.expoConfig?.version, id, role, partnerId].join('/');
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

/** Loads the saved results of `scope` as stale data, which a screen shows while it refetches. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: QueryStorage,
  scope: string,
): Promise<void> {
  for (const { keyJson, dataJson, fetchedAt } of await storage.loadEntries(scope)) {
    queryClient.setQueryData(JSON.parse(keyJson) as QueryKey, JSON.parse(dataJson), {
      updatedAt: fetchedAt,
    });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Copies every change of a query's data to `storage`, until the returned function is called. */
export function persistQueries(
  queryClient: QueryClient,
  storage: QueryStorage,
  scope: string,
): () => void {
  // `queryHash` is the query's key as JSON, with sorted properties.
  async function saveQuery({ queryHash, state }: Query): Promise<void> {
    const evictedKeys = await storage.saveEntry(scope, {
      keyJson: queryHash,
      dataJson: JSON.stringify(truncatePages(state.data)),
      fetchedAt: state.dataUpdatedAt,
    });
    // Results never expire, so the limits of the storage also bound the memory.
    queryClient.removeQueries({
      type: 'inactive',
      predicate: (query) => evictedKeys.includes(query.queryHash),
    });
  }

  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const actionType = event.type === 'updated' ? event.action.type : undefined;
    const isDataCleared = actionType === 'setState' && query.state.data === undefined;
    if (actionType === 'success') void saveQuery(query);
    if (event.type === 'removed' || isDataCleared) void storage.deleteEntry(query.queryHash);
  });
}
