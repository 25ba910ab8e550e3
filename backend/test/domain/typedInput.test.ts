import { describe, expect, it } from 'vitest';
import { parseDate } from '../../src/domain/dateInput.ts';
import { parseAmountCents, parseSharePct } from '../../src/domain/numberInput.ts';
import { parseEmail, parseName, parsePhone } from '../../src/domain/textInput.ts';

describe('parseAmountCents', () => {
  it.each([
    ['10,000.00', '.', 1_000_000],
    ['¥10000', '.', 1_000_000],
    ['￥10000', '.', 1_000_000],
    ['rmb 10000', '.', 1_000_000],
    ['10000元', '.', 1_000_000],
    [' 10000 ', '.', 1_000_000],
    ['１０，０００', '.', 1_000_000],
    ['１２。５', '.', 1_250],
    ['.5', '.', 50],
    ['12,5', ',', 1_250],
    ['10.000,50', ',', 1_000_050],
    ['10,000.00', ',', 1_000_000],
    ['100,000,000.00', '.', 10_000_000_000],
  ])('reads "%s" with decimal separator "%s" as %i cents', (text, separator, value) => {
    expect(parseAmountCents(text, 'CNY', separator)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'required'],
    ['10,00', 'ambiguous_separator'],
    ['1.005', 'too_many_decimals'],
    ['1e5', 'invalid_number'],
    ['$1,000', 'other_currency'],
    ['1000 usd', 'other_currency'],
    ['-1', 'negative_number'],
    ['100,000,000.01', 'amount_too_large'],
  ])('rejects "%s" with %s', (text, code) => {
    expect(parseAmountCents(text, 'CNY')).toMatchObject({ ok: false, code });
  });

  it("rejects another country's dollar sign when the currency is USD", () => {
    expect(parseAmountCents('S$10', 'USD')).toMatchObject({ ok: false, code: 'other_currency' });
  });

  it('reads a dollar sign when the currency is USD', () => {
    expect(parseAmountCents('$10', 'USD')).toEqual({ ok: true, value: 1_000 });
  });
});

describe('parseSharePct', () => {
  it.each([
    ['25', 25],
    ['33.3%', 33.3],
    ['１６．１５％', 16.15],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseSharePct(text)).toEqual({ ok: true, value });
  });

  it('rejects a share above 100', () => {
    expect(parseSharePct('100.01')).toMatchObject({ ok: false, code: 'too_large' });
  });
});

describe('parsePhone', () => {
  it.each([
    ['+86 138-0000-0000', '+8613800000000'],
    ['(010) 6500 0000', '01065000000'],
    ['１３８００００００００', '13800000000'],
    ['\u202D138 0000 0000\u202C', '13800000000'],
  ])('reads "%s" as %s', (text, value) => {
    expect(parsePhone(text)).toEqual({ ok: true, value });
  });

  it.each(['1-2-3-4-5', '1'.repeat(21), 'call me'])('rejects "%s"', (text) => {
    expect(parsePhone(text)).toMatchObject({ ok: false, code: 'invalid_phone' });
  });
});

it('reads an e-mail address regardless of case and surrounding spaces', () => {
  expect(parseEmail(' Li@Example.com ')).toEqual({ ok: true, value: 'li@example.com' });
});

it.each([
  ['a NUL character', 'a\0b', 'invalid_character'],
  ['an unpaired surrogate', 'a\uD800', 'invalid_character'],
  ['201 characters', '合'.repeat(201), 'too_long'],
])('rejects a name with %s', (_description, text, code) => {
  expect(parseName(text)).toMatchObject({ ok: false, code });
});

it.each([
  ['2026-02-29', 'invalid_date'],
  ['1999-12-31', 'date_out_of_range'],
  ['2100-01-01', 'date_out_of_range'],
])('rejects the date %s with %s', (text, code) => {
  expect(parseDate(text)).toMatchObject({ ok: false, code });
});
