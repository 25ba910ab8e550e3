import { normalizeWidth } from '../../domain/textInput.ts';
import { OperatorError } from '../../operatorError.ts';
import type { CellResult } from './cellParsers.ts';
import type { Cell } from './cells.ts';
import { COLUMNS, findColumn, type Column, type ColumnValues } from './columns.ts';
import type { Diagnostics } from './diagnostics.ts';
import { readHeader, type Header } from './header.ts';
import { getNameKey } from './nameKey.ts';
import { checkRequiredCells } from './requiredCells.ts';
import type { Sheet, SheetRow } from './sheets.ts';

const TOTALS_LABEL = /^(合计|总计|小计|(sub|grand )?totals?|sum):?$/;
const NOTE_PREFIX = /^(备注|注|说明|制表人?|notes?|source) ?:/i;
/** A totals row sums amounts and may count contracts, but has none of these. */
const RECORD_COLUMNS: Column[] = ['contact', 'phone', 'clientAddress', 'storeAddress', 'startDate'];

export interface ImportRow {
  header: Header;
  rowNumber: number;
  /** The valid cells. A blank or invalid cell has no entry. */
  values: ColumnValues;
  /** The columns whose error is already reported. */
  invalidColumns: Column[];
}

function getCellsByColumn(header: Header, { cells }: SheetRow): Map<Column, Cell> {
  const cellsByColumn = new Map<Column, Cell>();
  for (const [column, { index }] of header.columns) {
    const cell = cells[index];
    if (cell) cellsByColumn.set(column, cell);
  }
  return cellsByColumn;
}

/** Returns why a row below the header is not a record, or undefined if it is one. */
function getSkipReason(row: SheetRow, cellsByColumn: Map<Column, Cell>): string | undefined {
  const [firstCell] = cellsByColumn.values();
  if (!firstCell) return 'it has values only in ignored columns';
  if ([...cellsByColumn].every(([column, cell]) => findColumn(cell.text) === column)) {
    return 'it repeats the header';
  }
  const isNote =
    firstCell.isMergedAcrossColumns || NOTE_PREFIX.test(normalizeWidth(firstCell.text));
  if (isNote && cellsByColumn.size === 1) return 'it is a note or a section title';

  const hasTotalsLabel = TOTALS_LABEL.test(getNameKey(row.cells.find(Boolean)?.text ?? ''));
  if (hasTotalsLabel && !RECORD_COLUMNS.some((column) => cellsByColumn.has(column))) {
    return 'it is a totals row';
  }
  return undefined;
}

function parseCell(column: Column, cell: Cell, currency: string): CellResult<string | number> {
  if (cell.kind === 'error') return { ok: false, cause: 'is a formula error' };
  if (cell.kind === 'uncalculated') {
    return { ok: false, cause: 'has no saved result. Open the workbook and save it again' };
  }
  return COLUMNS[column].parse(cell, currency);
}

function parseSheetRows(
  sheet: Sheet,
  header: Header,
  currency: string,
  diagnostics: Diagnostics,
): ImportRow[] {
  const rows: ImportRow[] = [];
  for (const sheetRow of sheet.rows.filter(({ rowNumber }) => rowNumber > header.rowNumber)) {
    const { rowNumber } = sheetRow;
    const cellsByColumn = getCellsByColumn(header, sheetRow);
    const skipReason = getSkipReason(sheetRow, cellsByColumn);
    if (skipReason) {
      const message = `Skipped: ${skipReason}.`;
      diagnostics.warnings.push({ sheetName: sheet.name, rowNumber, message });
      continue;
    }

    const row: ImportRow = { header, rowNumber, values: {}, invalidColumns: [] };
    for (const [column, cell] of cellsByColumn) {
      const result = parseCell(column, cell, currency);
      if (result.ok) {
        Object.assign(row.values, { [column]: result.value });
      } else {
        row.invalidColumns.push(column);
        diagnostics.addError(row, column, `"${cell.text}" ${result.cause}.`);
      }
    }
    checkRequiredCells(row, diagnostics);
    rows.push(row);
  }
  return rows;
}

/** Parses the records of every visible sheet that has a header. */
export function parseRows(
  sheets: Sheet[],
  currency: string,
  diagnostics: Diagnostics,
): ImportRow[] {
  // Among several sheets, a lone "Client" cell is more often part of instructions than a header.
  const minColumnCount = sheets.length === 1 ? 1 : 2;
  const clientHeader = `"${COLUMNS.client.en}" or "${COLUMNS.client.zh}"`;
  const rows = sheets.flatMap((sheet) => {
    const header = sheet.isHidden ? undefined : readHeader(sheet, minColumnCount, diagnostics);
    if (header) return parseSheetRows(sheet, header, currency, diagnostics);
    const reason = sheet.isHidden ? 'it is hidden' : `it has no header row with ${clientHeader}`;
    diagnostics.warnings.push({ sheetName: sheet.name, message: `Skipped: ${reason}.` });
    return [];
  });
  if (rows.length === 0) {
    throw new OperatorError(
      `No visible sheet has rows below a header with ${clientHeader}. ` +
        'examples/import-template.xlsx shows the columns.',
    );
  }
  return rows;
}
