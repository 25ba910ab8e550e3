import { COLUMNS, type Column } from './columns.ts';
import type { Diagnostics } from './diagnostics.ts';
import type { ImportRow } from './rows.ts';

const REQUIRED_TERM_COLUMNS: Column[] = ['startDate', 'endDate', 'cycle', 'clientFee', 'payable'];

/** Each column, with the columns whose values are meaningless or incomplete without it. */
const REQUIREMENTS: { column: Column; requiredBy: Column[] }[] = [
  { column: 'store', requiredBy: ['storeAddress', 'engineerEmail', 'stage'] },
  {
    column: 'number',
    requiredBy: [...REQUIRED_TERM_COLUMNS, 'sharePct', 'parentNumber', 'status'],
  },
  ...REQUIRED_TERM_COLUMNS.map((column) => ({ column, requiredBy: ['number' as const] })),
];

export function isCellFilled(row: ImportRow, column: Column): boolean {
  return column in row.values || row.invalidColumns.includes(column);
}

export function checkRequiredCells(row: ImportRow, diagnostics: Diagnostics): void {
  if (!isCellFilled(row, 'client')) diagnostics.addError(row, 'client', 'Required in every row.');

  for (const { column, requiredBy } of REQUIREMENTS) {
    const filledColumn = requiredBy.find((otherColumn) => isCellFilled(row, otherColumn));
    if (filledColumn && !isCellFilled(row, column)) {
      const { en, zh } = COLUMNS[filledColumn];
      diagnostics.addError(row, column, `Required, because ${en}/${zh} is filled in.`);
    }
  }
}
