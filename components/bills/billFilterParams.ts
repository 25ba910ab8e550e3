import * as z from 'zod/mini';
import { CASH_FLOWS } from '@domain/cashFlow';
import { BILL_KINDS, BILL_STATUSES } from '@domain/enums';
import type { BillFilter } from '@/services/api/bills';
import { dateField, monthField } from '@/utils/formFields';

function createOptionalParam<Output>(
  schema: z.ZodMiniType<Output>,
): z.ZodMiniType<Output | undefined> {
  return z.catch(z.optional(schema), undefined);
}

const filterSchema = z.object({
  kind: createOptionalParam(z.enum(BILL_KINDS)),
  cashFlow: createOptionalParam(z.enum(CASH_FLOWS)),
  status: createOptionalParam(z.enum(BILL_STATUSES)),
  periodMonth: createOptionalParam(z.pipe(z.string(), monthField)),
  paidMonth: createOptionalParam(z.pipe(z.string(), monthField)),
  dueDateFrom: createOptionalParam(z.pipe(z.string(), dateField)),
  dueDateTo: createOptionalParam(z.pipe(z.string(), dateField)),
  contractId: createOptionalParam(z.string()),
  clientId: createOptionalParam(z.string()),
  partnerId: createOptionalParam(z.string()),
  search: createOptionalParam(z.string()),
});

/** Returns the bill filter in a route's `params`. A link can hold anything, so invalid ones are dropped. */
export function parseBillFilter(params: object): BillFilter {
  return filterSchema.parse(params);
}
