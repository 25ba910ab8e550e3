import type { UserContext } from '../../context.ts';
import type { Bill } from '../../db/models/Bill.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { listBillingCycles } from '../../domain/billingSchedule.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { voidBills } from '../bills/voiding.ts';
import { getClosedThroughMonth } from '../periods/lock.ts';
import { lockContractBills } from './billing.ts';
import { assertChildrenInsideTerm } from './children.ts';
import { notifyBillsKept } from './notifications.ts';
import { getContractDetail } from './queries.ts';
import { assertEndAfterStart } from './rules.ts';
import type { ContractDetailResponse, EndContractBody } from './schemas.ts';

function assertCanEnd(contract: Contract, endDate: string, today: string): void {
  const { id, status, startDate } = contract;
  if (status !== 'active') {
    throw new BusinessRuleError('contract_not_active', `Contract ${id} has the status ${status}`);
  }
  if (startDate >= today) {
    throw new BusinessRuleError(
      'contract_not_started',
      `startDate ${startDate} of contract ${id} is not before today, ${today}`,
      {
        params: { startDate },
      },
    );
  }
  if (endDate > today) {
    throw new BusinessRuleError('date_in_future', `endDate ${endDate} is after today, ${today}`, {
      field: 'endDate',
    });
  }
  if (endDate > contract.endDate) {
    throw new BusinessRuleError(
      'end_after_term',
      `endDate ${endDate} is after the contract's end date, ${contract.endDate}`,
      {
        field: 'endDate',
        params: { endDate: contract.endDate },
      },
    );
  }
  assertEndAfterStart({ startDate, endDate });
}

/**
 * Voids the bills of the cycles that start on or after `endDate`, and returns those that it must
 * keep: a bill with a payment or a write-off, or in a closed month.
 */
async function voidDroppedBills(
  context: UserContext,
  contract: Contract,
  { endDate, reason }: EndContractBody,
): Promise<Bill[]> {
  const closedThroughMonth = await getClosedThroughMonth();
  const droppedMonths = listBillingCycles(contract)
    .filter(({ startDate }) => startDate >= endDate)
    .map(({ periodMonth }) => periodMonth);
  const droppedBills = (await lockContractBills(contract)).filter(
    (bill) => !bill.voided && droppedMonths.includes(bill.periodMonth),
  );
  const keptBills = droppedBills.filter(
    (bill) =>
      bill.paidCents > 0 ||
      bill.writtenOffCents > 0 ||
      (closedThroughMonth !== null && bill.periodMonth <= closedThroughMonth),
  );
  const voidableBills = droppedBills.filter((bill) => !keptBills.includes(bill));
  await voidBills(context, voidableBills, reason);
  return keptBills;
}

export async function endContract(
  context: UserContext,
  contract: Contract,
  body: EndContractBody,
): Promise<ContractDetailResponse> {
  const { endDate, reason } = body;
  assertCanEnd(contract, endDate, context.today);
  await assertChildrenInsideTerm(contract.id, { startDate: contract.startDate, endDate });

  const keptBills = await voidDroppedBills(context, contract, body);
  const keptBillIds = [...contract.keptBillIds, ...keptBills.map(({ id }) => id)];
  await updateAuditedRecord(
    context,
    contract,
    { status: 'ended', endDate, keptBillIds },
    { action: 'status_changed', reason },
  );
  const detail = await getContractDetail(context, contract.id);
  if (keptBills.length > 0) await notifyBillsKept(context, detail);
  return detail;
}
