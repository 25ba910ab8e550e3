import { literal, type FindOptions, type Includeable } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { buildSearchCondition, buildWhere } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { calculateContractProfit, calculateTermTotals } from '../../domain/profit.ts';
import { dateField, idField } from '../../http/fields.ts';
import {
  createNewestFirstKeyset,
  findPage,
  mapPage,
  type Keyset,
  type Page,
} from '../../http/paging.ts';
import { NotFoundError } from '../../http/problems.ts';
import { buildStoreScope } from '../stores/scope.ts';
import { getBillingDetail } from './billing.ts';
import { buildExpiringCondition, getRenewalDetail } from './renewalQueries.ts';
import type { ContractDetailResponse, ContractResponse, ListContractsQuery } from './schemas.ts';
import { buildContractScope } from './scope.ts';

const CONTRACT_KEYSET = createNewestFirstKeyset('"Contract"', 'createdAt');
const END_DATE_KEYSET: Keyset<Contract> = {
  direction: 'ASC',
  columns: [
    { sql: '"Contract".end_date', field: 'endDate', schema: dateField },
    { sql: '"Contract".id', field: 'id', schema: idField },
  ],
};

/** A store or a parent outside the user's scope is not joined, so the contract appears to have none. */
function buildNameIncludes(user: Actor): Includeable[] {
  return [
    { association: 'client', attributes: ['name'] },
    { association: 'partner', attributes: ['name'] },
    {
      association: 'store',
      attributes: ['id', 'name'],
      where: literal(buildStoreScope(user, 'store')),
      required: false,
    },
    {
      association: 'parent',
      attributes: ['id', 'number'],
      where: literal(buildContractScope(user, 'parent')),
      required: false,
    },
  ];
}

function serializeContract(contract: Contract): ContractResponse {
  return {
    ...contract.get(),
    clientName: contract.client.name,
    partnerName: contract.partner?.name ?? null,
    storeId: contract.store?.id ?? null,
    storeName: contract.store?.name ?? null,
    parentId: contract.parent?.id ?? null,
    parentNumber: contract.parent?.number ?? null,
  };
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
  options: FindOptions = {},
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
  const contract = await findContract(context, id, { include: buildNameIncludes(user) });
  const children = await Contract.findAll({
    where: buildWhere([buildContractScope(user)], { parentId: id }),
    include: buildNameIncludes(user),
    order: ['number'],
  });
  const detail = {
    ...serializeContract(contract),
    ...(await getBillingDetail(context, contract)),
    ...(await getRenewalDetail(user, contract)),
    children: children.map(serializeContract),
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
  const where = buildWhere(
    [
      buildContractScope(user),
      buildSearchCondition(
        ['"Contract".number_key', 'client.name_key', 'store.name_key'],
        query.search,
      ),
      query.canBeParent ? `parent.id IS NULL AND "Contract".status <> 'voided'` : 'TRUE',
      query.expiring ? buildExpiringCondition(today, user) : 'TRUE',
    ],
    { status: query.status, clientId: query.clientId, '$store.id$': query.storeId },
  );
  const page = await findPage(
    Contract,
    {
      where,
      include: buildNameIncludes(user),
      keyset: query.expiring ? END_DATE_KEYSET : CONTRACT_KEYSET,
    },
    query,
  );
  return mapPage(page, serializeContract);
}
