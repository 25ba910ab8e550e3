import { PassThrough, Readable } from 'node:stream';
import Papa from 'papaparse';
import { readInSnapshot } from '../db/snapshot.ts';
import type { Language } from '../domain/enums.ts';
import { formatDecimal } from '../domain/moneyFormat.ts';

export const CSV_CONTENT_TYPE = 'text/csv';

const PREFETCH_BATCH_COUNT = 2;
const BYTE_ORDER_MARK = '\uFEFF';
/** Chinese editions of Excel also start a formula at the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
/** Text that a spreadsheet converts to a number or a date, such as `007`, `1E5` or `2026-001`. */
const NUMERIC_PATTERN = /^[\d.][\d\s.,:/%e+-]*$/i;

export type CsvHeader = Record<Language, string>;

export interface CsvColumn<Row> {
  header: CsvHeader;
  formatCell(row: Row): string;
}

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text) ? `'${text}` : text;
}

export function defineTextColumn<Row>(
  header: CsvHeader,
  getText: (row: Row) => string | null,
): CsvColumn<Row> {
  return { header, formatCell: (row) => escapeText(getText(row) ?? '') };
}

export function defineMoneyColumn<Row>(
  header: CsvHeader,
  getCents: (row: Row) => number,
): CsvColumn<Row> {
  return { header, formatCell: (row) => formatDecimal(getCents(row)) };
}

/** `getDate` returns `YYYY-MM-DD` or `YYYY-MM`, which is written unescaped. */
export function defineDateColumn<Row>(
  header: CsvHeader,
  getDate: (row: Row) => string,
): CsvColumn<Row> {
  return { header, formatCell: getDate };
}

function formatRecords(records: string[][]): string {
  return records.length > 0 ? `${Papa.unparse(records)}\r\n` : '';
}

/**
 * Returns an RFC 4180 file in UTF-8 with a byte-order mark. It reads `batches` at most
 * `PREFETCH_BATCH_COUNT` ahead of the consumer, so that a query runs while a batch is formatted.
 */
export function createCsvStream<Row>(
  columns: CsvColumn<Row>[],
  batches: AsyncIterable<Row[]> | Iterable<Row[]>,
  language: Language,
): Readable {
  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatRecords([columns.map(({ header }) => header[language])]);
    const prefetchedBatches: AsyncIterable<Row[]> = Readable.from(batches, {
      highWaterMark: PREFETCH_BATCH_COUNT,
    });
    for await (const rows of prefetchedBatches) {
      yield formatRecords(rows.map((row) => columns.map((column) => column.formatCell(row))));
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}

/**
 * Like `createCsvStream`, but reads all of `batches` on one snapshot. It buffers what the consumer
 * has not taken, so that a slow download holds no database connection. Use it for one month's rows.
 */
export function createSnapshotCsvStream<Row>(
  columns: CsvColumn<Row>[],
  batches: AsyncIterable<Row[]>,
  language: Language,
): Readable {
  const output = new PassThrough();
  readInSnapshot(async () => {
    for await (const chunk of createCsvStream(columns, batches, language)) output.write(chunk);
    output.end();
  }).catch((error: Error) => output.destroy(error));
  return output;
}
