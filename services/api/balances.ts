import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Balance = Schemas['Balance'];
export type Aging = Schemas['Aging'];
export type UnpaidBill = Schemas['UnpaidBill'];
export type Counterparty = QueryOf<'listUnpaidBills'>;

export function listBalances(query: QueryOf<'listBalances'>): Promise<ResultOf<'listBalances'>> {
  return callApi('get', '/balances', { query });
}

export function listUnpaidBills(query: Counterparty): Promise<ResultOf<'listUnpaidBills'>> {
  return callApi('get', '/payments/batch/bills', { query });
}

export function recordBatchPayment(
  body: BodyOf<'recordBatchPayment'>,
  idempotencyKey: string,
): Promise<ResultOf<'recordBatchPayment'>> {
  return callApi('post', '/payments/batch', { body, idempotencyKey });
}
