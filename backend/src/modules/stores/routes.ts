import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getStore, listStores, lockStore } from './queries.ts';
import {
  createStoreBodySchema,
  listStoresQuerySchema,
  storePageSchema,
  storeSchema,
  updateStoreBodySchema,
} from './schemas.ts';
import { createStore, updateStore } from './service.ts';
import { timelineRoutes } from './timelineRoutes.ts';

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
  defineRoute({
    method: 'patch',
    path: '/stores/:id',
    operationId: 'updateStore',
    summary: 'Edit, reassign, archive or restore a store',
    permission: 'store.write',
    idempotent: true,
    params: idParamsSchema,
    body: updateStoreBodySchema,
    response: storeSchema,
    load: (context, { id }) => lockStore(context, id),
    handle: (context, { record, body }) => updateStore(context, record, body),
  }),
  ...timelineRoutes,
];
