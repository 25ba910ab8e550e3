import * as z from 'zod/mini';
import { CYCLES } from '@domain/enums';
import {
  amountField,
  contractNumberField,
  dateField,
  optionalPickedIdField,
  paymentTermDaysField,
  pickedIdField,
  sharePctField,
} from '@/utils/formFields';

export const contractSchema = z.object({
  clientId: pickedIdField,
  storeId: optionalPickedIdField,
  parentId: optionalPickedIdField,
  partnerId: optionalPickedIdField,
  number: contractNumberField,
  startDate: dateField,
  endDate: dateField,
  cycle: z.enum(CYCLES),
  paymentTermDays: paymentTermDaysField,
  clientFeeCents: amountField,
  payableCents: amountField,
  partnerSharePct: sharePctField,
});

export type ContractFormValues = z.input<typeof contractSchema>;
export type ContractTerms = z.output<typeof contractSchema>;
