// SQL that the bill list, its totals and the export share, so that they always agree.
import type { UserContext } from '../../context.ts';
import { buildEqualityConditions, buildSearchCondition, escapeValue } from '../../db/sql.ts';
import { buildStoreScope } from '../stores/scope.ts';
import type { BillFilter } from './schemas.ts';
import { buildBillScope } from './scope.ts';

export function buildStatusExpression(today: string): string {
  return `CASE
    WHEN bills.voided THEN 'voided'
    WHEN bills.written_off_cents > 0 THEN 'written_off'
    WHEN bills.paid_cents >= bills.amount_cents THEN 'settled'
    WHEN bills.due_date < ${escapeValue(today)} THEN 'overdue'
    WHEN bills.paid_cents > 0 THEN 'partial'
    ELSE 'open' END`;
}

/** Returns the select list of a `BillResponse`, for use with `buildBillSource`. */
export function buildBillColumns(today: string): string {
  return `bills.id, bills.contract_id AS "contractId", contracts.number AS "contractNumber",
    bills.client_id AS "clientId", clients.name AS "clientName", stores.name AS "storeName",
    bills.partner_id AS "partnerId", partners.name AS "partnerName", bills.kind,
    bills.period_month AS "periodMonth", bills.amount_cents AS "amountCents",
    bills.paid_cents AS "paidCents", bills.written_off_cents AS "writtenOffCents",
    bills.balance_cents AS "balanceCents", bills.due_date AS "dueDate",
    ${buildStatusExpression(today)} AS status, bills.share_basis AS "shareBasis",
    bills.updated_at AS "updatedAt"`;
}

/**
 * Returns the FROM and WHERE clauses for the bills that match `filter` in the user's scope.
 * The joins are outer joins, which PostgreSQL drops from a query that does not use them.
 */
export function buildBillSource(
  { user, today }: UserContext,
  filter: BillFilter & { id?: string },
): string {
  const conditions = [
    buildBillScope(user, 'bills'),
    buildSearchCondition(
      ['contracts.number_key', 'clients.name_key', 'stores.name_key', 'partners.name_key'],
      filter.search,
    ),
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
  return `FROM bills
    LEFT JOIN contracts ON contracts.id = bills.contract_id
    LEFT JOIN clients ON clients.id = bills.client_id
    LEFT JOIN stores ON stores.id = contracts.store_id AND ${buildStoreScope(user, 'stores')}
    LEFT JOIN partners ON partners.id = bills.partner_id
    WHERE ${conditions.join(' AND ')}`;
}
