import { createJsonFormat, defineRoute } from '../../http/route.ts';
import { counterpartyQuerySchema, findCounterparty } from '../balances/counterparty.ts';
import { batchPaymentBodySchema, batchPaymentSchema, unpaidBillsSchema } from './schemas.ts';
import { recordBatchPayment } from './service.ts';
import { listUnpaidBills } from './unpaidBills.ts';

export const batchPaymentRoutes = [
  defineRoute({
    method: 'get',
    path: '/payments/batch/bills',
    operationId: 'listUnpaidBills',
    summary: "List a counterparty's unpaid bills in the order in which a transfer is allocated",
    permission: 'bill.write',
    query: counterpartyQuerySchema,
    response: unpaidBillsSchema,
    handle: async (context, { query }) =>
      listUnpaidBills(context.user, await findCounterparty(context, query)),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/batch',
    operationId: 'recordBatchPayment',
    summary: 'Record one payment on each of several bills of one counterparty, all or nothing',
    permission: 'bill.write',
    idempotent: true,
    body: batchPaymentBodySchema,
    bodyFormat: createJsonFormat('1mb'),
    status: 201,
    response: batchPaymentSchema,
    handle: (context, { body }) => recordBatchPayment(context, body),
  }),
];
