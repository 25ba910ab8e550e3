import { z } from 'zod';
import { CASH_FLOWS } from '../../domain/cashFlow.ts';
import { BILL_KINDS, BILL_STATUSES } from '../../domain/enums.ts';
import {
  centsField,
  dateField,
  idField,
  monthField,
  optionalNameField,
  timestampSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/paging.ts';
import { cashFiguresShape } from '../reports/schemas.ts';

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
    voidReason: z.string().nullable().meta({ description: 'Always null for a partner' }),
  })
  .meta({ id: 'Payment' });
export type PaymentResponse = z.input<typeof paymentSchema>;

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
  writtenOffOn: z.string().nullable(),
  balanceCents: z.int().meta({ description: 'What is still to be paid' }),
  dueDate: z.string(),
  status: z.enum(BILL_STATUSES),
  shareBasis: z
    .object({ clientFeeCents: z.int(), payableCents: z.int(), partnerSharePct: z.number() })
    .nullable()
    .meta({ description: 'The terms that a generated partner share was calculated from' }),
  receivableStatus: z.enum(BILL_STATUSES).nullish().meta({
    description:
      "On a partner share, the status of the same cycle's non-voided receivable. Sent to finance and administrators only",
  }),
  monthPayments: z
    .array(paymentSchema)
    .optional()
    .meta({ description: 'The non-voided payments dated in `paidMonth`, with that filter' }),
  monthPaidCents: z.int().optional().meta({ description: 'The sum of `monthPayments`' }),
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
  paidMonthFigures: z
    .object(cashFiguresShape)
    .optional()
    .meta({ description: 'The sums of `monthPaidCents` over the whole filter, as in the report' }),
});
export type BillPageResponse = z.input<typeof billPageSchema>;

export const billDetailSchema = z
  .object({ ...billShape, payments: z.array(paymentSchema) })
  .meta({ id: 'BillDetail' });
export type BillDetailResponse = z.input<typeof billDetailSchema>;

export const billFilterSchema = z
  .object({
    kind: z.enum(BILL_KINDS),
    cashFlow: z
      .enum(CASH_FLOWS)
      .meta({ description: '`income` is receivables; `expense` is payables and partner shares' }),
    status: z.enum(BILL_STATUSES),
    periodMonth: monthField,
    paidMonth: monthField,
    dueDateFrom: dateField,
    dueDateTo: dateField,
    contractId: idField,
    clientId: idField,
    partnerId: idField,
    search: optionalNameField,
  })
  .partial();
export type BillFilter = z.output<typeof billFilterSchema>;

export const listBillsQuerySchema = billFilterSchema.extend(pageQuerySchema.shape);
export type ListBillsQuery = z.output<typeof listBillsQuerySchema>;

export const createBillBodySchema = z.object({
  contractId: idField,
  kind: z.enum(BILL_KINDS),
  periodMonth: monthField,
  amountCents: centsField,
  dueDate: dateField,
});
export type CreateBillBody = z.output<typeof createBillBodySchema>;

export const generationResultSchema = z.object({ createdCount: z.int() });

export const generationPreviewSchema = z
  .object({
    billCount: z.int(),
    kinds: z.array(
      z.object({ kind: z.enum(BILL_KINDS), billCount: z.int(), amountCents: z.int() }),
    ),
  })
  .meta({ id: 'GenerationPreview' });
export type GenerationPreview = z.input<typeof generationPreviewSchema>;

const unbilledMonthSchema = z
  .object({ month: z.string(), cycleCount: z.int() })
  .meta({ id: 'UnbilledMonth' });
export type UnbilledMonth = z.input<typeof unbilledMonthSchema>;

export const unbilledMonthsSchema = z.object({ months: z.array(unbilledMonthSchema) });
