import type { Actor, UserContext } from '../../context.ts';
import { createPage, type Page, type SearchQuery } from '../../http/paging.ts';
import type { ListClientsQuery } from '../clients/schemas.ts';
import {
  CLIENT_KEYSET,
  CONTRACT_KEYSET,
  countTreeRows,
  selectClientRows,
  selectContractRows,
  selectStoreRows,
  STORE_KEYSET,
} from './queries.ts';
import type { ContractBranchQuery, ContractNode, OverviewResponse, StoreNode } from './schemas.ts';

/** How many rows of a branch are embedded in its parent. The rest is paged. */
const EMBEDDED_ROW_COUNT = 10;

type ContractRows = Awaited<ReturnType<typeof selectContractRows>>;
type StoreNodeRow = StoreNode & { parentId: string; createdAt: Date };

function buildContractBranch(
  rows: ContractRows,
  parentId: string,
): Pick<StoreNode, 'contracts' | 'contractsNextCursor'> {
  const page = createPage(
    rows.filter((row) => row.parentId === parentId),
    CONTRACT_KEYSET,
    EMBEDDED_ROW_COUNT,
  );
  return { contracts: page.items, contractsNextCursor: page.nextCursor };
}

async function selectStoreNodes(
  user: Actor,
  clientIds: string[],
  query: SearchQuery,
): Promise<StoreNodeRow[]> {
  const stores = await selectStoreRows(user, clientIds, query);
  const contracts = await selectContractRows(
    user,
    { clientIds, storeIds: stores.map(({ id }) => id) },
    { search: query.search, limit: EMBEDDED_ROW_COUNT },
  );
  return stores.map((store) => ({ ...store, ...buildContractBranch(contracts, store.id) }));
}

export async function getOverview(
  { user }: UserContext,
  query: ListClientsQuery,
): Promise<OverviewResponse> {
  const page = createPage(await selectClientRows(user, query), CLIENT_KEYSET, query.limit);
  const clientIds = page.items.map(({ id }) => id);
  const branchQuery = { search: query.search, limit: EMBEDDED_ROW_COUNT };
  const [stores, storelessContracts, totals] = await Promise.all([
    selectStoreNodes(user, clientIds, branchQuery),
    selectContractRows(user, { clientIds }, branchQuery),
    countTreeRows(user),
  ]);

  const items = page.items.map((client) => {
    const storePage = createPage(
      stores.filter(({ parentId }) => parentId === client.id),
      STORE_KEYSET,
      EMBEDDED_ROW_COUNT,
    );
    return {
      ...client,
      ...buildContractBranch(storelessContracts, client.id),
      stores: storePage.items,
      storesNextCursor: storePage.nextCursor,
    };
  });
  return { items, nextCursor: page.nextCursor, totals };
}

export async function listStoreBranch(
  { user }: UserContext,
  clientId: string,
  query: SearchQuery,
): Promise<Page<StoreNode>> {
  return createPage(await selectStoreNodes(user, [clientId], query), STORE_KEYSET, query.limit);
}

export async function listContractBranch(
  { user }: UserContext,
  clientId: string,
  query: ContractBranchQuery,
): Promise<Page<ContractNode>> {
  const parents = { clientIds: [clientId], storeIds: query.storeId ? [query.storeId] : undefined };
  return createPage(await selectContractRows(user, parents, query), CONTRACT_KEYSET, query.limit);
}
