export const USER_ERROR_CODES = ['duplicate_email', 'last_administrator'] as const;
