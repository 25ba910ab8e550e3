import type { UseQueryResult } from '@tanstack/react-query';
import { createStore, getStore, listStores, type Store } from '@/services/api/stores';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useWrite, type WriteOf } from './useWrite';

function getStoreKey({ id }: { id: string }): string[] {
  return ['stores', id];
}

export function useStoreList(query: QueryOf<'listStores'>): PagedQuery<ResultOf<'listStores'>> {
  return usePagedQuery(['stores', 'list', query], (cursor) => listStores({ ...query, cursor }));
}

export function useStore(id: string): UseQueryResult<Store> {
  return useRecordQuery(getStoreKey({ id }), () => getStore(id));
}

export function useCreateStore(): WriteOf<'createStore'> {
  return useWrite(createStore, getStoreKey);
}
