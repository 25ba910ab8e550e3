import type { FindOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { buildEqualityConditions, buildWhere, queryRows } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { calculateContractProfit, calculateTermTotals } from '../../domain/profit.ts';
import { dateField, idField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createNewestFirstKeyset,
  createPage,
  type Keyset,
  type Page,
} from '../../http/paging.ts';
import { NotFoundError } from '../../http/problems.ts';
import { buildStoreScope } from '../stores/scope.ts';
import { getBillingDetail } from './billing.ts';
import { buildExpiringCondition, getRenewalDetail } from './renewalQueries.ts';
import type { ContractDetailResponse, ContractResponse, ListContractsQuery } from './schemas.ts';
import { buildContractScope } from './scope.ts';
import { buildContractSearchCondition } from './search.ts';

const CONTRACT_KEYSET = createNewestFirstKeyset('contracts', 'createdAt');
const END_DATE_KEYSET: Keyset<ContractResponse> = {
  direction: 'ASC',
  columns: [
    { sql: 'contracts.end_date', field: 'endDate', schema: dateField },
    { sql: 'contracts.id', field: 'id', schema: idField },
  ],
};

/**
 * Raw SQL because a parent can have thousands of children. A store or a parent outside the user's
 * scope is not joined, so the contract appears to have none.
 */
function selectContracts(
  user: Actor,
  conditions: string[],
  { order = 'contracts.number', limit }: { order?: string; limit?: number } = {},
): Promise<ContractResponse[]> {
  return queryRows(
    `SELECT contracts.id, contracts.number, clients.id AS "clientId", clients.name AS "clientName",
       stores.id AS "storeId", stores.name AS "storeName", parent.id AS "parentId",
       parent.number AS "parentNumber", partners.id AS "partnerId", partners.name AS "partnerName",
       contracts.start_date AS "startDate", contracts.end_date AS "endDate", contracts.cycle,
       contracts.client_fee_cents AS "clientFeeCents", contracts.payable_cents AS "payableCents",
       contracts.partner_share_pct::float8 AS "partnerSharePct",
       contracts.payment_term_days AS "paymentTermDays",
       contracts.first_billing_month AS "firstBillingMonth", contracts.status,
       contracts.created_by AS "createdBy", contracts.created_at AS "createdAt",
       contracts.updated_at AS "updatedAt"
     FROM contracts
     JOIN clients ON clients.id = contracts.client_id
     LEFT JOIN partners ON partners.id = contracts.partner_id
     LEFT JOIN stores ON stores.id = contracts.store_id AND ${buildStoreScope(user, 'stores')}
     LEFT JOIN contracts AS parent
       ON parent.id = contracts.parent_id AND ${buildContractScope(user, 'parent')}
     WHERE ${[buildContractScope(user, 'contracts'), ...conditions].join(' AND ')}
     ORDER BY ${order} LIMIT ${limit ?? 'ALL'}`,
  );
}

function omitCompanyProfit(detail: ContractDetailResponse): ContractDetailResponse {
  const { cycleCount, partnerShareCents } = detail.profit;
  return {
    ...detail,
    profit: { cycleCount, partnerShareCents },
    totals: { ...detail.totals, profitCents: undefined },
  };
}

export async function findContract(
  context: UserContext,
  id: string,
  options: Pick<FindOptions, 'lock'> = {},
): Promise<Contract> {
  const contract = await Contract.findOne({
    ...options,
    where: buildWhere([buildContractScope(context.user)], { id }),
  });
  if (!contract) throw new NotFoundError('Contract', id);
  return contract;
}

export function lockContract(context: UserContext, id: string): Promise<Contract> {
  return findContract(context, id, { lock: WRITE_LOCK });
}

export async function getContractDetail(
  context: UserContext,
  id: string,
): Promise<ContractDetailResponse> {
  const { user } = context;
  const contract = await findContract(context, id);
  const [fields] = await selectContracts(user, buildEqualityConditions({ 'contracts.id': id }));
  if (!fields) throw new NotFoundError('Contract', id);
  const children = await selectContracts(
    user,
    buildEqualityConditions({ 'contracts.parent_id': id }),
  );
  const detail = {
    ...fields,
    ...(await getBillingDetail(context, contract)),
    ...(await getRenewalDetail(user, contract)),
    children,
    profit: calculateContractProfit(contract),
    totals: calculateTermTotals([
      contract,
      ...children.filter((child) => child.status !== 'voided'),
    ]),
  };
  return hasPermission(user.role, 'contract.readProfit') ? detail : omitCompanyProfit(detail);
}

export async function listContracts(
  { user, today }: UserContext,
  query: ListContractsQuery,
): Promise<Page<ContractResponse>> {
  const keyset: Keyset<ContractResponse> = query.expiring ? END_DATE_KEYSET : CONTRACT_KEYSET;
  const conditions = [
    buildContractSearchCondition(user, query.search),
    buildCursorCondition(keyset, query.cursor),
    query.canBeParent ? `parent.id IS NULL AND contracts.status <> 'voided'` : 'TRUE',
    query.expiring ? buildExpiringCondition(today, user) : 'TRUE',
    ...buildEqualityConditions({
      'contracts.status': query.status,
      'contracts.client_id': query.clientId,
      'stores.id': query.storeId,
    }),
  ];
  const rows = await selectContracts(user, conditions, {
    order: buildOrderClause(keyset),
    limit: query.limit + 1,
  });
  return createPage(rows, keyset, query.limit);
}
