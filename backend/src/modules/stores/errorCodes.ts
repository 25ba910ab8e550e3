export const STORE_ERROR_CODES = ['store_archived'] as const;
