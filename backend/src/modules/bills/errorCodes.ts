export const BILL_ERROR_CODES = ['overpayment'] as const;
