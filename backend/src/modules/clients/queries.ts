import type { FindOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Client } from '../../db/models/Client.ts';
import { buildSearchCondition, buildWhere } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { createNewestFirstKeyset, findPage, mapPage, type Page } from '../../http/paging.ts';
import { assertPermission, NotFoundError } from '../../http/problems.ts';
import type { ClientResponse, ListClientsQuery, VisibleClientResponse } from './schemas.ts';
import { buildClientScope } from './scope.ts';

const CLIENT_KEYSET = createNewestFirstKeyset('"Client"', 'createdAt');
const OWNER_INCLUDE = { association: 'owner', attributes: ['displayName'] };

function serializeClient(client: Client): ClientResponse {
  return { ...client.get(), ownerName: client.owner.displayName };
}

function selectVisibleFields(user: Actor, client: ClientResponse): VisibleClientResponse {
  if (hasPermission(user.role, 'client.read')) return client;
  const { id, name, status } = client;
  return hasPermission(user.role, 'client.readStatus') ? { id, name, status } : { id, name };
}

/** A search covers only the fields that `user` may read, so that a match reveals nothing else. */
function listSearchColumns(user: Actor): string[] {
  if (!hasPermission(user.role, 'client.read')) return ['"Client".name_key'];
  return ['"Client".name_key', '"Client".contact_name_key', '"Client".contact_phone'];
}

export async function findClient(
  context: UserContext,
  id: string,
  options: FindOptions = {},
): Promise<Client> {
  const client = await Client.findOne({
    ...options,
    where: buildWhere([buildClientScope(context.user)], { id }),
  });
  if (!client) throw new NotFoundError('Client', id);
  return client;
}

export function lockClient(context: UserContext, id: string): Promise<Client> {
  return findClient(context, id, { lock: WRITE_LOCK });
}

export async function getClient(context: UserContext, id: string): Promise<ClientResponse> {
  return serializeClient(await findClient(context, id, { include: [OWNER_INCLUDE] }));
}

export async function getVisibleClient(
  context: UserContext,
  id: string,
): Promise<VisibleClientResponse> {
  return selectVisibleFields(context.user, await getClient(context, id));
}

export async function listClients(
  { user }: UserContext,
  query: ListClientsQuery,
): Promise<Page<VisibleClientResponse>> {
  if (query.status) assertPermission(user, 'client.readStatus');
  const where = buildWhere(
    [buildClientScope(user), buildSearchCondition(listSearchColumns(user), query.search)],
    { status: query.status },
  );
  const page = await findPage(
    Client,
    { where, include: [OWNER_INCLUDE], keyset: CLIENT_KEYSET },
    query,
  );
  return mapPage(page, (client) => selectVisibleFields(user, serializeClient(client)));
}
