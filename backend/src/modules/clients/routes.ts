import { idParamsSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { listHistory } from '../audit/history.ts';
import { historyPageSchema } from '../audit/schemas.ts';
import { findClient, getVisibleClient, listClients, lockClient } from './queries.ts';
import {
  changeClientStatusBodySchema,
  clientPageSchema,
  clientSchema,
  createClientBodySchema,
  listClientsQuerySchema,
  updateClientBodySchema,
  visibleClientSchema,
} from './schemas.ts';
import { changeClientStatus, createClient, updateClient } from './service.ts';

export const clientRoutes = [
  defineRoute({
    method: 'get',
    path: '/clients',
    operationId: 'listClients',
    summary: 'List clients, newest first',
    permission: 'client.readName',
    query: listClientsQuerySchema,
    response: clientPageSchema,
    handle: (context, { query }) => listClients(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/clients',
    operationId: 'createClient',
    summary: 'Create a client as a prospect',
    permission: 'client.write',
    idempotent: true,
    body: createClientBodySchema,
    status: 201,
    response: clientSchema,
    handle: (context, { body }) => createClient(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/clients/:id',
    operationId: 'getClient',
    summary: 'Get a client',
    permission: 'client.readName',
    params: idParamsSchema,
    response: visibleClientSchema,
    handle: (context, { params }) => getVisibleClient(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/clients/:id',
    operationId: 'updateClient',
    summary: 'Edit a client',
    permission: 'client.write',
    params: idParamsSchema,
    body: updateClientBodySchema,
    response: clientSchema,
    load: (context, { id }) => lockClient(context, id),
    handle: (context, { record, body }) => updateClient(context, record, body),
  }),
  defineRoute({
    method: 'post',
    path: '/clients/:id/status',
    operationId: 'changeClientStatus',
    summary: 'Sign, terminate or reopen a client',
    permission: 'client.write',
    idempotent: true,
    params: idParamsSchema,
    body: changeClientStatusBodySchema,
    response: clientSchema,
    load: (context, { id }) => lockClient(context, id),
    handle: (context, { record, body }) => changeClientStatus(context, record, body),
  }),
  defineRoute({
    method: 'get',
    path: '/clients/:id/history',
    operationId: 'listClientHistory',
    summary: "List a client's audit events, newest first",
    permission: 'client.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: historyPageSchema,
    load: (context, { id }) => findClient(context, id),
    handle: (_context, { record, query }) => listHistory({ recordId: record.id }, query),
  }),
];
