import { z } from 'zod';
import { BILL_KINDS, BILL_STATUSES } from '../../domain/enums.ts';
import { idField, monthField, optionalNameField, timestampSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/paging.ts';

const billShape = {
  id: z.string(),
  contractId: z.string(),
  contractNumber: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  storeName: z.string().nullable(),
  partnerId: z.string().nullable(),
  partnerName: z.string().nullable(),
  kind: z.enum(BILL_KINDS),
  periodMonth: z.string(),
  amountCents: z.int(),
  paidCents: z.int(),
  writtenOffCents: z.int(),
  balanceCents: z.int().meta({ description: 'What is still to be paid' }),
  dueDate: z.string(),
  status: z.enum(BILL_STATUSES),
  shareBasis: z
    .object({ clientFeeCents: z.int(), payableCents: z.int(), partnerSharePct: z.number() })
    .nullable()
    .meta({ description: 'The terms that a generated partner share was calculated from' }),
  updatedAt: timestampSchema,
};

const billSchema = z.object(billShape).meta({ id: 'Bill' });
export type BillResponse = z.input<typeof billSchema>;

const billTotalsSchema = z
  .object({ amountCents: z.int(), paidCents: z.int() })
  .meta({ id: 'BillTotals', description: 'Sums over the whole filter, voided bills excluded' });

export const billPageSchema = createPageSchema(billSchema).extend({
  totals: billTotalsSchema,
  outstandingCents: z
    .int()
    .meta({ description: 'The sum of `balanceCents` over the whole filter' }),
});
export type BillPageResponse = z.input<typeof billPageSchema>;

export const paymentSchema = z
  .object({
    id: z.string(),
    billId: z.string(),
    amountCents: z.int(),
    paidOn: z.string(),
    reference: z.string(),
    recordedBy: z.string(),
    recordedByName: z.string(),
    voided: z.boolean(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Payment' });
export type PaymentResponse = z.input<typeof paymentSchema>;

export const billDetailSchema = z
  .object({ ...billShape, payments: z.array(paymentSchema) })
  .meta({ id: 'BillDetail' });
export type BillDetailResponse = z.input<typeof billDetailSchema>;

export const billFilterSchema = z
  .object({
    kind: z.enum(BILL_KINDS),
    status: z.enum(BILL_STATUSES),
    periodMonth: monthField,
    contractId: idField,
    clientId: idField,
    partnerId: idField,
    search: optionalNameField,
  })
  .partial();
export type BillFilter = z.output<typeof billFilterSchema>;

export const listBillsQuerySchema = billFilterSchema.extend(pageQuerySchema.shape);
export type ListBillsQuery = z.output<typeof listBillsQuerySchema>;

export const generationResultSchema = z.object({ createdCount: z.int() });
