export const STATEMENT_ERROR_CODES = ['statement_changed'] as const;
