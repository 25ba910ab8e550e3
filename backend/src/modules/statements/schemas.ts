import { z } from 'zod';
import { BILL_KINDS } from '../../domain/enums.ts';
import { MAX_STATEMENT_PAGE_SIZE } from '../../domain/limits.ts';
import {
  REVIEW_DECISIONS,
  REVIEW_STATUSES,
  STATEMENT_LINE_TYPES,
} from '../../domain/statements.ts';
import { monthField, optionalNoteField, timestampSchema } from '../../http/fields.ts';
import { counterpartyQuerySchema } from '../balances/counterparty.ts';

const statementLineSchema = z
  .object({
    id: z
      .string()
      .meta({ description: "The payment's ID on a payment line, otherwise the bill's" }),
    type: z.enum(STATEMENT_LINE_TYPES),
    date: z.string().meta({ description: 'A bill is dated the first day of its period' }),
    amountCents: z.int(),
    reference: z.string(),
    billId: z.string(),
    periodMonth: z.string(),
    contractNumber: z.string(),
    storeName: z.string().nullable(),
  })
  .meta({ id: 'StatementLine' });
export type StatementLine = z.input<typeof statementLineSchema>;

export const reviewSchema = z.object({
  month: z.string(),
  decision: z.enum(REVIEW_DECISIONS),
  closingBalanceCents: z.int().meta({ description: 'The balance that the partner reviewed' }),
  status: z.enum(REVIEW_STATUSES),
  comment: z.string(),
  reviewedByName: z.string(),
  at: timestampSchema,
});
export type ReviewResponse = z.input<typeof reviewSchema>;

export const statementSchema = z
  .object({
    kind: z.enum(BILL_KINDS),
    month: z.string(),
    counterpartyName: z.string(),
    openingBalanceCents: z.int(),
    billedCents: z.int(),
    paidCents: z.int(),
    writtenOffCents: z.int(),
    closingBalanceCents: z.int(),
    lines: z.array(statementLineSchema),
    nextCursor: z
      .string()
      .nullable()
      .meta({ description: 'Continues `lines`. The figures always cover all lines.' }),
    review: reviewSchema.nullable().meta({ description: "The partner's latest review, if any" }),
  })
  .meta({ id: 'Statement' });
export type StatementResponse = z.input<typeof statementSchema>;

export const statementQuerySchema = counterpartyQuerySchema.extend({ month: monthField });
export type StatementQuery = z.output<typeof statementQuerySchema>;

export const pagedStatementQuerySchema = statementQuerySchema.extend({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_STATEMENT_PAGE_SIZE)
    .default(MAX_STATEMENT_PAGE_SIZE),
  cursor: z.string().optional(),
});

export const reviewBodySchema = z.object({
  month: monthField,
  decision: z.enum(REVIEW_DECISIONS),
  closingBalanceCents: z.int(),
  comment: optionalNoteField.optional().meta({ description: 'Required to dispute' }),
});
export type ReviewBody = z.output<typeof reviewBodySchema>;
