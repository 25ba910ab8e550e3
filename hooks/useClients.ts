import type { UseQueryResult } from '@tanstack/react-query';
import {
  changeClientStatus,
  createClient,
  getClient,
  listClientHistory,
  listClients,
  updateClient,
  type Client,
  type VisibleClient,
} from '@/services/api/clients';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type WriteOf } from './useWrite';

function getClientKey({ id }: { id: string }): string[] {
  return ['clients', id];
}

export function useClientList(query: QueryOf<'listClients'>): PagedQuery<ResultOf<'listClients'>> {
  return usePagedQuery(['clients', 'list', query], (cursor) => listClients({ ...query, cursor }));
}

export function useClient(id: string): UseQueryResult<VisibleClient> {
  return useRecordQuery(getClientKey({ id }), () => getClient(id));
}

export function useClientHistory(id: string): PagedQuery<ResultOf<'listClientHistory'>> {
  return usePagedQuery([...getClientKey({ id }), 'history'], (cursor) =>
    listClientHistory(id, { cursor }),
  );
}

export function useCreateClient(): WriteOf<'createClient'> {
  return useWrite(createClient, getClientKey);
}

export function useUpdateClient(client: Client): WriteOf<'updateClient'> {
  return useRecordWrite(client, updateClient, getClientKey);
}

export function useChangeClientStatus(client: Client): WriteOf<'changeClientStatus'> {
  return useRecordWrite(client, changeClientStatus, getClientKey);
}
