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

export function listContractHistory(
  id: string,
  query: QueryOf<'listContractHistory'>,
): Promise<ResultOf<'listContractHistory'>> {
  return callApi('get', '/contracts/{id}/history', { pathParams: { id }, query });
}

export function createContract(
  body: BodyOf<'createContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts', { body, idempotencyKey });
}

export function updateContract(
  id: string,
  body: BodyOf<'updateContract'>,
): Promise<ContractDetail> {
  return callApi('patch', '/contracts/{id}', { pathParams: { id }, body });
}

export function deleteContract(id: string): Promise<void> {
  return callApi('delete', '/contracts/{id}', { pathParams: { id } });
}

export function activateContract(
  id: string,
  body: BodyOf<'activateContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts/{id}/activate', { pathParams: { id }, body, idempotencyKey });
}

export function endContract(
  id: string,
  body: BodyOf<'endContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts/{id}/end', { pathParams: { id }, body, idempotencyKey });
}

export function voidContract(
  id: string,
  body: BodyOf<'voidContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts/{id}/void', { pathParams: { id }, body, idempotencyKey });
}

export function renewContract(
  id: string,
  body: BodyOf<'renewContract'>,
  idempotencyKey: string,
): Promise<ContractDetail> {
  return callApi('post', '/contracts/{id}/renew', { pathParams: { id }, body, idempotencyKey });
}
