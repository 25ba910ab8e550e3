// SQL that the bill list, its totals and the export share, so that they always agree.
import type { Actor, UserContext } from '../../context.ts';
import {
  buildEqualityConditions,
  buildInCondition,
  buildSearchCondition,
  escapeValue,
} from '../../db/sql.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { KINDS_BY_CASH_FLOW } from '../../domain/cashFlow.ts';
import { idField, monthField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  type Keyset,
  type PageQuery,
} from '../../http/paging.ts';
import { buildStoreScope } from '../stores/scope.ts';
import type { BillFilter, BillResponse } from './schemas.ts';
import { buildBillScope } from './scope.ts';

export const BILL_KEYSET: Keyset<BillResponse> = {
  direction: 'DESC',
  columns: [
    { sql: 'bills.period_month', field: 'periodMonth', schema: monthField },
    { sql: 'bills.id', field: 'id', schema: idField },
  ],
};

export function buildStatusExpression(today: string, tableAlias = 'bills'): string {
  return `CASE
    WHEN ${tableAlias}.voided THEN 'voided'
    WHEN ${tableAlias}.written_off_cents > 0 THEN 'written_off'
    WHEN ${tableAlias}.paid_cents >= ${tableAlias}.amount_cents THEN 'settled'
    WHEN ${tableAlias}.due_date < ${escapeValue(today)} THEN 'overdue'
    WHEN ${tableAlias}.paid_cents > 0 THEN 'partial'
    ELSE 'open' END`;
}

/** Returns the `receivableStatus` column, for the `extraColumns` of `buildBillPageQuery`. */
export function buildReceivableStatusColumn(today: string): string {
  return `(SELECT ${buildStatusExpression(today, 'receivable')} FROM bills AS receivable
    WHERE bills.kind = 'partner_share' AND receivable.kind = 'receivable' AND NOT receivable.voided
      AND receivable.contract_id = bills.contract_id AND receivable.period_month = bills.period_month
  ) AS "receivableStatus"`;
}

/** Joins the client and the store of `contracts`. A store outside the user's scope has no name. */
function buildContractJoins(user: Actor): string {
  return `JOIN clients ON clients.id = contracts.client_id
    LEFT JOIN stores ON stores.id = contracts.store_id AND ${buildStoreScope(user, 'stores')}`;
}

/** The subqueries compare `search` once per contract and partner, not once per bill. */
function buildBillSearchCondition(user: Actor, search: string | undefined): string {
  if (!search) return 'TRUE';
  const contractKeys = ['contracts.number_key', 'clients.name_key', 'stores.name_key'];
  return `(
    bills.contract_id IN (SELECT contracts.id FROM contracts ${buildContractJoins(user)}
      WHERE ${buildSearchCondition(contractKeys, search)})
    OR bills.partner_id IN (SELECT id FROM partners WHERE ${buildSearchCondition(['name_key'], search)})
  )`;
}

function buildMonthPaymentsJoin(paidMonth: string): string {
  return `JOIN (
    SELECT bill_id, sum(amount_cents)::bigint AS month_paid_cents FROM payments
    WHERE NOT voided AND paid_on BETWEEN ${escapeValue(getFirstDayOfMonth(paidMonth))}
      AND ${escapeValue(getLastDayOfMonth(paidMonth))}
    GROUP BY bill_id
  ) AS month_payments ON month_payments.bill_id = bills.id`;
}

/**
 * Returns the FROM and WHERE clauses for the bills that match `filter` in the user's scope.
 * With `filter.paidMonth`, each row also has the column `month_paid_cents`.
 */
export function buildBillSource(
  { user, today }: UserContext,
  filter: BillFilter & { id?: string },
): string {
  const conditions = [
    buildBillScope(user, 'bills'),
    buildBillSearchCondition(user, filter.search),
    filter.cashFlow ? buildInCondition('bills.kind', KINDS_BY_CASH_FLOW[filter.cashFlow]) : 'TRUE',
    filter.dueDateFrom ? `bills.due_date >= ${escapeValue(filter.dueDateFrom)}` : 'TRUE',
    filter.dueDateTo ? `bills.due_date <= ${escapeValue(filter.dueDateTo)}` : 'TRUE',
    ...buildEqualityConditions({
      'bills.id': filter.id,
      'bills.kind': filter.kind,
      'bills.period_month': filter.periodMonth,
      'bills.contract_id': filter.contractId,
      'bills.client_id': filter.clientId,
      'bills.partner_id': filter.partnerId,
      [buildStatusExpression(today)]: filter.status,
    }),
  ];
  return `FROM bills ${filter.paidMonth ? buildMonthPaymentsJoin(filter.paidMonth) : ''}
    WHERE ${conditions.join(' AND ')}`;
}

/** Returns a query for the `BillResponse` rows of `createPage`. It joins names to those rows only. */
export function buildBillPageQuery(
  context: UserContext,
  query: BillFilter & PageQuery & { id?: string },
  extraColumns: string[] = [],
): string {
  const order = buildOrderClause(BILL_KEYSET);
  const columns = [
    `bills.id, bills.contract_id AS "contractId", contracts.number AS "contractNumber",
     bills.client_id AS "clientId", clients.name AS "clientName", stores.name AS "storeName",
     bills.partner_id AS "partnerId", partners.name AS "partnerName", bills.kind,
     bills.period_month AS "periodMonth", bills.amount_cents AS "amountCents",
     bills.paid_cents AS "paidCents", bills.written_off_cents AS "writtenOffCents",
     bills.written_off_on AS "writtenOffOn", bills.balance_cents AS "balanceCents",
     bills.due_date AS "dueDate", ${buildStatusExpression(context.today)} AS status,
     bills.share_basis AS "shareBasis", bills.updated_at AS "updatedAt"`,
    ...(query.paidMonth ? ['bills.month_paid_cents AS "monthPaidCents"'] : []),
    ...extraColumns,
  ];
  return `SELECT ${columns.join(', ')}
    FROM (
      SELECT * ${buildBillSource(context, query)} AND ${buildCursorCondition(BILL_KEYSET, query.cursor)}
      ORDER BY ${order} LIMIT ${query.limit + 1}
    ) AS bills
    JOIN contracts ON contracts.id = bills.contract_id ${buildContractJoins(context.user)}
    LEFT JOIN partners ON partners.id = bills.partner_id
    ORDER BY ${order}`;
}
