import { z } from 'zod';
import { REVIEW_STATUSES } from '../../domain/statements.ts';
import { noteField } from '../../http/fields.ts';
import { unbilledMonthsSchema } from '../bills/schemas.ts';

export const periodsSchema = z.object({ closedThroughMonth: z.string().nullable() });

export const reopenBodySchema = z.object({ reason: noteField });

const unconfirmedStatementSchema = z
  .object({
    partnerId: z.string(),
    partnerName: z.string(),
    month: z.string(),
    reviewStatus: z.enum(REVIEW_STATUSES).optional(),
  })
  .meta({ id: 'UnconfirmedStatement' });
export type UnconfirmedStatement = z.input<typeof unconfirmedStatementSchema>;

export const checklistSchema = z
  .object({
    unbilledMonths: unbilledMonthsSchema.shape.months,
    unconfirmedStatements: z.array(unconfirmedStatementSchema),
  })
  .meta({ id: 'CloseChecklist' });
export type ChecklistResponse = z.input<typeof checklistSchema>;
