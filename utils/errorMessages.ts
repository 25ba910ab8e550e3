import { t } from 'i18next';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { Problem } from '@/services/api/types';

export function translateErrorCode({ code, params }: Pick<Problem, 'code' | 'params'>): string {
  // A newer server may send a code that this version of the app does not know.
  return t([`errors.${code}`, 'errors.internal_error'], { replace: params });
}

/** Returns what to tell the user about a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return translateErrorCode(error.problem);
  return error instanceof NetworkError
    ? t('common.offline.requestFailed')
    : t('errors.internal_error');
}
