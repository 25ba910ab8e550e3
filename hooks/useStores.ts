import type { UseQueryResult } from '@tanstack/react-query';
import {
  createComment,
  createStore,
  getStore,
  listStores,
  listTimeline,
  updateStore,
  type Store,
} from '@/services/api/stores';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type WriteOf } from './useWrite';

export function getStoreKey({ id }: { id: string }): string[] {
  return ['stores', id];
}

export function getTimelineKey(id: string): string[] {
  return [...getStoreKey({ id }), 'timeline'];
}

export function useStoreList(query: QueryOf<'listStores'>): PagedQuery<ResultOf<'listStores'>> {
  return usePagedQuery(['stores', 'list', query], (cursor) => listStores({ ...query, cursor }));
}

export function useStore(id: string): UseQueryResult<Store> {
  return useRecordQuery(getStoreKey({ id }), () => getStore(id));
}

export function useTimeline(id: string): PagedQuery<ResultOf<'listTimeline'>> {
  return usePagedQuery(getTimelineKey(id), (cursor) => listTimeline(id, { cursor }));
}

export function useCreateStore(): WriteOf<'createStore'> {
  return useWrite(createStore, getStoreKey);
}

export function useUpdateStore(store: Store): WriteOf<'updateStore'> {
  return useRecordWrite(store, updateStore, getStoreKey);
}

export function useCreateComment(storeId: string): WriteOf<'createComment'> {
  return useWrite((body, idempotencyKey) => createComment(storeId, body, idempotencyKey));
}
