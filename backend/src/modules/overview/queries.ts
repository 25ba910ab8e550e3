// One query per tree level. A row is listed if the search matches it, a row above it or one below.
import type { Actor } from '../../context.ts';
import {
  buildEqualityConditions,
  buildInCondition,
  buildSearchCondition,
  queryRow,
  queryRows,
} from '../../db/sql.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createNewestFirstKeyset,
  type SearchQuery,
} from '../../http/paging.ts';
import type { ListClientsQuery } from '../clients/schemas.ts';
import { buildClientScope } from '../clients/scope.ts';
import { buildContractScope } from '../contracts/scope.ts';
import { buildStoreScope } from '../stores/scope.ts';
import type { ClientNode, ContractNode, OverviewResponse, StoreNode } from './schemas.ts';

export const CLIENT_KEYSET = createNewestFirstKeyset('clients', 'createdAt');
export const STORE_KEYSET = createNewestFirstKeyset('stores', 'createdAt');
export const CONTRACT_KEYSET = createNewestFirstKeyset('contracts', 'createdAt');

type BranchFields = 'stores' | 'storesNextCursor' | 'contracts' | 'contractsNextCursor';
type TreeRow<Node> = Omit<Node, BranchFields> & { createdAt: Date };
/** `parentId` is the client or store above the row in the tree. */
type ChildRow<Node> = TreeRow<Node> & { parentId: string };

function buildVisibleStoreCondition(user: Actor): string {
  return `${buildStoreScope(user, 'stores')} AND NOT stores.archived`;
}

function buildMatchingContractCondition(user: Actor, search: string | undefined): string {
  return `${buildContractScope(user, 'contracts')} AND ${buildSearchCondition(['contracts.number_key'], search)}`;
}

export function countTreeRows(user: Actor): Promise<OverviewResponse['totals']> {
  return queryRow(
    `SELECT (SELECT count(*) FROM clients WHERE ${buildClientScope(user, 'clients')}) AS "clientCount",
       (SELECT count(*) FROM stores WHERE ${buildVisibleStoreCondition(user)}) AS "storeCount"`,
  );
}

export function selectClientRows(
  user: Actor,
  { search, status, cursor, limit }: ListClientsQuery,
): Promise<TreeRow<ClientNode>[]> {
  const isVisibleStore = buildVisibleStoreCondition(user);
  const matchesSearch = buildSearchCondition(['clients.name_key'], search);
  const conditions = [
    buildClientScope(user, 'clients'),
    buildCursorCondition(CLIENT_KEYSET, cursor),
    ...buildEqualityConditions({ 'clients.status': status }),
    `(${matchesSearch} OR clients.id IN (
       SELECT client_id FROM stores WHERE ${isVisibleStore} AND ${buildSearchCondition(['stores.name_key'], search)}
       UNION ALL
       SELECT client_id FROM contracts WHERE ${buildMatchingContractCondition(user, search)}))`,
  ];
  return queryRows(
    `SELECT id, name, status, created_at AS "createdAt", ${matchesSearch} AS "matchesSearch",
       (SELECT count(*) FROM stores WHERE client_id = clients.id AND ${isVisibleStore}) AS "storeCount",
       (SELECT count(*) FROM contracts
        WHERE client_id = clients.id AND ${buildContractScope(user, 'contracts')}) AS "contractCount"
     FROM clients WHERE ${conditions.join(' AND ')}
     ORDER BY ${buildOrderClause(CLIENT_KEYSET)} LIMIT ${limit + 1}`,
  );
}

/** Selects up to `limit + 1` stores for each of `clientIds`. */
export function selectStoreRows(
  user: Actor,
  clientIds: string[],
  { search, cursor, limit }: SearchQuery,
): Promise<ChildRow<StoreNode>[]> {
  const matchesSearch = buildSearchCondition(['clients.name_key', 'stores.name_key'], search);
  return queryRows(
    `SELECT stores.* FROM clients, LATERAL (
       SELECT id, name, stage, client_id AS "parentId", created_at AS "createdAt",
         ${matchesSearch} AS "matchesSearch"
       FROM stores
       WHERE client_id = clients.id AND ${buildVisibleStoreCondition(user)}
         AND ${buildCursorCondition(STORE_KEYSET, cursor)}
         AND (${matchesSearch} OR EXISTS (
           SELECT FROM contracts WHERE store_id = stores.id AND ${buildMatchingContractCondition(user, search)}))
       ORDER BY ${buildOrderClause(STORE_KEYSET)} LIMIT ${limit + 1}) AS stores
     WHERE ${buildInCondition('clients.id', clientIds)}
     ORDER BY stores."createdAt" DESC, stores.id DESC`,
  );
}

/**
 * Selects up to `limit + 1` contracts of `clientIds` for each of `storeIds`. Without `storeIds` it
 * selects them for each client instead, among the contracts that have no visible store.
 */
export function selectContractRows(
  user: Actor,
  { clientIds, storeIds }: { clientIds: string[]; storeIds?: string[] },
  { search, cursor, limit }: SearchQuery,
): Promise<ChildRow<ContractNode>[]> {
  return queryRows(
    `SELECT * FROM (
       SELECT contracts.id, number, contracts.status, cycle, client_fee_cents AS "clientFeeCents",
         coalesce(stores.id, clients.id) AS "parentId", contracts.created_at AS "createdAt",
         row_number() OVER (
           PARTITION BY clients.id, stores.id ORDER BY ${buildOrderClause(CONTRACT_KEYSET)})
       FROM contracts
       JOIN clients ON clients.id = contracts.client_id
       LEFT JOIN stores ON stores.id = contracts.store_id AND ${buildVisibleStoreCondition(user)}
       WHERE ${buildInCondition('contracts.client_id', clientIds)}
         AND ${storeIds ? buildInCondition('stores.id', storeIds) : 'stores.id IS NULL'}
         AND ${buildContractScope(user, 'contracts')}
         AND ${buildCursorCondition(CONTRACT_KEYSET, cursor)}
         AND ${buildSearchCondition(['clients.name_key', 'stores.name_key', 'contracts.number_key'], search)}
     ) AS contracts WHERE row_number <= ${limit + 1} ORDER BY row_number`,
  );
}
