import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/state/connectivity';

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** `data` is the first page, with the `items` of all loaded pages. */
export type PagedQuery<Result extends Page> = UseInfiniteQueryResult<Result>;

function mergePages<Result extends Page>({ pages }: InfiniteData<Result>): Result {
  return { ...(pages[0] as Result), items: pages.flatMap((page) => page.items) };
}

/**
 * Returns whether the screen's queries subscribe, which only the focused screen's do: after a
 * write, the others refetch when they regain focus. An unfocused screen calls `prefetch` when it
 * mounts and after a reconnect, so that its data is available offline.
 */
function useSubscription(prefetch: () => Promise<unknown>): boolean {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const prefetchIfUnfocused = useEffectEvent(() => {
    // A failure is stored in the query's state.
    if (!isFocused) void Promise.allSettled([prefetch()]);
  });
  useEffect(() => {
    if (isOnline) prefetchIfUnfocused();
  }, [isOnline]);
  return isFocused;
}

export function useRecordQuery<Result>(
  queryKey: QueryKey,
  fetchRecord: () => Promise<Result>,
): UseQueryResult<Result> {
  const queryClient = useQueryClient();
  const options = { queryKey, queryFn: fetchRecord };
  const subscribed = useSubscription(() => queryClient.query(options));
  return useQuery({ ...options, subscribed });
}

interface PagedOptions<Result> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<Result>;
  initialPageParam: string | null;
  getNextPageParam: (page: Result) => string | null;
}

export function buildPagedOptions<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
): PagedOptions<Result> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function usePagedQuery<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
): PagedQuery<Result> {
  const queryClient = useQueryClient();
  const options = buildPagedOptions(queryKey, fetchPage);
  const subscribed = useSubscription(() => queryClient.infiniteQuery(options));
  return useInfiniteQuery({ ...options, select: mergePages<Result>, subscribed });
}
