import { MAX_AMOUNT_CENTS, MAX_PAYMENT_TERM_DAYS } from './limits.ts';
import { formatCurrency } from './moneyFormat.ts';
import type { ParseResult } from './parseResult.ts';
import { normalizeWidth } from './textInput.ts';

export type DecimalSeparator = '.' | ',';

const CURRENCY_MARKS = /^([A-Z]{0,2}[¥$€£]|[A-Z]{3}(?= ?\d))|(元|(?<=\d ?)[A-Z]{3})$/g;
const YUAN_MARKS = ['元', 'RMB', 'CN¥'];

/** Accepted notations. Group 1 is the integer part with its grouping, group 2 the fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp[]> = {
  '.': [
    /^(\d*)(?:\.(\d*))?$/, // 10000.5
    /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/, // 10,000.5
  ],
  ',': [
    /^(\d*)(?:[.,](\d*))?$/, // 10000,5
    /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/, // 10.000,5
    /^([1-9]\d{0,2}(?:[, ]\d{3})+)\.(\d*)$/, // 10,000.5
  ],
};

/** Parses a non-negative decimal into hundredths, without floating-point arithmetic. */
function parseHundredths(text: string, separator: DecimalSeparator): ParseResult<number> {
  if (text === '') return { ok: false, code: 'required' };
  if (!/\d/.test(text)) return { ok: false, code: 'invalid_number' };
  if (/^[-−]/.test(text)) return { ok: false, code: 'negative_number' };

  const match = NUMBER_PATTERNS[separator].map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) {
    return { ok: false, code: /^[\d., ]+$/.test(text) ? 'ambiguous_separator' : 'invalid_number' };
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > 2) return { ok: false, code: 'too_many_decimals' };
  return { ok: true, value: Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0')) };
}

function isMarkOfCurrency(mark: string, currency: string): boolean {
  const symbol = formatCurrency(0, currency).replace('0.00', '').trim();
  // The last character is the sign without its country, such as `$` for `US$`.
  if ([currency, symbol, symbol.slice(-1)].includes(mark)) return true;
  return currency === 'CNY' && YUAN_MARKS.includes(mark);
}

export function parseAmountCents(
  text: string,
  currency: string,
  separator: DecimalSeparator = '.',
): ParseResult<number> {
  const amountText = normalizeWidth(text).toUpperCase();
  if (amountText.match(CURRENCY_MARKS)?.some((mark) => !isMarkOfCurrency(mark, currency))) {
    return { ok: false, code: 'other_currency', params: { currency } };
  }
  const result = parseHundredths(amountText.replace(CURRENCY_MARKS, '').trim(), separator);
  if (result.ok && result.value > MAX_AMOUNT_CENTS) {
    return { ok: false, code: 'amount_too_large', params: { limitCents: MAX_AMOUNT_CENTS } };
  }
  return result;
}

export function parseSharePct(
  text: string,
  separator: DecimalSeparator = '.',
): ParseResult<number> {
  const result = parseHundredths(normalizeWidth(text).replace(/%$/, '').trim(), separator);
  if (!result.ok) return result;
  const value = result.value / 100;
  return value > 100
    ? { ok: false, code: 'too_large', params: { limit: 100 } }
    : { ok: true, value };
}

/** Parses a payment term in days. Empty text means 0. */
export function parsePaymentTermDays(text: string): ParseResult<number> {
  const digits = normalizeWidth(text);
  if (!/^\d*$/.test(digits)) return { ok: false, code: 'not_integer' };
  const value = Number(digits);
  if (value > MAX_PAYMENT_TERM_DAYS) {
    return { ok: false, code: 'too_large', params: { limit: MAX_PAYMENT_TERM_DAYS } };
  }
  return { ok: true, value };
}
