import type { UseQueryResult } from '@tanstack/react-query';
import {
  createPartner,
  getPartner,
  listPartners,
  updatePartner,
  type Partner,
} from '@/services/api/partners';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type WriteOf } from './useWrite';

function getPartnerKey({ id }: { id: string }): string[] {
  return ['partners', id];
}

export function usePartnerList(
  query: QueryOf<'listPartners'>,
): PagedQuery<ResultOf<'listPartners'>> {
  return usePagedQuery(['partners', 'list', query], (cursor) => listPartners({ ...query, cursor }));
}

export function usePartner(id: string): UseQueryResult<Partner> {
  return useRecordQuery(getPartnerKey({ id }), () => getPartner(id));
}

export function useCreatePartner(): WriteOf<'createPartner'> {
  return useWrite(createPartner, getPartnerKey);
}

export function useUpdatePartner(partner: Partner): WriteOf<'updatePartner'> {
  return useRecordWrite(partner, updatePartner, getPartnerKey);
}
