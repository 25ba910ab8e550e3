import { z } from 'zod';
import type { Actor } from '../../context.ts';
import { queryRowBatches } from '../../db/cursor.ts';
import { escapeValue, queryRows } from '../../db/sql.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { STATEMENT_LINE_TYPES, type LineTotal } from '../../domain/statements.ts';
import { dateField, idField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createPage,
  type Keyset,
  type Page,
  type PageQuery,
} from '../../http/paging.ts';
import { buildCounterpartyCondition } from '../balances/counterparty.ts';
import { buildStoreScope } from '../stores/scope.ts';
import type { StatementLine, StatementQuery } from './schemas.ts';

const LINE_KEYSET: Keyset<StatementLine> = {
  direction: 'ASC',
  columns: [
    { sql: 'lines.date', field: 'date', schema: dateField },
    { sql: 'lines.type', field: 'type', schema: z.enum(STATEMENT_LINE_TYPES) },
    { sql: 'lines.id', field: 'id', schema: idField },
  ],
};

function buildSource(user: Actor, query: StatementQuery, table: 'bills' | 'payments'): string {
  return `FROM ${table} WHERE ${buildCounterpartyCondition(user, query, table)} AND NOT voided`;
}

/** Sums the lines up to `query.month`. Without `query.partnerId`, shares are summed per partner. */
export function selectLineTotals(
  user: Actor,
  query: StatementQuery,
): Promise<(LineTotal & { partnerId: string | null })[]> {
  const partnerId = query.kind === 'partner_share' ? 'partner_id' : 'NULL::uuid';
  // The inner sums are per day, so that one date is formatted per day and not per row.
  return queryRows(
    `SELECT type, month, "partnerId", sum(cents)::bigint AS "amountCents"
     FROM (
       SELECT 'bill', period_month, ${partnerId}, sum(amount_cents)
       ${buildSource(user, query, 'bills')} AND period_month <= $month
       GROUP BY ${partnerId}, period_month
       UNION ALL
       SELECT 'payment', to_char(paid_on, 'YYYY-MM'), ${partnerId}, sum(amount_cents)
       ${buildSource(user, query, 'payments')} AND paid_on <= $lastDay
       GROUP BY ${partnerId}, paid_on
       UNION ALL
       SELECT 'write_off', to_char(written_off_on, 'YYYY-MM'), ${partnerId}, sum(written_off_cents)
       ${buildSource(user, query, 'bills')} AND written_off_on <= $lastDay
       GROUP BY ${partnerId}, written_off_on
     ) AS totals (type, month, "partnerId", cents)
     GROUP BY type, month, "partnerId"`,
    { month: query.month, lastDay: getLastDayOfMonth(query.month) },
  );
}

/** Returns a query for a page of the lines of `query.month`; without `limit`, for all of them. */
function buildLineQuery(
  user: Actor,
  query: StatementQuery,
  { limit, cursor }: Partial<PageQuery> = {},
): string {
  const firstDay = escapeValue(getFirstDayOfMonth(query.month));
  const lastDay = escapeValue(getLastDayOfMonth(query.month));
  return `SELECT lines.*, bills.period_month AS "periodMonth", contracts.number AS "contractNumber",
       stores.name AS "storeName"
     FROM (
       SELECT * FROM (
         SELECT id, 'bill' AS type, ${firstDay}::date AS date, amount_cents AS "amountCents",
           '' AS reference, id AS "billId"
         ${buildSource(user, query, 'bills')} AND period_month = ${escapeValue(query.month)}
         UNION ALL
         SELECT id, 'payment', paid_on, amount_cents, reference, bill_id
         ${buildSource(user, query, 'payments')} AND paid_on BETWEEN ${firstDay} AND ${lastDay}
         UNION ALL
         SELECT id, 'write_off', written_off_on, written_off_cents, '', id
         ${buildSource(user, query, 'bills')} AND written_off_on BETWEEN ${firstDay} AND ${lastDay}
       ) AS lines
       WHERE ${buildCursorCondition(LINE_KEYSET, cursor)}
       ORDER BY ${buildOrderClause(LINE_KEYSET)} LIMIT ${limit ? limit + 1 : 'ALL'}
     ) AS lines
     JOIN bills ON bills.id = lines."billId"
     JOIN contracts ON contracts.id = bills.contract_id
     LEFT JOIN stores ON stores.id = contracts.store_id AND ${buildStoreScope(user, 'stores')}
     ORDER BY ${buildOrderClause(LINE_KEYSET)}`;
}

export async function selectLinePage(
  user: Actor,
  query: StatementQuery,
  pageQuery: PageQuery,
): Promise<Page<StatementLine>> {
  const rows = await queryRows<StatementLine>(buildLineQuery(user, query, pageQuery));
  return createPage(rows, LINE_KEYSET, pageQuery.limit);
}

export function selectLineBatches(
  user: Actor,
  query: StatementQuery,
): AsyncGenerator<StatementLine[]> {
  return queryRowBatches(buildLineQuery(user, query));
}
