import { callApi, EXPORT_TIMEOUT_MS } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Statement = Schemas['Statement'];
export type StatementLine = Schemas['StatementLine'];
export type StatementQuery = QueryOf<'exportStatement'>;

export function getStatement(query: QueryOf<'getStatement'>): Promise<Statement> {
  return callApi('get', '/statements', { query });
}

export function exportStatement(query: StatementQuery): Promise<string> {
  return callApi('get', '/statements.csv', { query, config: { timeout: EXPORT_TIMEOUT_MS } });
}

export function reviewStatement(
  body: BodyOf<'reviewStatement'>,
  idempotencyKey: string,
): Promise<ResultOf<'reviewStatement'>> {
  return callApi('post', '/statements/review', { body, idempotencyKey });
}
