import { idParamsSchema } from '../../http/fields.ts';
import { searchQuerySchema } from '../../http/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { findClient } from '../clients/queries.ts';
import { listClientsQuerySchema } from '../clients/schemas.ts';
import {
  contractBranchQuerySchema,
  contractNodePageSchema,
  overviewSchema,
  storeNodePageSchema,
} from './schemas.ts';
import { getOverview, listContractBranch, listStoreBranch } from './service.ts';

export const overviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/overview',
    operationId: 'getOverview',
    summary: 'List clients with the first stores and contracts of each',
    permission: 'overview.read',
    query: listClientsQuerySchema,
    response: overviewSchema,
    handle: (context, { query }) => getOverview(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/overview/clients/:id/stores',
    operationId: 'listOverviewStores',
    summary: "Continue a client's stores from storesNextCursor",
    permission: 'overview.read',
    params: idParamsSchema,
    query: searchQuerySchema,
    response: storeNodePageSchema,
    load: (context, { id }) => findClient(context, id),
    handle: (context, { record, query }) => listStoreBranch(context, record.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/overview/clients/:id/contracts',
    operationId: 'listOverviewContracts',
    summary: "Continue a client's or a store's contracts from contractsNextCursor",
    permission: 'overview.read',
    params: idParamsSchema,
    query: contractBranchQuerySchema,
    response: contractNodePageSchema,
    load: (context, { id }) => findClient(context, id),
    handle: (context, { record, query }) => listContractBranch(context, record.id, query),
  }),
];
