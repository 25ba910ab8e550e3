import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** `data` is the first page, with the `items` of all loaded pages. */
export type PagedQuery<Result extends Page> = UseInfiniteQueryResult<Result>;

function mergePages<Result extends Page>({ pages }: InfiniteData<Result>): Result {
  return { ...(pages[0] as Result), items: pages.flatMap((page) => page.items) };
}

// Only the focused screen subscribes. After a write, the others refetch when they regain focus.

export function useRecordQuery<Result>(
  queryKey: QueryKey,
  fetchRecord: () => Promise<Result>,
): UseQueryResult<Result> {
  return useQuery({ queryKey, queryFn: fetchRecord, subscribed: useIsFocused() });
}

export function usePagedQuery<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
): PagedQuery<Result> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages<Result>,
    subscribed: useIsFocused(),
  });
}
