// Reads the details that several rows give for one client or store. A blank cell states nothing.
import type { Column, ColumnValues } from './columns.ts';
import { describeOtherRow, type Diagnostics } from './diagnostics.ts';
import type { PlanInput } from './matching.ts';
import { getNameKey } from './nameKey.ts';
import type { UserRecord } from './records.ts';
import type { ImportRow } from './rows.ts';

function isSameValue(first: string | number, second: string | number): boolean {
  return first === second || getNameKey(String(first)) === getNameKey(String(second));
}

function listRowsWithOtherValue(
  rows: ImportRow[],
  column: Column,
  expectedValue: string | number,
): ImportRow[] {
  return rows.filter(({ values }) => !isSameValue(values[column] ?? expectedValue, expectedValue));
}

/** Returns the first value in `column` of `rows`. Each row with another value is an error. */
export function getSharedValue<Name extends Column>(
  rows: ImportRow[],
  column: Name,
  diagnostics: Diagnostics,
  fix = 'Make them equal or clear one',
): ColumnValues[Name] {
  const firstRow = rows.find(({ values }) => column in values);
  const value = firstRow?.values[column];
  if (!firstRow || value === undefined) return undefined;
  for (const row of listRowsWithOtherValue(rows, column, value)) {
    const source = describeOtherRow(row, firstRow);
    const message = `"${row.values[column]}" differs from "${value}" in ${source}. ${fix}.`;
    diagnostics.addError(row, column, message);
  }
  return value;
}

/** Returns the ID of the user whose e-mail is in `column` of `rows`, checked by `assertRule`. */
export function getSharedUserId(
  { stored, diagnostics }: PlanInput,
  rows: ImportRow[],
  column: 'ownerEmail' | 'engineerEmail',
  assertRule: (user: UserRecord) => void,
): string | undefined {
  const firstRow = rows.find(({ values }) => column in values);
  if (!firstRow) return undefined;
  const email = getSharedValue(rows, column, diagnostics);
  const user = stored.users.find((storedUser) => storedUser.email === email);
  if (user) diagnostics.checkRule(firstRow, column, () => assertRule(user));
  else diagnostics.addError(firstRow, column, `"${email}" is not a user. Add the user in the app.`);
  return user?.id;
}

/** Warns of each cell that differs from the stored record, which the import never edits. */
export function warnOfKeptValues(
  rows: ImportRow[],
  storedValues: ColumnValues,
  diagnostics: Diagnostics,
): void {
  for (const column of Object.keys(storedValues) as Column[]) {
    const storedValue = storedValues[column] ?? '';
    for (const row of listRowsWithOtherValue(rows, column, storedValue)) {
      const message = `"${row.values[column]}" is not applied: the existing record keeps "${storedValue}". Edit it in the app.`;
      diagnostics.addWarning(row, column, message);
    }
  }
}
