import type { ServiceContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { addMonthsToMonth, getMonthOfDate } from '../../domain/calendar.ts';
import { listScheduledBills, type BillableContract } from '../../domain/scheduledBills.ts';
import { updateAuditedRecord } from '../audit/writer.ts';

/** A bill that finance created by hand keeps the amount that finance chose. */
function isRepriceable(bill: Bill): boolean {
  return (
    bill.generationId !== null && !bill.voided && bill.paidCents === 0 && bill.writtenOffCents === 0
  );
}

/**
 * Applies `terms` to those of the locked `bills` that were generated for a month after the current
 * one. Only past months can be closed, so this never changes a closed month.
 */
export async function repriceFutureBills(
  context: ServiceContext,
  terms: BillableContract,
  bills: Bill[],
): Promise<void> {
  const fromMonth = addMonthsToMonth(getMonthOfDate(context.today), 1);
  const repriceableBills = bills.filter(isRepriceable);
  for (const scheduledBill of listScheduledBills(terms, { fromMonth })) {
    const { kind, periodMonth, amountCents, shareBasis, dueDate } = scheduledBill;
    const bill = repriceableBills.find(
      (row) => row.kind === kind && row.periodMonth === periodMonth,
    );
    if (bill) {
      await updateAuditedRecord(
        context,
        bill,
        { amountCents, shareBasis, dueDate },
        { action: 'repriced' },
      );
    }
  }
}
