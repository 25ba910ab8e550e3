import { utils } from '@e965/xlsx';
import { findColumn, type Column } from './columns.ts';
import type { Diagnostics } from './diagnostics.ts';
import type { Sheet, SheetRow } from './sheets.ts';

const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  sheetName: string;
  rowNumber: number;
  /** `label` is the column's letter and its header as typed, such as `M (开始日期)`. */
  columns: Map<Column, { index: number; label: string }>;
}

function findHeaderRow(sheet: Sheet, minColumnCount: number): SheetRow | undefined {
  let headerRow: SheetRow | undefined;
  let bestColumnCount = minColumnCount - 1;
  for (const row of sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const columns = new Set(row.cells.flatMap((cell) => findColumn(cell?.text ?? '') ?? []));
    if (columns.has('client') && columns.size > bestColumnCount) {
      headerRow = row;
      bestColumnCount = columns.size;
    }
  }
  return headerRow;
}

/** Reads the row that names the most columns: Client and at least `minColumnCount` in all. */
export function readHeader(
  sheet: Sheet,
  minColumnCount: number,
  diagnostics: Diagnostics,
): Header | undefined {
  const row = findHeaderRow(sheet, minColumnCount);
  if (!row) return undefined;

  const location = { sheetName: sheet.name, rowNumber: row.rowNumber };
  const columns: Header['columns'] = new Map();
  row.cells.forEach((cell, index) => {
    if (!cell) return;
    const label = `${utils.encode_col(index)} (${cell.text})`;
    const column = findColumn(cell.text);
    const duplicate = column && columns.get(column);
    if (!column) {
      const message = 'Ignored: this is not a column of the import.';
      diagnostics.warnings.push({ ...location, columnLabel: label, message });
    } else if (duplicate) {
      const message = `This header repeats column ${duplicate.label}. Rename or remove one.`;
      diagnostics.errors.push({ ...location, columnLabel: label, message });
    } else {
      columns.set(column, { index, label });
    }
  });
  return { ...location, columns };
}
