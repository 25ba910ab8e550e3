import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Store = Schemas['Store'];

export function listStores(query: QueryOf<'listStores'>): Promise<ResultOf<'listStores'>> {
  return callApi('get', '/stores', { query });
}

export function getStore(id: string): Promise<Store> {
  return callApi('get', '/stores/{id}', { pathParams: { id } });
}

export function createStore(body: BodyOf<'createStore'>, idempotencyKey: string): Promise<Store> {
  return callApi('post', '/stores', { body, idempotencyKey });
}
