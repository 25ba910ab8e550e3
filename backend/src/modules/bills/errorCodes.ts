export const BILL_ERROR_CODES = [
  'month_too_far_ahead',
  'bill_has_payments',
  'bill_has_write_off',
] as const;
