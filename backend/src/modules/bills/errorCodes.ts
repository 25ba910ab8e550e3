export const BILL_ERROR_CODES = ['month_too_far_ahead'] as const;
