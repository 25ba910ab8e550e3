export interface PayableBill {
  amountCents: number;
  paidCents: number;
  writtenOffCents: number;
  voided: boolean;
}

export type PaymentRefusal = 'bill_voided' | 'bill_written_off' | 'overpayment';

export function getUnpaidCents(bill: Pick<PayableBill, 'amountCents' | 'paidCents'>): number {
  return bill.amountCents - bill.paidCents;
}

/** Returns why `bill` cannot take a payment of `amountCents`, or undefined if it can. */
export function findPaymentRefusal(
  bill: PayableBill,
  amountCents: number,
): PaymentRefusal | undefined {
  if (bill.voided) return 'bill_voided';
  if (bill.writtenOffCents > 0) return 'bill_written_off';
  return amountCents > getUnpaidCents(bill) ? 'overpayment' : undefined;
}
