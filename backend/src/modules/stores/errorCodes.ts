export const STORE_ERROR_CODES = ['store_archived', 'invalid_engineer'] as const;
