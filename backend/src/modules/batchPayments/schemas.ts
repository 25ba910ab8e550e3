import { z } from 'zod';
import { MAX_BATCH_BILL_COUNT } from '../../domain/limits.ts';
import { idField, timestampSchema } from '../../http/fields.ts';
import { recordPaymentBodySchema } from '../payments/schemas.ts';

const allocationSchema = recordPaymentBodySchema
  .pick({ amountCents: true, updatedAt: true })
  .extend({ billId: idField });

export const batchPaymentBodySchema = recordPaymentBodySchema
  .pick({ paidOn: true, reference: true })
  .extend({ allocations: z.array(allocationSchema).min(1).max(MAX_BATCH_BILL_COUNT) });
export type BatchPaymentBody = z.output<typeof batchPaymentBodySchema>;

export const batchPaymentSchema = z
  .object({ paymentCount: z.int(), amountCents: z.int() })
  .meta({ id: 'BatchPayment' });
export type BatchPaymentResponse = z.input<typeof batchPaymentSchema>;

const unpaidBillSchema = z
  .object({
    id: z.string(),
    contractNumber: z.string(),
    storeName: z.string().nullable(),
    periodMonth: z.string(),
    balanceCents: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'UnpaidBill' });
export type UnpaidBill = z.input<typeof unpaidBillSchema>;

export const unpaidBillsSchema = z.object({
  counterpartyName: z.string(),
  billCount: z.int(),
  outstandingCents: z.int(),
  bills: z
    .array(unpaidBillSchema)
    .meta({ description: `The oldest ${MAX_BATCH_BILL_COUNT} of \`billCount\`, oldest first` }),
});
export type UnpaidBillsResponse = z.input<typeof unpaidBillsSchema>;
