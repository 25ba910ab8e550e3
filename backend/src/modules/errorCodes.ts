import { FIELD_ERROR_CODES } from '../domain/parseResult.ts';
import { AUTH_ERROR_CODES } from './auth/errorCodes.ts';
import { BATCH_PAYMENT_ERROR_CODES } from './batchPayments/errorCodes.ts';
import { BILL_ERROR_CODES } from './bills/errorCodes.ts';
import { CLIENT_ERROR_CODES } from './clients/errorCodes.ts';
import { CONTRACT_ERROR_CODES } from './contracts/errorCodes.ts';
import { PAYMENT_ERROR_CODES } from './payments/errorCodes.ts';
import { PERIOD_ERROR_CODES } from './periods/errorCodes.ts';
import { STATEMENT_ERROR_CODES } from './statements/errorCodes.ts';
import { STORE_ERROR_CODES } from './stores/errorCodes.ts';
import { USER_ERROR_CODES } from './users/errorCodes.ts';

/** Every `code` that a problem or one of its field errors can carry. The app translates each. */
export const ERROR_CODES = [
  'malformed_request',
  'unauthenticated',
  'forbidden',
  'not_found',
  'stale_record',
  'body_too_large',
  'validation_failed',
  'unknown_reference',
  'idempotency_key_reused',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  ...FIELD_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...USER_ERROR_CODES,
  ...CLIENT_ERROR_CODES,
  ...STORE_ERROR_CODES,
  ...CONTRACT_ERROR_CODES,
  ...BILL_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
  ...BATCH_PAYMENT_ERROR_CODES,
  ...PERIOD_ERROR_CODES,
  ...STATEMENT_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
