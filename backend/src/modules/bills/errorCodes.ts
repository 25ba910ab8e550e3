export const BILL_ERROR_CODES = [
  'month_too_far_ahead',
  'bill_has_payments',
  'bill_has_write_off',
  'bill_not_written_off',
  'contract_not_billable',
  'contract_has_no_partner',
  'duplicate_bill',
  'bill_is_scheduled',
] as const;
