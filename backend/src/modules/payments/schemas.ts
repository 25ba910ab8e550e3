import { z } from 'zod';
import { MAX_AMOUNT_CENTS } from '../../domain/limits.ts';
import { dateField, noteField, optionalNameField, updatedAtField } from '../../http/fields.ts';

const paymentCentsField = z.int().min(1).max(MAX_AMOUNT_CENTS);

const transferSchema = z.object({ paidOn: dateField, reference: optionalNameField.optional() });
export type Transfer = z.output<typeof transferSchema>;

export const settleBillBodySchema = transferSchema.extend({ updatedAt: updatedAtField });

export const recordPaymentBodySchema = settleBillBodySchema.extend({
  amountCents: paymentCentsField,
});

export const voidPaymentBodySchema = z.object({ reason: noteField });
