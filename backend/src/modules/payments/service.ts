import type { UserContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { getUnpaidCents } from '../../domain/paymentRules.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { getBillDetail } from '../bills/queries.ts';
import type { BillDetailResponse } from '../bills/schemas.ts';
import { recordPayments, type Allocation } from './ledger.ts';
import { notifyPaymentRecorded } from './notifications.ts';
import type { Transfer } from './schemas.ts';

export async function payBill(
  context: UserContext,
  allocation: Allocation,
  transfer: Transfer,
): Promise<BillDetailResponse> {
  await recordPayments(context, [allocation], transfer);
  const detail = await getBillDetail(context, allocation.bill.id);
  await notifyPaymentRecorded(context, detail, allocation.amountCents);
  return detail;
}

/** Records one payment for the remaining balance of the locked `bill`. */
export async function settleBill(
  context: UserContext,
  bill: Bill,
  transfer: Transfer,
): Promise<BillDetailResponse> {
  const amountCents = getUnpaidCents(bill);
  if (amountCents === 0) {
    throw new BusinessRuleError('bill_settled', `Bill ${bill.id} is already settled`);
  }
  return payBill(context, { bill, amountCents }, transfer);
}
