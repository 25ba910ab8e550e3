import { isExists } from 'date-fns/isExists';
import { getFirstDayOfMonth } from './calendar.ts';
import { MAX_DATE, MIN_DATE } from './limits.ts';
import type { ParseResult } from './parseResult.ts';

/** Accepts an existing `YYYY-MM-DD` date from `MIN_DATE` to `MAX_DATE`. */
export function parseDate(text: string): ParseResult<string> {
  if (text === '') return { ok: false, code: 'required' };
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match || !isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]))) {
    return { ok: false, code: 'invalid_date' };
  }
  if (text < MIN_DATE || text > MAX_DATE) {
    return {
      ok: false,
      code: 'date_out_of_range',
      params: { minDate: MIN_DATE, maxDate: MAX_DATE },
    };
  }
  return { ok: true, value: text };
}

/** Accepts a `YYYY-MM` month inside the range of `parseDate`. */
export function parseMonth(text: string): ParseResult<string> {
  if (text === '') return { ok: false, code: 'required' };
  const result = parseDate(getFirstDayOfMonth(text));
  return result.ok ? { ok: true, value: text } : result;
}
