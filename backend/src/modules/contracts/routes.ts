import { idParamsSchema, versionBodySchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { activateContract } from './activation.ts';
import { createDraft } from './drafts.ts';
import { getContractDetail, listContracts, lockContract } from './queries.ts';
import {
  contractDetailSchema,
  contractPageSchema,
  createContractBodySchema,
  listContractsQuerySchema,
} from './schemas.ts';

export const contractRoutes = [
  defineRoute({
    method: 'get',
    path: '/contracts',
    operationId: 'listContracts',
    summary: 'List contracts, newest first',
    permission: 'contract.read',
    query: listContractsQuerySchema,
    response: contractPageSchema,
    handle: (context, { query }) => listContracts(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/contracts',
    operationId: 'createContract',
    summary: 'Create a contract as a draft',
    permission: 'contract.draft',
    idempotent: true,
    body: createContractBodySchema,
    status: 201,
    response: contractDetailSchema,
    handle: (context, { body }) => createDraft(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/contracts/:id',
    operationId: 'getContract',
    summary: 'Get a contract with its children, totals and profit',
    permission: 'contract.read',
    params: idParamsSchema,
    response: contractDetailSchema,
    handle: (context, { params }) => getContractDetail(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/contracts/:id/activate',
    operationId: 'activateContract',
    summary: 'Activate a draft; a prospect client becomes signed',
    permission: 'contract.activate',
    idempotent: true,
    params: idParamsSchema,
    body: versionBodySchema,
    response: contractDetailSchema,
    load: (context, { id }) => lockContract(context, id),
    handle: (context, { record }) => activateContract(context, record),
  }),
];
