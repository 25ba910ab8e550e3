export const PERIOD_ERROR_CODES = ['month_closed', 'month_not_closed', 'month_not_past'] as const;
