import type { UserContext } from '../../context.ts';
import { Partner } from '../../db/models/Partner.ts';
import { Store } from '../../db/models/Store.ts';
import { User } from '../../db/models/User.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { getStore } from './queries.ts';
import { assertActiveEngineer } from './rules.ts';
import type { CreateStoreBody, StoreResponse } from './schemas.ts';

async function assertValidAssignment({
  engineerId,
  partnerId,
}: Pick<CreateStoreBody, 'engineerId' | 'partnerId'>): Promise<void> {
  if (engineerId) assertActiveEngineer(await findReference(User, 'engineerId', engineerId));
  if (partnerId) await findReference(Partner, 'partnerId', partnerId);
}

export async function createStore(
  context: UserContext,
  body: CreateStoreBody,
): Promise<StoreResponse> {
  await lockOpenClient(body.clientId);
  await assertValidAssignment(body);
  const store = await createAuditedRecord(context, Store, { ...body, stageUpdatedAt: context.now });
  return getStore(context, store.id);
}
