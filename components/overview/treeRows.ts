import type { BranchPage, BranchRequest, BranchState } from '@/hooks/useOverview';
import type { ClientNode, ContractNode, StoreNode } from '@/services/api/overview';

type RowContent =
  | { type: 'client'; client: ClientNode; isExpanded: boolean }
  | { type: 'store'; store: StoreNode; isExpanded: boolean }
  | { type: 'contract'; contract: ContractNode; isUnderStore: boolean }
  | { type: 'more'; request: BranchRequest };

/** `isLast` marks the last row of a client's card. */
export type TreeRow = RowContent & { id: string; isLast?: boolean };

interface TreeState {
  /** The rows that the user opened or closed, by record ID. */
  expansionById: Record<string, boolean>;
  branchesByCursor: Map<string, Pick<BranchState, 'page'>>;
}

/** A row that is listed only for a match below it starts open, so that the match is visible. */
function isNodeExpanded(node: ClientNode | StoreNode, state: TreeState): boolean {
  return state.expansionById[node.id] ?? !node.matchesSearch;
}

/** Lists the rows of `page` and of each loaded page after it, then a "Show more" row if needed. */
function listBranchRows(
  parent: Omit<BranchRequest, 'cursor'>,
  page: BranchPage,
  state: TreeState,
): TreeRow[] {
  const rows = page.items.flatMap((node): TreeRow[] =>
    'stage' in node
      ? listStoreRows(parent.clientId, node, state)
      : [
          {
            type: 'contract',
            id: node.id,
            contract: node,
            isUnderStore: parent.storeId !== undefined,
          },
        ],
  );
  const cursor = page.nextCursor;
  if (!cursor) return rows;

  const nextPage = state.branchesByCursor.get(cursor)?.page;
  if (nextPage) return [...rows, ...listBranchRows(parent, nextPage, state)];
  return [...rows, { type: 'more', id: cursor, request: { ...parent, cursor } }];
}

function listStoreRows(clientId: string, store: StoreNode, state: TreeState): TreeRow[] {
  const row: TreeRow = {
    type: 'store',
    id: store.id,
    store,
    isExpanded: isNodeExpanded(store, state),
  };
  if (!row.isExpanded) return [row];
  const contractPage = { items: store.contracts, nextCursor: store.contractsNextCursor };
  return [
    row,
    ...listBranchRows({ type: 'contracts', clientId, storeId: store.id }, contractPage, state),
  ];
}

function listClientRows(client: ClientNode, state: TreeState): TreeRow[] {
  const row: TreeRow = {
    type: 'client',
    id: client.id,
    client,
    isExpanded: isNodeExpanded(client, state),
  };
  if (!row.isExpanded) return [row];
  const contractPage = { items: client.contracts, nextCursor: client.contractsNextCursor };
  const storePage = { items: client.stores, nextCursor: client.storesNextCursor };
  return [
    row,
    ...listBranchRows({ type: 'contracts', clientId: client.id }, contractPage, state),
    ...listBranchRows({ type: 'stores', clientId: client.id }, storePage, state),
  ];
}

/** Flattens the open part of the tree into the rows of one virtualized list. */
export function listTreeRows(clients: ClientNode[], state: TreeState): TreeRow[] {
  return clients.flatMap((client) =>
    listClientRows(client, state).map((row, index, rows) => ({
      ...row,
      isLast: index === rows.length - 1,
    })),
  );
}
