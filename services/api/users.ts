import { callApi } from './httpClient';
import type { QueryOf, ResultOf } from './types';

export function listUsers(query: QueryOf<'listUsers'>): Promise<ResultOf<'listUsers'>> {
  return callApi('get', '/users', { query });
}
