import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Contract = Schemas['Contract'];
export type ContractDetail = Schemas['ContractDetail'];

export function listContracts(query: QueryOf<'listContracts'>): Promise<ResultOf<'listContracts'>> {
  return callApi('get', '/contracts', { query });
}

export function getContract(id: string): Promise<ContractDetail> {
  return callApi('get', '/contracts/{id}', { pathParams: { id } });
}

export function createContract(
  body: BodyOf<'createContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts', { body, idempotencyKey });
}

export function activateContract(
  id: string,
  body: BodyOf<'activateContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts/{id}/activate', { pathParams: { id }, body, idempotencyKey });
}
