import type { UserContext } from '../../context.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { voidBills } from '../bills/voiding.ts';
import { lockContractBills } from './billing.ts';
import { assertChildrenVoided } from './children.ts';
import { getContractDetail } from './queries.ts';
import { assertNotVoided } from './rules.ts';
import type { ContractDetailResponse } from './schemas.ts';

/** Voids the locked `contract` with all of its bills. A bill that cannot be voided blocks it. */
export async function voidContract(
  context: UserContext,
  contract: Contract,
  reason: string,
): Promise<ContractDetailResponse> {
  assertNotVoided(contract);
  await assertChildrenVoided(contract.id);

  const bills = (await lockContractBills(contract)).filter(({ voided }) => !voided);
  await voidBills(context, bills, reason);
  await updateAuditedRecord(context, contract, { status: 'voided' }, { action: 'voided', reason });
  return getContractDetail(context, contract.id);
}
