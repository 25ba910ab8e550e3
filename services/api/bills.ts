import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Bill = Schemas['Bill'];
export type BillDetail = Schemas['BillDetail'];

export function listBills(query: QueryOf<'listBills'>): Promise<ResultOf<'listBills'>> {
  return callApi('get', '/bills', { query });
}

export function getBill(id: string): Promise<BillDetail> {
  return callApi('get', '/bills/{id}', { pathParams: { id } });
}

export function generateBills(query: QueryOf<'generateBills'>): Promise<ResultOf<'generateBills'>> {
  return callApi('post', '/bills/generate', { query });
}

export function recordPayment(
  id: string,
  body: BodyOf<'recordPayment'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills/{id}/payments', { pathParams: { id }, body, idempotencyKey });
}

export function settleBill(
  id: string,
  body: BodyOf<'settleBill'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills/{id}/settle', { pathParams: { id }, body, idempotencyKey });
}
