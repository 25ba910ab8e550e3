import type { FindOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Store } from '../../db/models/Store.ts';
import { buildSearchCondition, buildWhere } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { createNewestFirstKeyset, findPage, mapPage, type Page } from '../../http/paging.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { ListStoresQuery, StoreResponse } from './schemas.ts';
import { buildStoreScope } from './scope.ts';

const STORE_KEYSET = createNewestFirstKeyset('"Store"', 'createdAt');
const NAME_INCLUDES = [
  { association: 'client', attributes: ['name'] },
  { association: 'engineer', attributes: ['displayName'] },
  { association: 'partner', attributes: ['name', 'defaultSharePct'] },
];

function serializeStore(user: Actor, store: Store): StoreResponse {
  const canReadShare = hasPermission(user.role, 'contract.draft');
  return {
    ...store.get(),
    clientName: store.client.name,
    engineerName: store.engineer?.displayName ?? null,
    partnerName: store.partner?.name ?? null,
    partnerDefaultSharePct: canReadShare && store.partner ? store.partner.defaultSharePct : null,
  };
}

export async function findStore(
  context: UserContext,
  id: string,
  options: FindOptions = {},
): Promise<Store> {
  const store = await Store.findOne({
    ...options,
    where: buildWhere([buildStoreScope(context.user)], { id }),
  });
  if (!store) throw new NotFoundError('Store', id);
  return store;
}

export function lockStore(context: UserContext, id: string): Promise<Store> {
  return findStore(context, id, { lock: WRITE_LOCK });
}

export async function getStore(context: UserContext, id: string): Promise<StoreResponse> {
  return serializeStore(context.user, await findStore(context, id, { include: NAME_INCLUDES }));
}

export async function listStores(
  context: UserContext,
  query: ListStoresQuery,
): Promise<Page<StoreResponse>> {
  const { clientId, stage, archived = false, search } = query;
  const where = buildWhere(
    [
      buildStoreScope(context.user),
      buildSearchCondition(['"Store".name_key', 'client.name_key'], search),
    ],
    { clientId, stage, archived },
  );
  return mapPage(
    await findPage(Store, { where, include: NAME_INCLUDES, keyset: STORE_KEYSET }, query),
    (store) => serializeStore(context.user, store),
  );
}
