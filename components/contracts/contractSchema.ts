import * as z from 'zod/mini';
import { CYCLES } from '@domain/enums';
import { formatDecimal } from '@domain/moneyFormat';
import type { Contract, ContractDetail } from '@/services/api/contracts';
import {
  amountField,
  contractNumberField,
  dateField,
  optionalPickedIdField,
  paymentTermDaysField,
  pickedIdField,
  sharePctField,
  toPickedRecord,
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
export type LockedFields = ContractDetail['lockedFields'];

export function toContractFormValues(contract: Contract): ContractFormValues {
  return {
    clientId: toPickedRecord(contract.clientId, contract.clientName),
    storeId: toPickedRecord(contract.storeId, contract.storeName),
    parentId: toPickedRecord(contract.parentId, contract.parentNumber),
    partnerId: toPickedRecord(contract.partnerId, contract.partnerName),
    number: contract.number,
    startDate: contract.startDate,
    endDate: contract.endDate,
    cycle: contract.cycle,
    paymentTermDays: String(contract.paymentTermDays),
    clientFeeCents: formatDecimal(contract.clientFeeCents),
    payableCents: formatDecimal(contract.payableCents),
    partnerSharePct: String(contract.partnerSharePct),
  };
}
