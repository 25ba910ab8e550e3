import { Op, type WhereOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Payment } from '../../db/models/Payment.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { PaymentResponse } from '../bills/schemas.ts';
import { getVisibleReason } from '../bills/scope.ts';

// A payment has the scope of its bill, which the callers of these functions check.

const RECORDER_INCLUDE = { association: 'recorder', attributes: ['displayName'] };

export function serializePayment(user: Actor, payment: Payment): PaymentResponse {
  return {
    ...payment.get(),
    recordedByName: payment.recorder.displayName,
    voidReason: getVisibleReason(user, payment.voidReason),
  };
}

export async function findPayment(id: string): Promise<Payment> {
  const payment = await Payment.findByPk(id, { include: [RECORDER_INCLUDE] });
  if (!payment) throw new NotFoundError('Payment', id);
  return payment;
}

async function listPayments(user: Actor, where: WhereOptions<Payment>): Promise<PaymentResponse[]> {
  const payments = await Payment.findAll({
    where,
    include: [RECORDER_INCLUDE],
    order: ['paidOn', 'id'],
  });
  return payments.map((payment) => serializePayment(user, payment));
}

/** Lists all payments of a bill, voided ones included. */
export function listBillPayments(
  { user }: UserContext,
  billId: string,
): Promise<PaymentResponse[]> {
  return listPayments(user, { billId });
}

/** Lists the non-voided payments of `billIds` that are dated in `month`. */
export function listMonthPayments(
  { user }: UserContext,
  billIds: string[],
  month: string,
): Promise<PaymentResponse[]> {
  return listPayments(user, {
    billId: billIds,
    voided: false,
    paidOn: { [Op.between]: [getFirstDayOfMonth(month), getLastDayOfMonth(month)] },
  });
}
