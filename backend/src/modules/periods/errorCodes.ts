export const PERIOD_ERROR_CODES = ['month_closed'] as const;
