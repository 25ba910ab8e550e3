import { callApi } from './httpClient';
import type { QueryOf, ResultOf, Schemas } from './types';

export type ClientNode = Schemas['ClientNode'];
export type StoreNode = Schemas['StoreNode'];
export type ContractNode = Schemas['ContractNode'];

export function getOverview(query: QueryOf<'getOverview'>): Promise<ResultOf<'getOverview'>> {
  return callApi('get', '/overview', { query });
}

export function listOverviewStores(
  id: string,
  query: QueryOf<'listOverviewStores'>,
): Promise<ResultOf<'listOverviewStores'>> {
  return callApi('get', '/overview/clients/{id}/stores', { pathParams: { id }, query });
}

export function listOverviewContracts(
  id: string,
  query: QueryOf<'listOverviewContracts'>,
): Promise<ResultOf<'listOverviewContracts'>> {
  return callApi('get', '/overview/clients/{id}/contracts', { pathParams: { id }, query });
}
