import type { Range, WorkBook, WorkSheet } from '@e965/xlsx';
import { convertCell, type Cell, type DateSystem } from './cells.ts';

export interface SheetRow {
  /** The number that the spreadsheet shows, from 1. */
  rowNumber: number;
  cells: (Cell | undefined)[];
}

export interface Sheet {
  name: string;
  isHidden: boolean;
  rows: SheetRow[];
}

/** A merged range stores its value in the top left cell only. This repeats it in each row. */
function fillMergedRange(rowsByIndex: Map<number, SheetRow>, { s: start, e: end }: Range): void {
  const firstCell = rowsByIndex.get(start.r)?.cells[start.c];
  if (!firstCell) return;
  firstCell.isMergedAcrossColumns = end.c > start.c;
  for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex += 1) {
    const row = rowsByIndex.get(rowIndex);
    if (row) row.cells[start.c] = { ...firstCell, isMergedFromAbove: true };
  }
}

function listFilledRows(worksheet: WorkSheet, dateSystem: DateSystem): SheetRow[] {
  const rowsByIndex = new Map<number, SheetRow>();
  // The arrays are sparse; forEach and map skip their holes.
  worksheet['!data']?.forEach((sourceCells, rowIndex) => {
    const cells = sourceCells.map((source) => convertCell(source, dateSystem));
    if (cells.some(Boolean)) rowsByIndex.set(rowIndex, { rowNumber: rowIndex + 1, cells });
  });
  for (const range of worksheet['!merges'] ?? []) fillMergedRange(rowsByIndex, range);
  return [...rowsByIndex.values()];
}

/** Lists the sheets of `workbook` that have a value, each without its empty rows. */
export function listFilledSheets(workbook: WorkBook): Sheet[] {
  const dateSystem = workbook.Workbook?.WBProps?.date1904 ? 1904 : 1900;
  return workbook.SheetNames.map((name, index) => ({
    name,
    isHidden: Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden),
    rows: listFilledRows(workbook.Sheets[name] ?? {}, dateSystem),
  })).filter(({ rows }) => rows.length > 0);
}
