import { callApi, EXPORT_TIMEOUT_MS } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Bill = Schemas['Bill'];
export type BillDetail = Schemas['BillDetail'];
export type BillFilter = NonNullable<QueryOf<'exportBills'>>;
export type BillPage = ResultOf<'listBills'>;
export type GenerationPreview = Schemas['GenerationPreview'];
export type Payment = Schemas['Payment'];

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

export function exportBills(query: BillFilter): Promise<string> {
  return callApi('get', '/bills.csv', { query, config: { timeout: EXPORT_TIMEOUT_MS } });
}

export function listBillHistory(
  id: string,
  query: QueryOf<'listBillHistory'>,
): Promise<ResultOf<'listBillHistory'>> {
  return callApi('get', '/bills/{id}/history', { pathParams: { id }, query });
}

export function listUnbilledMonths(): Promise<ResultOf<'listUnbilledMonths'>> {
  return callApi('get', '/bills/unbilled-months');
}

export function previewGeneration(month: string): Promise<GenerationPreview> {
  return callApi('get', '/bills/generation-preview', { query: { month } });
}

export function createBill(
  body: BodyOf<'createBill'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills', { body, idempotencyKey });
}

export function voidBill(
  id: string,
  body: BodyOf<'voidBill'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills/{id}/void', { pathParams: { id }, body, idempotencyKey });
}

export function writeOffBill(
  id: string,
  body: BodyOf<'writeOffBill'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills/{id}/write-off', { pathParams: { id }, body, idempotencyKey });
}

export function undoWriteOff(
  id: string,
  body: BodyOf<'undoWriteOff'>,
  idempotencyKey: string,
): Promise<BillDetail> {
  return callApi('post', '/bills/{id}/write-off/undo', {
    pathParams: { id },
    body,
    idempotencyKey,
  });
}

export function voidPayment(
  id: string,
  body: BodyOf<'voidPayment'>,
  idempotencyKey: string,
): Promise<Payment> {
  return callApi('post', '/payments/{id}/void', { pathParams: { id }, body, idempotencyKey });
}
