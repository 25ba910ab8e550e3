import type { UserContext } from '../../context.ts';
import type { Contract } from '../../db/models/Contract.ts';
import { updateAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { assertStoreNotArchived } from '../stores/rules.ts';
import { getContractDetail } from './queries.ts';
import { lockContractStore } from './references.ts';
import { assertDraft } from './rules.ts';
import type { ContractDetailResponse } from './schemas.ts';

/** Moves the client of an activated contract from prospect to signed. Throws if it is terminated. */
export async function signClient(context: UserContext, clientId: string): Promise<void> {
  const client = await lockOpenClient(clientId);
  if (client.status !== 'prospect') return;
  await updateAuditedRecord(
    context,
    client,
    { status: 'signed', statusReason: null },
    { action: 'status_changed' },
  );
}

/** Makes the locked `contract` active, unless its client is terminated or its store archived. */
export async function setContractActive(context: UserContext, contract: Contract): Promise<void> {
  await signClient(context, contract.clientId);
  if (contract.storeId) assertStoreNotArchived(await lockContractStore(contract.storeId));
  await updateAuditedRecord(context, contract, { status: 'active' }, { action: 'status_changed' });
}

export async function activateContract(
  context: UserContext,
  contract: Contract,
): Promise<ContractDetailResponse> {
  assertDraft(contract);
  await setContractActive(context, contract);
  return getContractDetail(context, contract.id);
}
