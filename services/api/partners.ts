import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Partner = Schemas['Partner'];

export function listPartners(query: QueryOf<'listPartners'>): Promise<ResultOf<'listPartners'>> {
  return callApi('get', '/partners', { query });
}

export function getPartner(id: string): Promise<Partner> {
  return callApi('get', '/partners/{id}', { pathParams: { id } });
}

export function createPartner(
  body: BodyOf<'createPartner'>,
  idempotencyKey: string,
): Promise<Partner> {
  return callApi('post', '/partners', { body, idempotencyKey });
}

export function updatePartner(id: string, body: BodyOf<'updatePartner'>): Promise<Partner> {
  return callApi('patch', '/partners/{id}', { pathParams: { id }, body });
}
