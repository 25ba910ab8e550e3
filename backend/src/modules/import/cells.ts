import { utils, type CellObject } from '@e965/xlsx';
import { normalizeWidth, removeInvisibleMarks } from '../../domain/textInput.ts';

const EXCEL_SIGNIFICANT_DIGITS = 15;
const MILLISECONDS_PER_DAY = 86_400_000;
/** The day that serial number 0 stands for, in each of Excel's date systems. */
const EPOCHS_MS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
export type DateSystem = keyof typeof EPOCHS_MS;

/** Quoted text, escaped and padding characters, and bracketed colors or locales. */
const FORMAT_LITERALS = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]/g;
/** What people type for "none". */
const BLANK_MARKER = /^([-–—－/／]*|无|n\/a)$/i;

export interface Cell {
  kind: 'text' | 'number' | 'percent' | 'date' | 'error' | 'uncalculated';
  /** The value as text: `10000.5`, `25%`, `2026-01-05`, `#REF!`, `=A1*2`. Never empty. */
  text: string;
  /** A number as a zero-padding format such as `"HT-"0000` or `0.00` shows it. */
  paddedText?: string;
  /** A number read as a date. A file has no format code for Chinese built-in date formats. */
  serialDate?: string;
  /** True in the second and later rows of a merged range. */
  isMergedFromAbove?: boolean;
  isMergedAcrossColumns?: boolean;
}

function convertText(rawText: string): Cell | undefined {
  const text = removeInvisibleMarks(rawText)
    .replace(FULL_WIDTH_ALPHANUMERICS, normalizeWidth)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
  return BLANK_MARKER.test(text) ? undefined : { kind: 'text', text };
}

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

function formatSerialDate(serialNumber: number, dateSystem: DateSystem): string {
  const date = new Date(EPOCHS_MS[dateSystem] + Math.round(serialNumber * MILLISECONDS_PER_DAY));
  return Number.isNaN(date.getTime()) ? String(serialNumber) : date.toISOString().slice(0, 10);
}

function convertNumber(source: CellObject, dateSystem: DateSystem): Cell {
  const value = Number(source.v);
  const serialDate = formatSerialDate(value, dateSystem);
  const formatTokens = String(source.z ?? '').replace(FORMAT_LITERALS, '');
  if (/[ymd]/i.test(formatTokens)) return { kind: 'date', text: serialDate };
  if (formatTokens.includes('%')) return { kind: 'percent', text: `${formatNumber(value * 100)}%` };

  const isPadded = Number.isInteger(value)
    ? /^[0 -]*00$/.test(formatTokens)
    : /^0\.0+$/.test(formatTokens) && Number(utils.format_cell(source)) === value;
  const paddedText = isPadded ? utils.format_cell(source) : undefined;
  return { kind: 'number', text: formatNumber(value), paddedText, serialDate };
}

/** Returns the value or the formula result of `source`, or undefined if it is blank. */
export function convertCell(source: CellObject, dateSystem: DateSystem): Cell | undefined {
  if (source.t === 'e') return { kind: 'error', text: utils.format_cell(source) || '#ERROR' };
  if (source.t === 'z' || source.v === undefined) {
    return source.f ? { kind: 'uncalculated', text: `=${source.f}` } : undefined;
  }
  return source.t === 'n' ? convertNumber(source, dateSystem) : convertText(String(source.v));
}
