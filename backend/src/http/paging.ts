import { literal, Op, type FindOptions, type Model, type ModelStatic } from 'sequelize';
import { z } from 'zod';
import { escapeValue } from '../db/sql.ts';
import { MAX_PAGE_SIZE, MIN_DATE } from '../domain/limits.ts';
import { idField, optionalNameField } from './fields.ts';
import { BusinessRuleError } from './problems.ts';

const DEFAULT_PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ search: optionalNameField.optional() });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The sort order of a list. Its columns are not null and together unique. */
export interface Keyset<Row> {
  direction: 'ASC' | 'DESC';
  /** `sql` selects the column, `field` holds it in a row, and `schema` validates it in a cursor. */
  columns: { sql: string; field: keyof Row; schema: z.ZodType<string | number> }[];
}

const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).refine((value) => value >= MIN_DATE);
const TIMESTAMP_COLUMNS = { createdAt: 'created_at', at: 'at' };

export function createNewestFirstKeyset<Field extends keyof typeof TIMESTAMP_COLUMNS>(
  tableAlias: string,
  field: Field,
): Keyset<Record<Field | 'id', unknown>> {
  return {
    direction: 'DESC',
    columns: [
      { sql: `${tableAlias}.${TIMESTAMP_COLUMNS[field]}`, field, schema: cursorTimestampSchema },
      { sql: `${tableAlias}.id`, field: 'id', schema: idField },
    ],
  };
}

function decodeCursor<Row>(keyset: Keyset<Row>, cursor: string): (string | number)[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return keyset.columns.map(({ schema }, index) => schema.parse(values[index]));
  } catch {
    throw new BusinessRuleError('invalid_value', 'cursor is not a nextCursor of this list', {
      field: 'cursor',
    });
  }
}

/** Returns the SQL condition for the rows that follow `cursor`. */
export function buildCursorCondition<Row>(keyset: Keyset<Row>, cursor: string | undefined): string {
  if (!cursor) return 'TRUE';
  const columns = keyset.columns.map(({ sql }) => sql).join(', ');
  const values = decodeCursor(keyset, cursor).map(escapeValue).join(', ');
  return `(${columns}) ${keyset.direction === 'ASC' ? '>' : '<'} (${values})`;
}

export function buildOrderClause<Row>(keyset: Keyset<Row>): string {
  return keyset.columns.map(({ sql }) => `${sql} ${keyset.direction}`).join(', ');
}

/** Builds a page from `rows`, which were selected with `LIMIT limit + 1`. */
export function createPage<Row>(
  rows: Row[],
  keyset: Keyset<NoInfer<Row>>,
  limit: number,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  const values = keyset.columns.map(({ field }) => lastItem[field]);
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

export async function findPage<Row extends Model>(
  model: ModelStatic<Row>,
  { keyset, where = {}, ...options }: FindOptions & { keyset: Keyset<NoInfer<Row>> },
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const rows = await model.findAll({
    ...options,
    where: { [Op.and]: [where, literal(buildCursorCondition(keyset, cursor))] },
    order: literal(buildOrderClause(keyset)),
    limit: limit + 1,
  });
  return createPage(rows, keyset, limit);
}

export function mapPage<Row, Item>(page: Page<Row>, serialize: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => serialize(row)), nextCursor: page.nextCursor };
}
