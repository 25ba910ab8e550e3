import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { buildWhere } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { sumField } from '../../domain/cashFlow.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { assertCurrentVersion } from '../../http/recordVersion.ts';
import { buildBillScope } from '../bills/scope.ts';
import { recordPayments, type Allocation } from '../payments/ledger.ts';
import { notifyBatchRecorded } from './notifications.ts';
import type { BatchPaymentBody, BatchPaymentResponse } from './schemas.ts';

async function lockAllocatedBills(
  context: UserContext,
  { allocations }: BatchPaymentBody,
): Promise<Allocation[]> {
  const bills = await Bill.findAll({
    where: buildWhere([buildBillScope(context.user)], {
      id: allocations.map(({ billId }) => billId),
    }),
    // One lock order for all batches, so that two of them cannot deadlock.
    order: ['id'],
    lock: WRITE_LOCK,
  });
  const billsById = new Map(bills.map((bill) => [String(bill.id), bill]));

  return allocations.map(({ billId, amountCents, updatedAt }, index) => {
    const field = `allocations.${index}`;
    const bill = billsById.get(billId);
    if (!bill) {
      throw new BusinessRuleError('unknown_reference', `billId ${billId} does not exist`, {
        field,
        params: { billId },
      });
    }
    assertCurrentVersion(bill, updatedAt);
    return { bill, amountCents, field };
  });
}

function getCounterpartyKey({ kind, clientId, partnerId }: Bill): string {
  return `${kind} ${kind === 'receivable' ? clientId : partnerId}`;
}

function assertDistinctBillsOfOneCounterparty(allocations: Allocation[]): void {
  const billIds = new Set<string>();
  const counterpartyKeys = new Set<string>();
  for (const { bill, field } of allocations) {
    const options = { field, params: { billId: bill.id } };
    if (billIds.has(bill.id)) {
      throw new BusinessRuleError(
        'duplicate_allocation',
        `Bill ${bill.id} has two allocations`,
        options,
      );
    }
    billIds.add(bill.id);
    counterpartyKeys.add(getCounterpartyKey(bill));
    if (counterpartyKeys.size > 1) {
      throw new BusinessRuleError(
        'mixed_counterparties',
        `Bill ${bill.id} has another kind or counterparty than the first bill`,
        options,
      );
    }
  }
}

export async function recordBatchPayment(
  context: UserContext,
  body: BatchPaymentBody,
): Promise<BatchPaymentResponse> {
  const allocations = await lockAllocatedBills(context, body);
  assertDistinctBillsOfOneCounterparty(allocations);
  await recordPayments(context, allocations, body);
  await notifyBatchRecorded(context, allocations, body.paidOn);
  return { paymentCount: allocations.length, amountCents: sumField(allocations, 'amountCents') };
}
