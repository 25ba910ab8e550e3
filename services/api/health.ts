import { callApi } from './httpClient';
import type { ResultOf } from './types';

export function getHealth(): Promise<ResultOf<'getHealth'>> {
  return callApi('get', '/health');
}
