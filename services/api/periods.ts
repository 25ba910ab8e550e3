import { callApi } from './httpClient';
import type { BodyOf, ResultOf, Schemas } from './types';

export type CloseChecklist = Schemas['CloseChecklist'];

export function getPeriods(): Promise<ResultOf<'getPeriods'>> {
  return callApi('get', '/periods');
}

export function getCloseChecklist(month: string): Promise<CloseChecklist> {
  return callApi('get', '/periods/{month}/checklist', { pathParams: { month } });
}

export function closeMonth(month: string, idempotencyKey: string): Promise<void> {
  return callApi('post', '/periods/{month}/close', { pathParams: { month }, idempotencyKey });
}

export function reopenMonth(
  month: string,
  body: BodyOf<'reopenMonth'>,
  idempotencyKey: string,
): Promise<void> {
  return callApi('post', '/periods/{month}/reopen', {
    pathParams: { month },
    body,
    idempotencyKey,
  });
}
