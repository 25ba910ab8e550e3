import type { Actor, UserContext } from '../../context.ts';
import { Payment } from '../../db/models/Payment.ts';
import { buildInCondition, escapeValue, queryRows } from '../../db/sql.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { PaymentResponse } from '../bills/schemas.ts';
import { getVisibleReason } from '../bills/scope.ts';

// A payment has the scope of its bill, which the callers of these functions check.

/** Returns the SQL condition for the non-voided `payments` that are dated in `month`. */
export function buildMonthPaymentCondition(month: string): string {
  return `NOT payments.voided AND payments.paid_on
    BETWEEN ${escapeValue(getFirstDayOfMonth(month))} AND ${escapeValue(getLastDayOfMonth(month))}`;
}

export async function findPayment(id: string): Promise<Payment> {
  const payment = await Payment.findByPk(id);
  if (!payment) throw new NotFoundError('Payment', id);
  return payment;
}

async function selectPayments(user: Actor, condition: string): Promise<PaymentResponse[]> {
  const payments = await queryRows<PaymentResponse>(
    `SELECT id, bill_id AS "billId", amount_cents AS "amountCents", paid_on AS "paidOn", reference,
       voided, void_reason AS "voidReason", recorded_by AS "recordedBy",
       (SELECT display_name FROM users WHERE users.id = recorded_by) AS "recordedByName"
     FROM payments WHERE ${condition} ORDER BY paid_on, id`,
  );
  return payments.map((payment) => ({
    ...payment,
    voidReason: getVisibleReason(user, payment.voidReason),
  }));
}

export async function getPayment({ user }: UserContext, id: string): Promise<PaymentResponse> {
  const [payment] = await selectPayments(user, `id = ${escapeValue(id)}`);
  if (!payment) throw new NotFoundError('Payment', id);
  return payment;
}

/** Lists all payments of a bill, voided ones included. */
export function listBillPayments(
  { user }: UserContext,
  billId: string,
): Promise<PaymentResponse[]> {
  return selectPayments(user, `bill_id = ${escapeValue(billId)}`);
}

/** Lists the non-voided payments of `billIds` that are dated in `month`. */
export function listMonthPayments(
  { user }: UserContext,
  billIds: string[],
  month: string,
): Promise<PaymentResponse[]> {
  return selectPayments(
    user,
    `${buildInCondition('bill_id', billIds)} AND ${buildMonthPaymentCondition(month)}`,
  );
}
