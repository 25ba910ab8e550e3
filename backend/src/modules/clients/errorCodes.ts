export const CLIENT_ERROR_CODES = [
  'illegal_status_change',
  'client_has_active_contracts',
  'client_terminated',
  'invalid_owner',
] as const;
