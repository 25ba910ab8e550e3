import type { UnpaidBill } from '@/services/api/balances';
import { amountField } from '@/utils/formFields';

/** The amounts that finance typed for single bills, by bill ID. */
type Adjustments = Record<string, string>;

interface AllocationResult {
  centsByBillId: Map<string, number>;
  /** What no bill takes. Negative if the adjustments alone exceed the transfer. */
  unallocatedCents: number;
}

/** Returns the typed amount for `bill`, or undefined if it is invalid. Empty text skips the bill. */
export function parseAdjustment(bill: UnpaidBill, text: string): number | undefined {
  const cents = amountField.safeParse(text.trim() || '0').data;
  return cents !== undefined && cents <= bill.balanceCents ? cents : undefined;
}

/** Gives each adjusted bill its amount, and the rest of `transferCents` to the other bills in order. */
export function allocateTransfer(
  bills: UnpaidBill[],
  transferCents: number,
  adjustments: Adjustments,
): AllocationResult {
  const centsByBillId = new Map<string, number>();
  let unallocatedCents = transferCents;

  function allocateCents(bill: UnpaidBill, cents: number): void {
    centsByBillId.set(bill.id, cents);
    unallocatedCents -= cents;
  }

  for (const bill of bills) {
    const text = adjustments[bill.id];
    if (text !== undefined) allocateCents(bill, parseAdjustment(bill, text) ?? 0);
  }
  for (const bill of bills) {
    if (!centsByBillId.has(bill.id)) {
      allocateCents(bill, Math.min(bill.balanceCents, Math.max(unallocatedCents, 0)));
    }
  }
  return { centsByBillId, unallocatedCents };
}
