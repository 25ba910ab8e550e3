import { callApi } from './httpClient';
import type { BodyOf, ResultOf, Schemas } from './types';

export type CloseChecklist = Schemas['CloseChecklist'];

export function getPeriods(): Promise<ResultOf<'getPeriods'>> {
  return callApi('get', '/periods');
}

export function getCloseChecklist(month: string): Promise<CloseChecklist> {
  return callApi('get', '/periods/{month}/checklist', { pathParams: { month } });
}

// Closing and reopening send no idempotency key. The server refuses a repeat by the month's state,
// and a key kept from an unanswered attempt would make a later close succeed without any effect.

export function closeMonth(month: string): Promise<void> {
  return callApi('post', '/periods/{month}/close', { pathParams: { month } });
}

export function reopenMonth(month: string, body: BodyOf<'reopenMonth'>): Promise<void> {
  return callApi('post', '/periods/{month}/reopen', { pathParams: { month }, body });
}
