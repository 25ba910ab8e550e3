export const PAYMENT_ERROR_CODES = [
  'overpayment',
  'date_in_future',
  'bill_voided',
  'bill_written_off',
  'bill_settled',
  'payment_voided',
] as const;
