import { idParamsSchema, monthParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { generateBills } from './generation.ts';
import { getBillDetail, listBills } from './queries.ts';
import {
  billDetailSchema,
  billPageSchema,
  generationResultSchema,
  listBillsQuerySchema,
} from './schemas.ts';

export const billRoutes = [
  defineRoute({
    method: 'get',
    path: '/bills',
    operationId: 'listBills',
    summary: 'List bills with totals, latest period first; a business user must pass contractId',
    permission: 'bill.read',
    query: listBillsQuerySchema,
    response: billPageSchema,
    handle: (context, { query }) => listBills(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bills/generate',
    operationId: 'generateBills',
    summary: "Create the month's scheduled bills that do not exist yet",
    permission: 'bill.write',
    query: monthParamsSchema,
    response: generationResultSchema,
    handle: (context, { query }) => generateBills(context, query.month),
  }),
  defineRoute({
    method: 'get',
    path: '/bills/:id',
    operationId: 'getBill',
    summary: 'Get a bill with its payments',
    permission: 'bill.read',
    params: idParamsSchema,
    response: billDetailSchema,
    handle: (context, { params }) => getBillDetail(context, params.id),
  }),
];
