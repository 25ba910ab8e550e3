import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getStore, listStores } from './queries.ts';
import {
  createStoreBodySchema,
  listStoresQuerySchema,
  storePageSchema,
  storeSchema,
} from './schemas.ts';
import { createStore } from './service.ts';

export const storeRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores',
    operationId: 'listStores',
    summary: 'List stores, newest first',
    permission: 'store.read',
    query: listStoresQuerySchema,
    response: storePageSchema,
    handle: (context, { query }) => listStores(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/stores',
    operationId: 'createStore',
    summary: 'Create a store at stage 1',
    permission: 'store.write',
    idempotent: true,
    body: createStoreBodySchema,
    status: 201,
    response: storeSchema,
    handle: (context, { body }) => createStore(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:id',
    operationId: 'getStore',
    summary: 'Get a store',
    permission: 'store.read',
    params: idParamsSchema,
    response: storeSchema,
    handle: (context, { params }) => getStore(context, params.id),
  }),
];
