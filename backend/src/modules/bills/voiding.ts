import type { ServiceContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import { queryRows } from '../../db/sql.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { NEXT_VERSION_SQL } from '../../http/recordVersion.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { assertMonthOpen } from '../periods/lock.ts';

function assertVoidable(bill: Bill): void {
  const options = { params: { billId: bill.id, month: bill.periodMonth } };
  if (bill.voided) {
    throw new BusinessRuleError('bill_voided', `Bill ${bill.id} is already voided`, options);
  }
  if (bill.paidCents > 0) {
    throw new BusinessRuleError(
      'bill_has_payments',
      `Bill ${bill.id} has a non-voided payment`,
      options,
    );
  }
  if (bill.writtenOffCents > 0) {
    throw new BusinessRuleError('bill_has_write_off', `Bill ${bill.id} has a write-off`, options);
  }
}

/** Voids all of the locked `bills`, or none if one is paid, written off or in a closed month. */
export async function voidBills(
  context: ServiceContext,
  bills: Bill[],
  reason: string,
): Promise<void> {
  const [earliestMonth] = bills.map(({ periodMonth }) => periodMonth).sort();
  if (!earliestMonth) return;
  bills.forEach(assertVoidable);
  await assertMonthOpen(earliestMonth);

  await queryRows(
    `UPDATE bills SET voided = true, updated_at = ${NEXT_VERSION_SQL} WHERE id = ANY ($billIds::uuid[])`,
    {
      billIds: bills.map(({ id }) => id),
      now: context.now,
    },
  );
  await writeAuditEvents(
    context,
    bills.map(({ id }) => ({
      recordType: 'Bill',
      recordId: id,
      action: 'voided',
      oldValues: { voided: false },
      newValues: { voided: true },
      reason,
    })),
  );
}
