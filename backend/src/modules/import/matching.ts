import type { Diagnostics } from './diagnostics.ts';
import { getNameKey } from './nameKey.ts';
import type { StoredRecords } from './records.ts';
import type { ImportRow } from './rows.ts';

export interface PlanInput {
  rows: ImportRow[];
  stored: StoredRecords;
  diagnostics: Diagnostics;
}

/** The rows that name one client, store or partner, and the stored record of that name. */
export interface NameMatch<Values> {
  name: string;
  firstRow: ImportRow;
  rows: ImportRow[];
  storedRecord: Values | undefined;
}

/** A record that the workbook names, with its rows. It is either stored already or new. */
export interface Planned<Values> {
  record: Values;
  rows: ImportRow[];
  isNew: boolean;
}

/** Groups `items` in their order. An item whose key is undefined is left out. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string | undefined,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Groups `rows` by the normalized name in `column`, and finds each name in `storedRecords`. */
export function matchByName<Values extends { name: string }>(
  rows: ImportRow[],
  column: 'client' | 'store' | 'partner',
  storedRecords: Values[],
  diagnostics: Diagnostics,
): NameMatch<Values>[] {
  const recordsByKey = groupByKey(storedRecords, ({ name }) => getNameKey(name));
  const rowsByKey = groupByKey(rows, ({ values }) => values[column] && getNameKey(values[column]));
  return [...rowsByKey].map(([key, namingRows]) => {
    const [firstRow] = namingRows;
    const name = String(firstRow.values[column]);
    const records = recordsByKey.get(key) ?? [];
    if (records.length > 1) {
      const message = `"${name}" matches ${records.length} ${column}s. Rename all but one in the app.`;
      diagnostics.addError(firstRow, column, message);
    }
    return { name, firstRow, rows: namingRows, storedRecord: records[0] };
  });
}

export function indexByRow<Values>(plannedRecords: Planned<Values>[]): Map<ImportRow, Values> {
  return new Map(
    plannedRecords.flatMap(({ record, rows }) => rows.map((row) => [row, record] as const)),
  );
}

export function listNewRecords<Values>(plannedRecords: Planned<Values>[]): Values[] {
  return plannedRecords.filter(({ isNew }) => isNew).map(({ record }) => record);
}
