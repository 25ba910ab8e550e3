import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { Contract } from '../../db/models/Contract.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { BILLABLE_CONTRACT_STATUSES, listScheduledBills } from '../../domain/scheduledBills.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord } from '../audit/writer.ts';
import { assertMonthBillable } from './generation.ts';
import { getBillDetail } from './queries.ts';
import type { BillDetailResponse, CreateBillBody } from './schemas.ts';

function assertContractBillable(contract: Contract, { kind }: CreateBillBody): void {
  if (!BILLABLE_CONTRACT_STATUSES.includes(contract.status)) {
    throw new BusinessRuleError(
      'contract_not_billable',
      `Contract ${contract.id} has status ${contract.status}`,
      { field: 'contractId' },
    );
  }
  if (kind === 'partner_share' && !contract.partnerId) {
    throw new BusinessRuleError(
      'contract_has_no_partner',
      `kind is partner_share, but contract ${contract.id} has no partnerId`,
      { field: 'kind' },
    );
  }
}

/** A manual bill replaces a voided one, or lies in a month without a scheduled cycle. */
async function assertPeriodAvailable(
  contract: Contract,
  { kind, periodMonth }: CreateBillBody,
): Promise<void> {
  const description = `The ${kind} bill of contract ${contract.id} for periodMonth ${periodMonth}`;
  const options = { field: 'periodMonth', params: { month: periodMonth } };
  const existingBills = await Bill.findAll({
    attributes: ['voided'],
    where: { contractId: contract.id, kind, periodMonth },
  });
  if (existingBills.some(({ voided }) => !voided)) {
    throw new BusinessRuleError('duplicate_bill', `${description} already exists`, options);
  }
  const range = { fromMonth: periodMonth, toMonth: periodMonth };
  const isScheduled = listScheduledBills(contract, range).some((bill) => bill.kind === kind);
  if (isScheduled && existingBills.length === 0) {
    throw new BusinessRuleError('bill_is_scheduled', `${description} must be generated`, options);
  }
}

export async function createManualBill(
  context: UserContext,
  body: CreateBillBody,
): Promise<BillDetailResponse> {
  // The lock excludes generation, other manual bills and changes to the contract.
  const contract = await findReference(Contract, 'contractId', body.contractId, {
    lock: WRITE_LOCK,
  });
  assertContractBillable(contract, body);
  await assertMonthBillable(context, body.periodMonth, 'periodMonth');
  await assertPeriodAvailable(contract, body);

  const bill = await createAuditedRecord(context, Bill, {
    ...body,
    clientId: contract.clientId,
    partnerId: body.kind === 'partner_share' ? contract.partnerId : null,
  });
  return getBillDetail(context, bill.id);
}
