import type { UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Partner } from '../../db/models/Partner.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { notifyDraftCreated } from './notifications.ts';
import { getContractDetail } from './queries.ts';
import { assertNumberUnused, lockContractStore, lockParentContract } from './references.ts';
import { assertEndAfterStart, assertValidParent, assertValidStore } from './rules.ts';
import type { ContractDetailResponse, CreateContractBody } from './schemas.ts';

export async function createDraft(
  context: UserContext,
  body: CreateContractBody,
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
