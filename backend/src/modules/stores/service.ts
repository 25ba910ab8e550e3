import type { UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Partner } from '../../db/models/Partner.ts';
import { Store } from '../../db/models/Store.ts';
import { User } from '../../db/models/User.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord, getChangedValues, updateAuditedRecord } from '../audit/writer.ts';
import { lockOpenClient } from '../clients/service.ts';
import { notifyStoreAssigned } from './notifications.ts';
import { getStore } from './queries.ts';
import { assertActiveEngineer, assertValidStoreChanges } from './rules.ts';
import type { CreateStoreBody, StoreResponse, UpdateStoreBody } from './schemas.ts';

async function assertValidAssignment({
  engineerId,
  partnerId,
}: Pick<CreateStoreBody, 'engineerId' | 'partnerId'>): Promise<void> {
  if (engineerId) assertActiveEngineer(await findReference(User, 'engineerId', engineerId));
  if (partnerId) await findReference(Partner, 'partnerId', partnerId);
}

async function assertNoActiveContract(store: Store): Promise<void> {
  const count = await Contract.count({ where: { storeId: store.id, status: 'active' } });
  if (count > 0) {
    throw new BusinessRuleError(
      'store_has_active_contracts',
      `Store ${store.id} has ${count} active contracts`,
    );
  }
}

export async function createStore(
  context: UserContext,
  body: CreateStoreBody,
): Promise<StoreResponse> {
  await lockOpenClient(body.clientId);
  await assertValidAssignment(body);
  const store = await createAuditedRecord(context, Store, { ...body, stageUpdatedAt: context.now });
  const createdStore = await getStore(context, store.id);
  await notifyStoreAssigned(context, createdStore);
  return createdStore;
}

export async function updateStore(
  context: UserContext,
  store: Store,
  body: UpdateStoreBody,
): Promise<StoreResponse> {
  const changes = getChangedValues(store, body);
  assertValidStoreChanges(store, changes);
  await assertValidAssignment(changes);
  if (changes.archived) await assertNoActiveContract(store);

  await updateAuditedRecord(context, store, changes);
  const updatedStore = await getStore(context, store.id);
  if (changes.engineerId) await notifyStoreAssigned(context, updatedStore);
  return updatedStore;
}
