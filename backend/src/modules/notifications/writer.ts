import type { ServiceContext } from '../../context.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import { Notification, type NotificationTranslations } from '../../db/models/Notification.ts';
import { queryRows } from '../../db/sql.ts';
import type { NotificationTargetType, NotificationType, Role } from '../../domain/enums.ts';

export interface Recipients {
  roles?: readonly Role[];
  userIds?: string[];
  /** Adds the user who created this contract. */
  creatorOfContractId?: string;
}

export interface NotificationContent {
  type: NotificationType;
  translations: NotificationTranslations;
  targetType?: NotificationTargetType;
  /** The record that a `bill`, `store` or `contract` target opens. */
  targetId?: string;
  /** The query of `GET /bills` or `GET /statements` that a `bill_list` or `statement` target opens. */
  targetParams?: Record<string, string>;
}

/** Returns the IDs of the active users among the recipients. */
export async function listRecipientIds({
  roles = [],
  userIds = [],
  creatorOfContractId,
}: Recipients): Promise<string[]> {
  const users = await queryRows<{ id: string }>(
    `SELECT id FROM users WHERE active AND (role = ANY ($roles) OR id = ANY ($userIds)
       OR id = (SELECT created_by FROM contracts WHERE contracts.id = $contractId))`,
    { roles, userIds, contractId: creatorOfContractId ?? null },
  );
  return users.map(({ id }) => id);
}

/** Writes one notification for each active user among `recipients`. */
export async function notifyUsers(
  context: ServiceContext,
  recipients: Recipients,
  content: NotificationContent,
): Promise<void> {
  const userIds = await listRecipientIds(recipients);
  await insertRows(
    Notification,
    userIds.map((userId) => ({ ...content, userId, at: context.now })),
  );
}
