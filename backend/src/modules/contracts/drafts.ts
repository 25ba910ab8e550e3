import type { UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Notification } from '../../db/models/Notification.ts';
import { Partner } from '../../db/models/Partner.ts';
import { canDeleteDraft } from '../../domain/contractActions.ts';
import { ProblemError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord, writeAuditEvents } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { assertNoChildren } from './children.ts';
import { notifyDraftCreated } from './notifications.ts';
import { getContractDetail } from './queries.ts';
import { assertNumberUnused, lockContractStore, lockParentContract } from './references.ts';
import { assertDraft, assertEndAfterStart, assertValidParent, assertValidStore } from './rules.ts';
import type { ContractDetailResponse, CreateContractBody } from './schemas.ts';

export async function createDraft(
  context: UserContext,
  body: CreateContractBody & { renewedFromId?: string },
): Promise<ContractDetailResponse> {
  assertEndAfterStart(body);
  await lockOpenClient(body.clientId);
  await assertNumberUnused(body.number);
  const store = body.storeId ? await lockContractStore(body.storeId) : undefined;
  if (store) assertValidStore(body, store);
  if (body.parentId) assertValidParent(body, await lockParentContract(body.parentId));
  if (body.partnerId) await findReference(Partner, 'partnerId', body.partnerId);

  const partnerId = body.partnerId === undefined ? store?.partnerId : body.partnerId;
  const contract = await createAuditedRecord(context, Contract, {
    ...body,
    partnerId,
    createdBy: context.user.id,
  });
  const detail = await getContractDetail(context, contract.id);
  await notifyDraftCreated(context, detail);
  return detail;
}

/** Deletes the locked draft and the notifications that open it. Its audit events remain. */
export async function deleteDraft(context: UserContext, contract: Contract): Promise<void> {
  const { id } = contract;
  if (!canDeleteDraft(context.user, contract)) {
    throw new ProblemError(
      403,
      'forbidden',
      `Only its creator or an administrator may delete contract ${id}`,
    );
  }
  assertDraft(contract);
  await assertNoChildren(id);

  await Notification.destroy({ where: { targetType: 'contract', targetId: id } });
  await contract.destroy();
  await writeAuditEvents(context, [
    { recordType: 'Contract', recordId: id, action: 'deleted', oldValues: contract.get() },
  ]);
}
