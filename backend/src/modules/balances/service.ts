import { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { buildKeyExpression, buildSearchCondition, escapeValue, queryRows } from '../../db/sql.ts';
import type { BillKind } from '../../domain/enums.ts';
import { idField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createPage,
  type Keyset,
  type Page,
} from '../../http/paging.ts';
import { buildCounterpartyCondition, OPERATING_COMPANY_NAMES } from './counterparty.ts';
import type { Aging, BalanceResponse, ListBalancesQuery } from './schemas.ts';

const COUNTERPARTY_COLUMNS: Record<BillKind, string> = {
  receivable: 'client_id',
  payable: 'NULL::uuid',
  partner_share: 'partner_id',
};

const OVERDUE_DAY_RANGES: Record<keyof Aging, string> = {
  notDueCents: '<= 0',
  days1To30Cents: 'BETWEEN 1 AND 30',
  days31To60Cents: 'BETWEEN 31 AND 60',
  days61To90Cents: 'BETWEEN 61 AND 90',
  over90DaysCents: '> 90',
};

const BALANCE_KEYSET: Keyset<BalanceResponse> = {
  direction: 'DESC',
  columns: [
    { sql: '"overdueCents"', field: 'overdueCents', schema: z.int() },
    { sql: '"outstandingCents"', field: 'outstandingCents', schema: z.int() },
    { sql: '"counterpartyId"', field: 'counterpartyId', schema: idField },
  ],
};

function buildBalanceSum(today: string, overdueDayRange: string): string {
  return `coalesce(sum(balance_cents)
    FILTER (WHERE ${escapeValue(today)}::date - due_date ${overdueDayRange}), 0)::bigint`;
}

/** Lists the counterparties that have an unpaid bill of `query.kind`, largest overdue amount first. */
export async function listBalances(
  { user, today }: UserContext,
  query: ListBalancesQuery,
): Promise<Page<BalanceResponse>> {
  const operatingCompanyName = OPERATING_COMPANY_NAMES[user.language];
  const nameKey = `coalesce(clients.name_key, partners.name_key, ${buildKeyExpression(operatingCompanyName)})`;
  const agingEntries = Object.entries(OVERDUE_DAY_RANGES).map(
    ([field, range]) => `'${field}', ${buildBalanceSum(today, range)}`,
  );

  const rows = await queryRows<BalanceResponse>(
    `SELECT balances.*, coalesce(clients.name, partners.name, ${escapeValue(operatingCompanyName)}) AS name
     FROM (
       SELECT ${COUNTERPARTY_COLUMNS[query.kind]} AS "counterpartyId", count(*) AS "billCount",
         sum(balance_cents)::bigint AS "outstandingCents",
         ${buildBalanceSum(today, '> 0')} AS "overdueCents",
         json_build_object(${agingEntries.join(', ')}) AS aging
       FROM bills
       WHERE ${buildCounterpartyCondition(user, query, 'bills')} AND balance_cents > 0
       GROUP BY "counterpartyId"
     ) AS balances
     LEFT JOIN clients ON clients.id = "counterpartyId"
     LEFT JOIN partners ON partners.id = "counterpartyId"
     WHERE ${buildSearchCondition([nameKey], query.search)}
       AND ${buildCursorCondition(BALANCE_KEYSET, query.cursor)}
     ORDER BY ${buildOrderClause(BALANCE_KEYSET)} LIMIT ${query.limit + 1}`,
  );
  return createPage(rows, BALANCE_KEYSET, query.limit);
}
