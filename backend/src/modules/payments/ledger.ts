import type { UserContext } from '../../context.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { Payment } from '../../db/models/Payment.ts';
import { queryRows } from '../../db/sql.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { findPaymentRefusal, getUnpaidCents } from '../../domain/paymentRules.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { NEXT_VERSION_SQL } from '../../http/recordVersion.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { assertMonthOpen } from '../periods/lock.ts';
import type { Transfer } from './schemas.ts';

export interface Allocation {
  /** Locked by the caller. */
  bill: Bill;
  amountCents: number;
  /** The request field that a refusal of this allocation names. */
  field?: string;
}

function assertPayable({ bill, amountCents, field }: Allocation): void {
  const refusal = findPaymentRefusal(bill, amountCents);
  if (!refusal) return;
  const balanceCents = getUnpaidCents(bill);
  const cause = {
    bill_voided: 'the bill is voided',
    bill_written_off: 'the bill is written off',
    overpayment: `amountCents ${amountCents} exceeds balanceCents ${balanceCents}`,
  }[refusal];
  throw new BusinessRuleError(refusal, `Cannot pay bill ${bill.id}: ${cause}`, {
    field,
    params: { billId: bill.id, balanceCents },
  });
}

/** Records one payment per allocation. Each bill may appear in `allocations` only once. */
export async function recordPayments(
  context: UserContext,
  allocations: Allocation[],
  { paidOn, reference = '' }: Transfer,
): Promise<void> {
  const { now, today, user } = context;
  allocations.forEach(assertPayable);
  if (paidOn > today) {
    throw new BusinessRuleError('date_in_future', `paidOn ${paidOn} is after today, ${today}`, {
      field: 'paidOn',
    });
  }
  await assertMonthOpen(getMonthOfDate(paidOn), 'paidOn');

  await insertRows(
    Payment,
    allocations.map(({ bill, amountCents }) => ({
      billId: bill.id,
      kind: bill.kind,
      clientId: bill.clientId,
      partnerId: bill.partnerId,
      amountCents,
      paidOn,
      reference,
      recordedBy: user.id,
      createdAt: now,
    })),
  );
  await queryRows(
    `UPDATE bills SET paid_cents = paid_cents + allocation.cents, updated_at = ${NEXT_VERSION_SQL}
     FROM unnest($billIds::uuid[], $amounts::bigint[]) AS allocation (bill_id, cents)
     WHERE bills.id = allocation.bill_id`,
    {
      billIds: allocations.map(({ bill }) => bill.id),
      amounts: allocations.map(({ amountCents }) => amountCents),
      now,
    },
  );
  await writeAuditEvents(
    context,
    allocations.map(({ bill, amountCents }) => ({
      recordType: 'Bill',
      recordId: bill.id,
      action: 'payment_recorded',
      oldValues: { paidCents: bill.paidCents },
      newValues: { paidCents: bill.paidCents + amountCents, paidOn, reference },
    })),
  );
}
