import type { QueryOf, ResultOf } from '@/services/api/types';
import { listUsers } from '@/services/api/users';
import { usePagedQuery, type PagedQuery } from './useQueries';

export function useUserList(query: QueryOf<'listUsers'>): PagedQuery<ResultOf<'listUsers'>> {
  return usePagedQuery(['users', 'list', query], (cursor) => listUsers({ ...query, cursor }));
}
