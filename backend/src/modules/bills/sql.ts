// SQL that the bill list, its totals and the export share, so that they always agree.
import type { Actor, UserContext } from '../../context.ts';
import { buildEqualityConditions, buildInCondition, escapeValue } from '../../db/sql.ts';
import { KINDS_BY_CASH_FLOW } from '../../domain/cashFlow.ts';
import { BILL_STATUSES, type BillStatus } from '../../domain/enums.ts';
import { idField, monthField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  type Keyset,
  type PageQuery,
} from '../../http/paging.ts';
import { buildMonthPaymentCondition } from '../payments/queries.ts';
import { buildStoreScope } from '../stores/scope.ts';
import type { BillFilter, BillResponse } from './schemas.ts';
import { buildBillScope, buildLedgerScope } from './scope.ts';

export interface BillCriteria extends Omit<BillFilter, 'search'> {
  id?: string;
  /** The result of `resolveBillSearch`. */
  searchCondition: string;
}

/** The fields that `buildBillPageQuery` always selects. */
export type BillSummary = Omit<
  BillResponse,
  'contractId' | 'clientId' | 'partnerId' | 'writtenOffOn' | 'shareBasis' | 'updatedAt'
>;

/** The `extraColumns` that complete a `BillSummary` to a `BillResponse`. */
export const BILL_RESPONSE_COLUMNS = `bills.contract_id AS "contractId",
  bills.client_id AS "clientId", bills.partner_id AS "partnerId",
  bills.written_off_on AS "writtenOffOn", bills.share_basis AS "shareBasis",
  bills.updated_at AS "updatedAt"`;

export const BILL_KEYSET: Keyset<BillSummary> = {
  direction: 'DESC',
  columns: [
    { sql: 'bills.period_month', field: 'periodMonth', schema: monthField },
    { sql: 'bills.id', field: 'id', schema: idField },
  ],
};

/** Exactly one condition holds for each bill. A filter on one of them can use a partial index. */
function buildStatusConditions(today: string, tableAlias = 'bills'): Record<BillStatus, string> {
  const isUnpaid = `${tableAlias}.balance_cents > 0`;
  const isPastDue = `${tableAlias}.due_date < ${escapeValue(today)}`;
  return {
    open: `${isUnpaid} AND NOT ${isPastDue} AND ${tableAlias}.paid_cents = 0`,
    partial: `${isUnpaid} AND NOT ${isPastDue} AND ${tableAlias}.paid_cents > 0`,
    overdue: `${isUnpaid} AND ${isPastDue}`,
    settled: `NOT ${tableAlias}.voided AND ${tableAlias}.paid_cents >= ${tableAlias}.amount_cents`,
    written_off: `${tableAlias}.written_off_on IS NOT NULL`,
    voided: `${tableAlias}.voided`,
  };
}

function buildStatusExpression(today: string, tableAlias?: string): string {
  const conditions = buildStatusConditions(today, tableAlias);
  const branches = BILL_STATUSES.map((status) => `WHEN ${conditions[status]} THEN '${status}'`);
  return `CASE ${branches.join(' ')} END`;
}

/** Returns the `receivableStatus` column, for the `extraColumns` of `buildBillPageQuery`. */
export function buildReceivableStatusColumn(today: string): string {
  return `(SELECT ${buildStatusExpression(today, 'receivable')} FROM bills AS receivable
    WHERE bills.kind = 'partner_share' AND receivable.kind = 'receivable' AND NOT receivable.voided
      AND receivable.contract_id = bills.contract_id AND receivable.period_month = bills.period_month
  ) AS "receivableStatus"`;
}

/** The part of the scope and the filter that applies to the payments as well as to their bills. */
function buildLedgerConditions(
  user: Actor,
  filter: BillCriteria,
  table: 'bills' | 'payments',
): string[] {
  return [
    table === 'bills' ? buildBillScope(user, table) : buildLedgerScope(user, table),
    filter.cashFlow
      ? buildInCondition(`${table}.kind`, KINDS_BY_CASH_FLOW[filter.cashFlow])
      : 'TRUE',
    ...buildEqualityConditions({
      [`${table}.kind`]: filter.kind,
      [`${table}.client_id`]: filter.clientId,
      [`${table}.partner_id`]: filter.partnerId,
    }),
  ];
}

/** Returns the bills table or, with `filter.paidMonth`, the bills that have a payment in it. */
function buildBillTable(user: Actor, filter: BillCriteria): string {
  if (!filter.paidMonth) return 'bills';
  // LIMIT keeps the join a lookup per paid bill. Without it PostgreSQL scans all bills.
  return `(
    SELECT bill_id, sum(amount_cents)::bigint AS month_paid_cents FROM payments
    WHERE ${buildLedgerConditions(user, filter, 'payments').join(' AND ')}
      AND ${buildMonthPaymentCondition(filter.paidMonth)}
    GROUP BY bill_id ORDER BY bill_id
  ) AS month_payments, LATERAL (SELECT * FROM bills WHERE id = bill_id LIMIT 1) AS bills`;
}

/**
 * Returns the FROM and WHERE clauses for the bills that match `filter` in the user's scope.
 * With `filter.paidMonth`, each row also has the column `month_paid_cents`.
 */
export function buildBillSource({ user, today }: UserContext, filter: BillCriteria): string {
  const conditions = [
    ...buildLedgerConditions(user, filter, 'bills'),
    filter.searchCondition,
    filter.status ? buildStatusConditions(today)[filter.status] : 'TRUE',
    filter.dueDateFrom ? `bills.due_date >= ${escapeValue(filter.dueDateFrom)}` : 'TRUE',
    filter.dueDateTo ? `bills.due_date <= ${escapeValue(filter.dueDateTo)}` : 'TRUE',
    ...buildEqualityConditions({
      'bills.id': filter.id,
      'bills.period_month': filter.periodMonth,
      'bills.contract_id': filter.contractId,
    }),
  ];
  return `FROM ${buildBillTable(user, filter)} WHERE ${conditions.join(' AND ')}`;
}

/**
 * Returns a query for the `BillSummary` rows of `createPage`, or for all rows without `query.limit`.
 * It reads names for those rows only, in subqueries, which PostgreSQL plans faster than joins.
 */
export function buildBillPageQuery(
  context: UserContext,
  query: BillCriteria & Partial<PageQuery>,
  extraColumns: string[] = [],
): string {
  const order = buildOrderClause(BILL_KEYSET);
  const storeScope = buildStoreScope(context.user, 'stores');
  const columns = [
    `bills.id, bills.kind, contracts.number AS "contractNumber",
     (SELECT name FROM clients WHERE id = contracts.client_id) AS "clientName",
     (SELECT name FROM stores WHERE id = contracts.store_id AND ${storeScope}) AS "storeName",
     (SELECT name FROM partners WHERE id = bills.partner_id) AS "partnerName",
     bills.period_month AS "periodMonth", bills.amount_cents AS "amountCents",
     bills.paid_cents AS "paidCents", bills.written_off_cents AS "writtenOffCents",
     bills.balance_cents AS "balanceCents", bills.due_date AS "dueDate",
     ${buildStatusExpression(context.today)} AS status`,
    ...(query.paidMonth ? ['bills.month_paid_cents AS "monthPaidCents"'] : []),
    ...extraColumns,
  ];
  return `SELECT ${columns.join(', ')}
    FROM (
      SELECT * ${buildBillSource(context, query)} AND ${buildCursorCondition(BILL_KEYSET, query.cursor)}
      ORDER BY ${order} LIMIT ${query.limit ? query.limit + 1 : 'ALL'}
    ) AS bills
    JOIN contracts ON contracts.id = bills.contract_id
    ORDER BY ${order}`;
}
