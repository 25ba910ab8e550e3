import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { lockBill } from '../bills/queries.ts';
import { billDetailSchema } from '../bills/schemas.ts';
import { recordPaymentBodySchema, settleBillBodySchema } from './schemas.ts';
import { payBill, settleBill } from './service.ts';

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
];
