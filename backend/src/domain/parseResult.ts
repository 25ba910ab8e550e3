export const FIELD_ERROR_CODES = [
  'required',
  'invalid_value',
  'invalid_character',
  'too_long',
  'too_small',
  'too_large',
  'too_many_items',
  'invalid_email',
  'invalid_phone',
  'invalid_date',
  'date_out_of_range',
  'invalid_number',
  'negative_number',
  'other_currency',
  'ambiguous_separator',
  'too_many_decimals',
  'not_integer',
  'amount_too_large',
  'amount_not_positive',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Values that the translation of an error code interpolates, such as `{ limit: 200 }`. */
export type ErrorParams = Record<string, string | number>;

export type ParseResult<Value> =
  { ok: true; value: Value } | { ok: false; code: FieldErrorCode; params?: ErrorParams };
