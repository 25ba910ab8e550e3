export const AUTH_ERROR_CODES = [
  'no_account',
  'account_disabled',
  'wrong_code',
  'code_expired',
  'mail_unavailable',
] as const;
