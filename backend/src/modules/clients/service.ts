import type { UserContext } from '../../context.ts';
import { Client } from '../../db/models/Client.ts';
import { Contract } from '../../db/models/Contract.ts';
import { User } from '../../db/models/User.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import {
  getClientTransitionPermission,
  isLegalClientTransition,
} from '../../domain/clientStatus.ts';
import { assertPermission, BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord, updateAuditedRecord } from '../audit/writer.ts';
import { getClient } from './queries.ts';
import { assertClientNotTerminated, assertValidOwner } from './rules.ts';
import type {
  ChangeClientStatusBody,
  ClientResponse,
  CreateClientBody,
  UpdateClientBody,
} from './schemas.ts';

async function assertCanTerminate(client: Client, reason: string | null): Promise<void> {
  if (!reason) {
    throw new BusinessRuleError('required', 'reason is required to terminate a client', {
      field: 'reason',
    });
  }
  const count = await Contract.count({ where: { clientId: client.id, status: 'active' } });
  if (count > 0) {
    throw new BusinessRuleError(
      'client_has_active_contracts',
      `Client ${client.id} has ${count} active contracts`,
      {
        params: { count },
      },
    );
  }
}

/**
 * Returns the client that a new store, draft or activation refers to, unless it is terminated.
 * The row lock keeps a concurrent request from terminating it.
 */
export async function lockOpenClient(clientId: string): Promise<Client> {
  const client = await findReference(Client, 'clientId', clientId, { lock: WRITE_LOCK });
  assertClientNotTerminated(client);
  return client;
}

export async function createClient(
  context: UserContext,
  body: CreateClientBody,
): Promise<ClientResponse> {
  if (body.ownerId) assertValidOwner(await findReference(User, 'ownerId', body.ownerId));
  const client = await createAuditedRecord(context, Client, {
    ...body,
    ownerId: body.ownerId ?? context.user.id,
  });
  return getClient(context, client.id);
}

export async function updateClient(
  context: UserContext,
  client: Client,
  body: UpdateClientBody,
): Promise<ClientResponse> {
  if (body.ownerId && body.ownerId !== client.ownerId) {
    assertValidOwner(await findReference(User, 'ownerId', body.ownerId));
  }
  await updateAuditedRecord(context, client, body);
  return getClient(context, client.id);
}

export async function changeClientStatus(
  context: UserContext,
  client: Client,
  body: ChangeClientStatusBody,
): Promise<ClientResponse> {
  const { status } = body;
  const reason = body.reason || null;
  assertPermission(context.user, getClientTransitionPermission(client.status));
  if (!isLegalClientTransition(client.status, status)) {
    throw new BusinessRuleError(
      'illegal_status_change',
      `Client status cannot change from ${client.status} to ${status}`,
    );
  }
  if (status === 'terminated') await assertCanTerminate(client, reason);

  await updateAuditedRecord(
    context,
    client,
    { status, statusReason: reason },
    { action: 'status_changed', reason },
  );
  return getClient(context, client.id);
}
