import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PHONE_DIGITS, MIN_PHONE_DIGITS } from './limits.ts';
import type { ParseResult } from './parseResult.ts';

const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;
/** Zero-width and text direction marks, which contact and chat apps add to copied text. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const PHONE_SEPARATORS = /[\s().\u2010-\u2015-]/g;
const PHONE_PATTERN = new RegExp(`^\\+?\\d{${MIN_PHONE_DIGITS},${MAX_PHONE_DIGITS}}$`);

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Converts full-width characters to ASCII, including `。`, which NFKC leaves unchanged. */
export function normalizeWidth(text: string): string {
  return removeInvisibleMarks(text.normalize('NFKC').replaceAll('。', '.')).trim();
}

function parseOptionalText(text: string, maxLength: number): ParseResult<string> {
  const value = text.trim();
  if (value.includes('\0') || UNPAIRED_SURROGATE.test(value)) {
    return { ok: false, code: 'invalid_character' };
  }
  if ([...value].length > maxLength) {
    return { ok: false, code: 'too_long', params: { limit: maxLength } };
  }
  return { ok: true, value };
}

function parseRequiredText(text: string, maxLength: number): ParseResult<string> {
  return text.trim() === '' ? { ok: false, code: 'required' } : parseOptionalText(text, maxLength);
}

export function parseName(text: string): ParseResult<string> {
  return parseRequiredText(text, MAX_NAME_LENGTH);
}

export function parseOptionalName(text: string): ParseResult<string> {
  return parseOptionalText(text, MAX_NAME_LENGTH);
}

export function parseNote(text: string): ParseResult<string> {
  return parseRequiredText(text, MAX_NOTE_LENGTH);
}

export function parseOptionalNote(text: string): ParseResult<string> {
  return parseOptionalText(text, MAX_NOTE_LENGTH);
}

export function parseContractNumber(text: string): ParseResult<string> {
  return parseName(normalizeWidth(text));
}

export function parseEmail(text: string): ParseResult<string> {
  const result = parseName(normalizeWidth(text).toLowerCase());
  if (result.ok && !EMAIL_PATTERN.test(result.value)) return { ok: false, code: 'invalid_email' };
  return result;
}

/** Returns the digits of `text`, with its leading `+` if it has one. */
export function parsePhone(text: string): ParseResult<string> {
  if (text.trim() === '') return { ok: false, code: 'required' };
  const value = normalizeWidth(text).replace(PHONE_SEPARATORS, '');
  if (PHONE_PATTERN.test(value)) return { ok: true, value };
  return {
    ok: false,
    code: 'invalid_phone',
    params: { min: MIN_PHONE_DIGITS, max: MAX_PHONE_DIGITS },
  };
}
