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

/**
 * Returns a condition that holds if one of `keyColumns` contains `search` literally, ignoring case
 * and character width. A key column stores `lower(normalize(text, NFKC))`.
 */
export function buildSearchCondition(keyColumns: string[], search: string | undefined): string {
  if (!search) return 'TRUE';
  const searchKey = `lower(normalize(${escapeValue(search)}, NFKC))`;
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
