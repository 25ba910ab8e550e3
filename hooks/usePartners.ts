import { listPartners } from '@/services/api/partners';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, type PagedQuery } from './useQueries';

export function usePartnerList(
  query: QueryOf<'listPartners'>,
): PagedQuery<ResultOf<'listPartners'>> {
  return usePagedQuery(['partners', 'list', query], (cursor) => listPartners({ ...query, cursor }));
}
