import { v7 as createUuid } from 'uuid';
import type { UserContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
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

/** Inserts the payments and adds each to its bill's `paid_cents`, in one statement. */
async function insertPayments(
  { now, user }: UserContext,
  allocations: Allocation[],
  transfer: Required<Transfer>,
): Promise<void> {
  await queryRows(
    `WITH new_payments AS (
       INSERT INTO payments (paid_on, reference, recorded_by, created_at,
         id, bill_id, kind, client_id, partner_id, amount_cents)
       SELECT $paidOn, $reference, $userId, $now, *
       FROM unnest($ids::uuid[], $billIds::uuid[], $kinds::text[], $clientIds::uuid[],
         $partnerIds::uuid[], $amounts::bigint[])
       RETURNING bill_id, amount_cents
     )
     UPDATE bills
     SET paid_cents = paid_cents + new_payments.amount_cents, updated_at = ${NEXT_VERSION_SQL}
     FROM new_payments WHERE bills.id = new_payments.bill_id`,
    {
      ...transfer,
      userId: user.id,
      now,
      ids: allocations.map(() => createUuid()),
      billIds: allocations.map(({ bill }) => bill.id),
      kinds: allocations.map(({ bill }) => bill.kind),
      clientIds: allocations.map(({ bill }) => bill.clientId),
      partnerIds: allocations.map(({ bill }) => bill.partnerId),
      amounts: allocations.map(({ amountCents }) => amountCents),
    },
  );
}

/** Records one payment per allocation. Each bill may appear in `allocations` only once. */
export async function recordPayments(
  context: UserContext,
  allocations: Allocation[],
  { paidOn, reference = '' }: Transfer,
): Promise<void> {
  const { today } = context;
  allocations.forEach(assertPayable);
  if (paidOn > today) {
    throw new BusinessRuleError('date_in_future', `paidOn ${paidOn} is after today, ${today}`, {
      field: 'paidOn',
    });
  }
  await assertMonthOpen(getMonthOfDate(paidOn), 'paidOn');

  await insertPayments(context, allocations, { paidOn, reference });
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
