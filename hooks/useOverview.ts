import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getOverview, listOverviewContracts, listOverviewStores } from '@/services/api/overview';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, type PagedQuery } from './useQueries';

/** A further page of a client's stores, a client's contracts or a store's contracts. */
export interface BranchRequest {
  type: 'stores' | 'contracts';
  clientId: string;
  storeId?: string;
  cursor: string;
}

export type BranchPage = ResultOf<'listOverviewStores'> | ResultOf<'listOverviewContracts'>;

export interface BranchState {
  page: BranchPage | undefined;
  isFetching: boolean;
  refetch: () => unknown;
}

function fetchBranch(
  { type, clientId, storeId, cursor }: BranchRequest,
  search: string | undefined,
): Promise<BranchPage> {
  return type === 'stores'
    ? listOverviewStores(clientId, { cursor, search })
    : listOverviewContracts(clientId, { storeId, cursor, search });
}

export function useOverview(query: QueryOf<'getOverview'>): PagedQuery<ResultOf<'getOverview'>> {
  return usePagedQuery(['overview', 'list', query], (cursor) => getOverview({ ...query, cursor }));
}

/** Returns the state of each request by its cursor, which is unique across the tree. */
export function useOverviewBranches(
  requests: BranchRequest[],
  search: string | undefined,
): Map<string, BranchState> {
  const results = useQueries({
    queries: requests.map((request) => ({
      queryKey: ['overview', 'branch', { ...request, search }],
      queryFn: () => fetchBranch(request, search),
    })),
    subscribed: useIsFocused(),
  });
  return new Map(
    results.map(({ data, isFetching, refetch }, index) => [
      String(requests[index]?.cursor),
      { page: data, isFetching, refetch },
    ]),
  );
}
