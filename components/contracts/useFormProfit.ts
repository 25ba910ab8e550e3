import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { calculateContractProfit, calculateCycleProfit, type ContractProfit } from '@domain/profit';
import type { FieldProps } from '@/components/form/FieldFrame';
import { contractSchema, type ContractFormValues } from './contractSchema';

const amountsSchema = z.pick(contractSchema, {
  clientFeeCents: true,
  payableCents: true,
  partnerSharePct: true,
});
const termSchema = z.pick(contractSchema, { startDate: true, endDate: true, cycle: true });

/**
 * Returns the profit of the typed terms, or undefined until the amounts are valid. Only the calling
 * component renders on a keystroke.
 */
export function useFormProfit(
  control: FieldProps<ContractFormValues>['control'],
): (ReturnType<typeof calculateCycleProfit> & Partial<ContractProfit>) | undefined {
  const values = useWatch({ control });
  const amounts = amountsSchema.safeParse(values).data;
  const term = termSchema.safeParse(values).data;
  if (!amounts) return undefined;
  return term ? calculateContractProfit({ ...amounts, ...term }) : calculateCycleProfit(amounts);
}
