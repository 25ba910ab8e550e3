import { z } from 'zod';
import { BILL_KINDS } from '../../domain/enums.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

const agingSchema = z
  .object({
    notDueCents: z.int(),
    days1To30Cents: z.int(),
    days31To60Cents: z.int(),
    days61To90Cents: z.int(),
    over90DaysCents: z.int(),
  })
  .meta({
    id: 'Aging',
    description: 'Outstanding amounts by the number of days past the due date',
  });
export type Aging = z.input<typeof agingSchema>;

const balanceSchema = z
  .object({
    counterpartyId: z.string().nullable().meta({ description: 'Null for the operating company' }),
    name: z.string(),
    billCount: z.int(),
    outstandingCents: z.int(),
    overdueCents: z.int(),
    aging: agingSchema,
  })
  .meta({ id: 'Balance' });
export type BalanceResponse = z.input<typeof balanceSchema>;

export const balancePageSchema = createPageSchema(balanceSchema);

export const listBalancesQuerySchema = searchQuerySchema.extend({ kind: z.enum(BILL_KINDS) });
export type ListBalancesQuery = z.output<typeof listBalancesQuerySchema>;
