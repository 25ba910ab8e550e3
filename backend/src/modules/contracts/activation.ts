import type { UserContext } from '../../context.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { assertStoreNotArchived } from '../stores/rules.ts';
import { getContractDetail } from './queries.ts';
import { lockContractStore } from './references.ts';
import type { ContractDetailResponse } from './schemas.ts';

export async function activateContract(
  context: UserContext,
  contract: Contract,
): Promise<ContractDetailResponse> {
  if (contract.status !== 'draft') {
    throw new BusinessRuleError(
      'contract_not_draft',
      `Contract ${contract.id} has the status ${contract.status}`,
    );
  }
  const client = await lockOpenClient(contract.clientId);
  if (contract.storeId) assertStoreNotArchived(await lockContractStore(contract.storeId));

  await updateAuditedRecord(context, contract, { status: 'active' }, { action: 'status_changed' });
  if (client.status === 'prospect') {
    await updateAuditedRecord(
      context,
      client,
      { status: 'signed', statusReason: null },
      { action: 'status_changed' },
    );
  }
  return getContractDetail(context, contract.id);
}
