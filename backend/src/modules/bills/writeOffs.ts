import type { ServiceContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { getUnpaidCents } from '../../domain/paymentRules.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { assertMonthOpen } from '../periods/lock.ts';

function assertHasBalance(bill: Bill): void {
  if (bill.voided) throw new BusinessRuleError('bill_voided', `Bill ${bill.id} is voided`);
  if (bill.writtenOffCents > 0) {
    throw new BusinessRuleError('bill_written_off', `Bill ${bill.id} is already written off`);
  }
  if (getUnpaidCents(bill) === 0) {
    throw new BusinessRuleError('bill_settled', `Bill ${bill.id} has no balance to write off`);
  }
}

/** Writes off the whole balance of the locked `bill`, dated today. */
export async function writeOffBill(
  context: ServiceContext,
  bill: Bill,
  reason: string,
): Promise<void> {
  assertHasBalance(bill);
  await assertMonthOpen(getMonthOfDate(context.today));
  await updateAuditedRecord(
    context,
    bill,
    { writtenOffCents: getUnpaidCents(bill), writtenOffOn: context.today },
    { action: 'written_off', reason },
  );
}

/** Restores the balance of the locked `bill`, unless the month of its write-off is closed. */
export async function undoWriteOff(context: ServiceContext, bill: Bill): Promise<void> {
  if (!bill.writtenOffOn) {
    throw new BusinessRuleError('bill_not_written_off', `Bill ${bill.id} has no write-off`);
  }
  await assertMonthOpen(getMonthOfDate(bill.writtenOffOn));
  await updateAuditedRecord(
    context,
    bill,
    { writtenOffCents: 0, writtenOffOn: null },
    { action: 'write_off_undone' },
  );
}
