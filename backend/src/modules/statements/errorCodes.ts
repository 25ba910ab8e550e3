export const STATEMENT_ERROR_CODES = ['statement_changed', 'month_in_future'] as const;
