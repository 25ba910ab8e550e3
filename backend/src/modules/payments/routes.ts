import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { lockBill } from '../bills/queries.ts';
import { billDetailSchema, paymentSchema } from '../bills/schemas.ts';
import { recordPaymentBodySchema, settleBillBodySchema, voidPaymentBodySchema } from './schemas.ts';
import { payBill, settleBill } from './service.ts';
import { lockBillOfPayment, voidPayment } from './voiding.ts';

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/bills/:id/payments',
    operationId: 'recordPayment',
    summary: 'Record a payment on a bill',
    permission: 'bill.write',
    idempotent: true,
    params: idParamsSchema,
    body: recordPaymentBodySchema,
    response: billDetailSchema,
    load: (context, { id }) => lockBill(context, id),
    handle: (context, { record, body }) =>
      payBill(context, { bill: record, amountCents: body.amountCents, field: 'amountCents' }, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bills/:id/settle',
    operationId: 'settleBill',
    summary: "Record one payment for the bill's remaining balance",
    permission: 'bill.write',
    idempotent: true,
    params: idParamsSchema,
    body: settleBillBodySchema,
    response: billDetailSchema,
    load: (context, { id }) => lockBill(context, id),
    handle: (context, { record, body }) => settleBill(context, record, body),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/void',
    operationId: 'voidPayment',
    summary: "Void a payment, which stays in its bill's history and leaves the totals",
    permission: 'record.void',
    idempotent: true,
    params: idParamsSchema,
    body: voidPaymentBodySchema,
    response: paymentSchema,
    load: (context, { id }) => lockBillOfPayment(context, id),
    handle: (context, { record, params, body }) =>
      voidPayment(context, record, params.id, body.reason),
  }),
];
