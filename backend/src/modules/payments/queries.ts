import type { Actor, UserContext } from '../../context.ts';
import { Payment } from '../../db/models/Payment.ts';
import { escapeValue, queryRow } from '../../db/sql.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { PaymentResponse } from '../bills/schemas.ts';
import { canReadReasons } from '../bills/scope.ts';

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

/** Returns a query for the `PaymentResponse` rows that match `condition`. */
function buildPaymentQuery(user: Actor, condition: string): string {
  return `SELECT id, bill_id AS "billId", amount_cents AS "amountCents", paid_on AS "paidOn",
      reference, voided, ${canReadReasons(user) ? 'void_reason' : 'NULL'} AS "voidReason",
      recorded_by AS "recordedBy",
      (SELECT display_name FROM users WHERE users.id = recorded_by) AS "recordedByName"
    FROM payments WHERE ${condition} ORDER BY paid_on, id`;
}

export function getPayment({ user }: UserContext, id: string): Promise<PaymentResponse> {
  return queryRow(buildPaymentQuery(user, `id = ${escapeValue(id)}`));
}

/** Returns an SQL expression for the JSON array of a `bills` row's payments that match `condition`. */
export function buildBillPaymentsExpression(user: Actor, condition = 'TRUE'): string {
  const query = buildPaymentQuery(user, `bill_id = bills.id AND ${condition}`);
  return `to_json(ARRAY(SELECT payment FROM (${query}) AS payment))`;
}
