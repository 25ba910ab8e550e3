import type { UserContext } from '../../context.ts';
import { Notification } from '../../db/models/Notification.ts';
import { buildWhere } from '../../db/sql.ts';
import { ROLES } from '../../domain/enums.ts';
import { NotFoundError } from '../../http/problems.ts';
import { serializeNotification } from './queries.ts';
import type { NotificationResponse, SystemMessageBody, SystemMessageResponse } from './schemas.ts';
import { buildNotificationScope } from './scope.ts';
import { listRecipientIds, notifyUsers } from './writer.ts';

export async function markNotificationRead(
  { user }: UserContext,
  id: string,
): Promise<NotificationResponse> {
  const notification = await Notification.findOne({
    where: buildWhere([buildNotificationScope(user)], { id }),
  });
  if (!notification) throw new NotFoundError('Notification', id);
  return serializeNotification(user, await notification.update({ read: true }));
}

/** Includes notifications outside the user's scope, so that regaining a store adds no unread ones. */
export async function markAllNotificationsRead({ user }: UserContext): Promise<void> {
  await Notification.update({ read: true }, { where: { userId: user.id, read: false } });
}

/** The text is the administrator's own, so it is the same in both languages. */
export async function sendSystemMessage(
  context: UserContext,
  { title, body, roles = [...ROLES] }: SystemMessageBody,
): Promise<SystemMessageResponse> {
  const userIds = await listRecipientIds({ roles });
  await notifyUsers(
    context,
    { userIds },
    { type: 'system', translations: { en: { title, body }, zh: { title, body } } },
  );
  return { title, body, roles, recipientCount: userIds.length };
}
