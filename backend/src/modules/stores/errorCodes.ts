export const STORE_ERROR_CODES = [
  'store_archived',
  'store_client_fixed',
  'store_has_active_contracts',
  'invalid_engineer',
  'stage_out_of_range',
  'photo_required',
  'too_many_photos',
  'photo_too_large',
  'photo_resolution_too_high',
  'invalid_photo',
] as const;
