import { literal, Op, QueryTypes, type WhereOptions } from 'sequelize';
import { getSequelize } from './connection.ts';

/** Returns `value` as a quoted SQL literal. */
export function escapeValue(value: string | number | Date | null): string {
  return value === null ? 'NULL' : getSequelize().escape(value);
}

/**
 * Runs `sql` and returns its rows. `bind` supplies its `$name` parameters. Sequelize also replaces
 * `$name` inside string literals, so SQL that embeds user text through `escapeValue` takes no `bind`.
 */
export function queryRows<Row extends object>(
  sql: string,
  bind?: Record<string, unknown>,
): Promise<Row[]> {
  return getSequelize().query<Row>(sql, { type: QueryTypes.SELECT, bind });
}

/** Runs `sql`, which selects exactly one row, such as an aggregate. */
export async function queryRow<Row extends object>(
  sql: string,
  bind?: Record<string, unknown>,
): Promise<Row> {
  const [row] = await queryRows<Row>(sql, bind);
  if (!row) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

/** Returns `text` as a `*_key` column stores it: in lower case and in one character width. */
export function buildKeyExpression(text: string): string {
  return `lower(normalize(${escapeValue(text)}, NFKC))`;
}

/** Returns `expression = value` for each entry of `valuesByExpression` whose value is defined. */
export function buildEqualityConditions(
  valuesByExpression: Record<string, string | undefined>,
): string[] {
  return Object.entries(valuesByExpression).flatMap(([expression, value]) =>
    value === undefined ? [] : `${expression} = ${escapeValue(value)}`,
  );
}

export function buildInCondition(column: string, values: string[]): string {
  return values.length > 0 ? `${column} IN (${values.map(escapeValue).join(', ')})` : 'FALSE';
}

/**
 * Returns a condition that holds if one of `keyColumns` contains `search` literally, ignoring case
 * and character width.
 */
export function buildSearchCondition(keyColumns: string[], search: string | undefined): string {
  if (!search) return 'TRUE';
  const searchKey = buildKeyExpression(search);
  return `(${keyColumns.map((column) => `strpos(${column}, ${searchKey}) > 0`).join(' OR ')})`;
}

/** Combines SQL `conditions` and attribute `filters` with AND. Undefined filters are left out. */
export function buildWhere(
  conditions: string[],
  filters: Record<string, unknown> = {},
): WhereOptions {
  const definedFilters = Object.entries(filters).filter(([, value]) => value !== undefined);
  return {
    ...Object.fromEntries(definedFilters),
    [Op.and]: conditions.map((condition) => literal(`(${condition})`)),
  };
}
