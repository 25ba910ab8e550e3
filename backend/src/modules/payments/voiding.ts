import type { UserContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { lockBill } from '../bills/queries.ts';
import type { PaymentResponse } from '../bills/schemas.ts';
import { assertMonthOpen } from '../periods/lock.ts';
import { findPayment, getPayment } from './queries.ts';

/** A bill's lock also guards its payments. */
export async function lockBillOfPayment(context: UserContext, paymentId: string): Promise<Bill> {
  const { billId } = await findPayment(paymentId);
  return lockBill(context, billId);
}

/** Voids a payment of the locked `bill`. The payment stays on record and leaves every total. */
export async function voidPayment(
  context: UserContext,
  bill: Bill,
  paymentId: string,
  reason: string,
): Promise<PaymentResponse> {
  // Read under the lock, so that a concurrent void of this payment is visible.
  const payment = await findPayment(paymentId);
  if (payment.voided) {
    throw new BusinessRuleError('payment_voided', `Payment ${paymentId} is already voided`);
  }
  // A write-off covers exactly the unpaid balance, which this void would change.
  if (bill.writtenOffCents > 0) {
    throw new BusinessRuleError('bill_written_off', `Bill ${bill.id} is written off`);
  }
  await assertMonthOpen(getMonthOfDate(payment.paidOn));

  await payment.update({ voided: true, voidReason: reason });
  await updateAuditedRecord(
    context,
    bill,
    { paidCents: bill.paidCents - payment.amountCents },
    { action: 'payment_voided', reason },
  );
  return getPayment(context, paymentId);
}
