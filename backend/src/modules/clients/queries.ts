import type { FindOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { Client } from '../../db/models/Client.ts';
import {
  buildEqualityConditions,
  buildSearchCondition,
  buildWhere,
  queryRows,
} from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createNewestFirstKeyset,
  createPage,
  mapPage,
  type Page,
} from '../../http/paging.ts';
import { assertPermission, NotFoundError } from '../../http/problems.ts';
import type { ClientResponse, ListClientsQuery, VisibleClientResponse } from './schemas.ts';
import { buildClientScope } from './scope.ts';

const CLIENT_KEYSET = createNewestFirstKeyset('clients', 'createdAt');

function selectVisibleFields(user: Actor, client: ClientResponse): VisibleClientResponse {
  if (hasPermission(user.role, 'client.read')) return client;
  const { id, name, status } = client;
  return hasPermission(user.role, 'client.readStatus') ? { id, name, status } : { id, name };
}

/** A search covers only the fields that `user` may read, so that a match reveals nothing else. */
function listSearchColumns(user: Actor): string[] {
  if (!hasPermission(user.role, 'client.read')) return ['clients.name_key'];
  return ['clients.name_key', 'clients.contact_name_key', 'clients.contact_phone'];
}

/** Raw SQL because a search runs on each keystroke, and model instances cost more than the query. */
function selectClients(
  user: Actor,
  { id, status, search, cursor, limit }: ListClientsQuery & { id?: string },
): Promise<ClientResponse[]> {
  const conditions = [
    buildClientScope(user, 'clients'),
    buildSearchCondition(listSearchColumns(user), search),
    buildCursorCondition(CLIENT_KEYSET, cursor),
    ...buildEqualityConditions({ 'clients.id': id, 'clients.status': status }),
  ];
  return queryRows(
    `SELECT id, name, contact_name AS "contactName", contact_phone AS "contactPhone", address, notes,
       status, status_reason AS "statusReason", owner_id AS "ownerId",
       (SELECT display_name FROM users WHERE users.id = owner_id) AS "ownerName",
       created_at AS "createdAt", updated_at AS "updatedAt"
     FROM clients WHERE ${conditions.join(' AND ')}
     ORDER BY ${buildOrderClause(CLIENT_KEYSET)} LIMIT ${limit + 1}`,
  );
}

export async function findClient(
  context: UserContext,
  id: string,
  options: Pick<FindOptions, 'lock'> = {},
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
  const [client] = await selectClients(context.user, { id, limit: 1 });
  if (!client) throw new NotFoundError('Client', id);
  return client;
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
  const page = createPage(await selectClients(user, query), CLIENT_KEYSET, query.limit);
  return mapPage(page, (client) => selectVisibleFields(user, client));
}
