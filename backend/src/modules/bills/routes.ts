import { getMonthOfDate } from '../../domain/calendar.ts';
import { CSV_CONTENT_TYPE } from '../../http/csv.ts';
import {
  idParamsSchema,
  monthParamsSchema,
  reasonBodySchema,
  versionBodySchema,
} from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { historyPageSchema } from '../audit/schemas.ts';
import { exportBills } from './csvExport.ts';
import { generateBills, previewGeneration } from './generation.ts';
import { listBillHistory } from './history.ts';
import { createManualBill } from './manualBills.ts';
import { findBill, getBillDetail, listBills, lockBill } from './queries.ts';
import {
  billDetailSchema,
  billFilterSchema,
  billPageSchema,
  createBillBodySchema,
  generationPreviewSchema,
  generationResultSchema,
  listBillsQuerySchema,
  unbilledMonthsSchema,
} from './schemas.ts';
import { listUnbilledMonths } from './unbilledMonths.ts';
import { voidBills } from './voiding.ts';
import { undoWriteOff, writeOffBill } from './writeOffs.ts';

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
    method: 'get',
    path: '/bills.csv',
    operationId: 'exportBills',
    summary: "Export every bill that matches the filter as CSV, in the user's language",
    permission: 'bill.export',
    query: billFilterSchema,
    fileContentType: CSV_CONTENT_TYPE,
    handle: async (context, { query }) => exportBills(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bills',
    operationId: 'createBill',
    summary: 'Create a bill that replaces a voided one, or for a month without a scheduled cycle',
    permission: 'bill.write',
    idempotent: true,
    body: createBillBodySchema,
    status: 201,
    response: billDetailSchema,
    handle: (context, { body }) => createManualBill(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/bills/unbilled-months',
    operationId: 'listUnbilledMonths',
    summary: 'List the open past and current months that have unbilled cycles, oldest first',
    permission: 'bill.write',
    response: unbilledMonthsSchema,
    handle: async ({ today }) => ({ months: await listUnbilledMonths(getMonthOfDate(today)) }),
  }),
  defineRoute({
    method: 'get',
    path: '/bills/generation-preview',
    operationId: 'previewGeneration',
    summary: 'Count and sum the bills that generating the month would create',
    permission: 'bill.write',
    query: monthParamsSchema,
    response: generationPreviewSchema,
    handle: (context, { query }) => previewGeneration(context, query.month),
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
  defineRoute({
    method: 'get',
    path: '/bills/:id/history',
    operationId: 'listBillHistory',
    summary: "List a bill's audit events, newest first",
    permission: 'bill.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: historyPageSchema,
    load: (context, { id }) => findBill(context, id),
    handle: (context, { record, query }) => listBillHistory(context, record, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bills/:id/void',
    operationId: 'voidBill',
    summary: 'Void a bill that has no payment and no write-off',
    permission: 'record.void',
    idempotent: true,
    params: idParamsSchema,
    body: reasonBodySchema,
    response: billDetailSchema,
    load: (context, { id }) => lockBill(context, id),
    handle: async (context, { record, body }) => {
      await voidBills(context, [record], body.reason);
      return getBillDetail(context, record.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/bills/:id/write-off',
    operationId: 'writeOffBill',
    summary: "Write off the bill's balance, dated today",
    permission: 'bill.writeOff',
    idempotent: true,
    params: idParamsSchema,
    body: reasonBodySchema,
    response: billDetailSchema,
    load: (context, { id }) => lockBill(context, id),
    handle: async (context, { record, body }) => {
      await writeOffBill(context, record, body.reason);
      return getBillDetail(context, record.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/bills/:id/write-off/undo',
    operationId: 'undoWriteOff',
    summary: 'Undo a write-off whose month is open',
    permission: 'bill.writeOff',
    idempotent: true,
    params: idParamsSchema,
    body: versionBodySchema,
    response: billDetailSchema,
    load: (context, { id }) => lockBill(context, id),
    handle: async (context, { record }) => {
      await undoWriteOff(context, record);
      return getBillDetail(context, record.id);
    },
  }),
];
