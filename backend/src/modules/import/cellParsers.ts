// Each parser turns spreadsheet notation into the text that a parser of domain/ accepts.
import { isValid } from 'date-fns/isValid';
import { parse as parseFormattedDate } from 'date-fns/parse';
import { toDateString } from '../../domain/calendar.ts';
import { parseDate } from '../../domain/dateInput.ts';
import type { Cycle } from '../../domain/enums.ts';
import { parseAmountCents, parseSharePct } from '../../domain/numberInput.ts';
import type { ParseResult } from '../../domain/parseResult.ts';
import { STAGE_NAMES } from '../../domain/stageNames.ts';
import { FIRST_STAGE, LAST_STAGE, STAGES } from '../../domain/stages.ts';
import {
  normalizeWidth,
  parseContractNumber,
  parseEmail,
  parseName,
  parsePhone,
} from '../../domain/textInput.ts';
import { describeErrorCode } from './causes.ts';
import type { Cell } from './cells.ts';
import { getNameKey } from './nameKey.ts';

/** `cause` completes a sentence that starts with the cell's text. */
export type CellResult<Value> = { ok: true; value: Value } | { ok: false; cause: string };

const SEPARATED_DATE = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?[日号]?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const MONTH_NAME_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy'];
const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?$/;
/** Excel replaces every digit after the 15th with 0. */
const MIN_TRUNCATED_INTEGER = 1e15;

const STAGES_BY_KEY = new Map(
  STAGES.flatMap((stage) => {
    const { en, zh } = STAGE_NAMES[stage];
    return [String(stage), en, zh].map((name) => [getNameKey(name), stage] as const);
  }),
);

function rejectCell(cause: string): CellResult<never> {
  return { ok: false, cause };
}

function convertResult<Value>(result: ParseResult<Value>): CellResult<Value> {
  return result.ok ? result : rejectCell(describeErrorCode(result.code, result.params));
}

function createTextParser(
  parse: (text: string) => ParseResult<string>,
): (cell: Cell) => CellResult<string> {
  return (cell) => {
    const fix = 'Format the cell as text and type it again';
    if (cell.kind === 'date') return rejectCell(`is stored as a date. ${fix}`);
    if (cell.kind === 'number' && Number(cell.text) >= MIN_TRUNCATED_INTEGER) {
      return rejectCell(`is stored as a number, which keeps only 15 digits. ${fix}`);
    }
    return convertResult(parse(cell.paddedText ?? cell.text));
  };
}

function createChoiceParser<Choice extends string>(
  labelsByChoice: Record<Choice, string>,
): (cell: Cell) => CellResult<Choice> {
  const choices = Object.keys(labelsByChoice) as Choice[];
  const expected = choices.map((choice) => `${choice} (${labelsByChoice[choice]})`).join(' or ');
  return (cell) => {
    const key = getNameKey(cell.text);
    const value = choices.find((choice) => key === choice || key === labelsByChoice[choice]);
    return value ? { ok: true, value } : rejectCell(`is not ${expected}`);
  };
}

export const parseNameCell = createTextParser(parseName);
export const parsePhoneCell = createTextParser(parsePhone);
export const parseEmailCell = createTextParser(parseEmail);
export const parseContractNumberCell = createTextParser(parseContractNumber);
export const parseCycleCell = createChoiceParser<Cycle>({ monthly: '月付', quarterly: '季付' });
export const parseStatusCell = createChoiceParser({ draft: '草稿', active: '生效' });

export function parseStageCell(cell: Cell): CellResult<number> {
  const value = STAGES_BY_KEY.get(getNameKey(cell.text));
  return value
    ? { ok: true, value }
    : rejectCell(`is not a stage's name or its number from ${FIRST_STAGE} to ${LAST_STAGE}`);
}

/** Returns `text` as `YYYY-MM-DD`, or undefined unless its notation tells the month from the day. */
function normalizeDateText(text: string): string | undefined {
  const match = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) {
    const [, year = '', month = '', day = ''] = match;
    return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  }
  const words = text.replace(/[-, ]+/g, ' ');
  const date = MONTH_NAME_FORMATS.map((format) => parseFormattedDate(words, format, 0)).find(
    isValid,
  );
  return date && /\d{4}$/.test(words) ? toDateString(date) : undefined;
}

export function parseDateCell(cell: Cell): CellResult<string> {
  const serialResult = parseDate(cell.serialDate ?? '');
  if (serialResult.ok) return serialResult;
  const date = normalizeDateText(normalizeWidth(cell.text).replace(TIME_SUFFIX, ''));
  return date
    ? convertResult(parseDate(date))
    : rejectCell('is ambiguous or not a date. Type the year first, as in 2026-01-05');
}

export function parseAmountCell(cell: Cell, currency: string): CellResult<number> {
  if (cell.isMergedFromAbove) {
    return rejectCell('is merged over several rows, so it may be their total. Type each amount');
  }
  return convertResult(parseAmountCents(cell.text, currency));
}

export function parseShareCell(cell: Cell): CellResult<number> {
  const result = convertResult(parseSharePct(cell.text));
  const hasPercentSign = normalizeWidth(cell.text).endsWith('%');
  if (result.ok && !hasPercentSign && result.value > 0 && result.value < 1) {
    return rejectCell(`is ambiguous. Type ${result.value}% or ${Math.round(result.value * 100)}%`);
  }
  return result;
}
