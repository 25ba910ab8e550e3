import { callApi } from './httpClient';
import type { QueryOf, ResultOf, Schemas } from './types';

export type Partner = Schemas['Partner'];

export function listPartners(query: QueryOf<'listPartners'>): Promise<ResultOf<'listPartners'>> {
  return callApi('get', '/partners', { query });
}
