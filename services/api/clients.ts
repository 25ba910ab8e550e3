import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Client = Schemas['Client'];
export type VisibleClient = Schemas['VisibleClient'];

export function listClients(query: QueryOf<'listClients'>): Promise<ResultOf<'listClients'>> {
  return callApi('get', '/clients', { query });
}

export function getClient(id: string): Promise<VisibleClient> {
  return callApi('get', '/clients/{id}', { pathParams: { id } });
}

export function listClientHistory(
  id: string,
  query: QueryOf<'listClientHistory'>,
): Promise<ResultOf<'listClientHistory'>> {
  return callApi('get', '/clients/{id}/history', { pathParams: { id }, query });
}

export function createClient(
  body: BodyOf<'createClient'>,
  idempotencyKey: string,
): Promise<Client> {
  return callApi('post', '/clients', { body, idempotencyKey });
}

export function updateClient(id: string, body: BodyOf<'updateClient'>): Promise<Client> {
  return callApi('patch', '/clients/{id}', { pathParams: { id }, body });
}

export function changeClientStatus(
  id: string,
  body: BodyOf<'changeClientStatus'>,
  idempotencyKey: string,
): Promise<Client> {
  return callApi('post', '/clients/{id}/status', { pathParams: { id }, body, idempotencyKey });
}
