import { BusinessRuleError } from '../../http/problems.ts';
import { describeErrorCode } from './causes.ts';
import { COLUMNS, type Column } from './columns.ts';
import type { ImportRow } from './rows.ts';

export interface Diagnostic {
  sheetName: string;
  rowNumber?: number;
  columnLabel?: string;
  message: string;
}

function createDiagnostic(row: ImportRow, column: Column, message: string): Diagnostic {
  const { sheetName, columns } = row.header;
  const { en, zh } = COLUMNS[column];
  const columnLabel = columns.get(column)?.label ?? `${en}/${zh} (not in the header)`;
  return { sheetName, rowNumber: row.rowNumber, columnLabel, message };
}

/** Names `otherRow` in a message about `row`. */
export function describeOtherRow(row: ImportRow, otherRow: ImportRow): string {
  const sheetSuffix = otherRow.header === row.header ? '' : ` of "${otherRow.header.sheetName}"`;
  return `row ${otherRow.rowNumber}${sheetSuffix}`;
}

/** Collects errors, which stop the import, and warnings, which name what it leaves out. */
export class Diagnostics {
  readonly errors: Diagnostic[] = [];
  readonly warnings: Diagnostic[] = [];

  addError(row: ImportRow, column: Column, message: string): void {
    this.errors.push(createDiagnostic(row, column, message));
  }

  addWarning(row: ImportRow, column: Column, message: string): void {
    this.warnings.push(createDiagnostic(row, column, message));
  }

  /** Runs an assertion of the API, and records its refusal as an error on the cell. */
  checkRule(row: ImportRow, column: Column, assertRule: () => void): void {
    try {
      assertRule();
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      const cause = describeErrorCode(error.code, error.extensions.params);
      this.addError(row, column, `"${row.values[column]}" ${cause}.`);
    }
  }
}
