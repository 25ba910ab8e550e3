import { listBillingCycles, type MonthRange, type ScheduleTerms } from './billingSchedule.ts';
import type { BillKind, ContractStatus } from './enums.ts';
import { calculateCycleProfit, type ContractAmounts } from './profit.ts';

/** An ended contract is included, because its last cycles may still be unbilled. */
export const BILLABLE_CONTRACT_STATUSES: ContractStatus[] = ['active', 'ended'];

export interface PriceTerms extends ContractAmounts {
  partnerId: string | null;
}

export type BillableContract = ScheduleTerms & PriceTerms;

export interface CycleAmount {
  kind: BillKind;
  amountCents: number;
  partnerId: string | null;
  /** The terms that a partner share was calculated from. */
  shareBasis: ContractAmounts | null;
}

export interface ScheduledBill extends CycleAmount {
  periodMonth: string;
  dueDate: string;
}

/** Lists what one cycle bills. Without a partner there is no share bill. */
export function listCycleAmounts(contract: PriceTerms): CycleAmount[] {
  const { clientFeeCents, payableCents, partnerSharePct, partnerId } = contract;
  const amounts: CycleAmount[] = [
    { kind: 'receivable', amountCents: clientFeeCents, partnerId: null, shareBasis: null },
    { kind: 'payable', amountCents: payableCents, partnerId: null, shareBasis: null },
  ];
  if (partnerId) {
    const shareBasis = { clientFeeCents, payableCents, partnerSharePct };
    const amountCents = calculateCycleProfit(shareBasis).partnerShareCents;
    amounts.push({ kind: 'partner_share', amountCents, partnerId, shareBasis });
  }
  return amounts;
}

export function listScheduledBills(
  contract: BillableContract,
  range?: MonthRange,
): ScheduledBill[] {
  const amounts = listCycleAmounts(contract);
  return listBillingCycles(contract, range).flatMap(({ periodMonth, dueDate }) =>
    amounts.map((amount) => ({ periodMonth, dueDate, ...amount })),
  );
}
