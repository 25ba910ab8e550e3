import type { Actor } from '../../context.ts';
import { Notification } from '../../db/models/Notification.ts';
import { buildWhere } from '../../db/sql.ts';
import { createNewestFirstKeyset, findPage, mapPage } from '../../http/paging.ts';
import type {
  ListNotificationsQuery,
  NotificationPageResponse,
  NotificationResponse,
} from './schemas.ts';
import { buildNotificationScope } from './scope.ts';

const NOTIFICATION_KEYSET = createNewestFirstKeyset('"Notification"', 'at');

export function serializeNotification(
  user: Actor,
  notification: Notification,
): NotificationResponse {
  return { ...notification.get(), ...notification.translations[user.language] };
}

export async function listNotifications(
  user: Actor,
  query: ListNotificationsQuery,
): Promise<NotificationPageResponse> {
  const scope = buildNotificationScope(user);
  const read = query.unread === undefined ? undefined : !query.unread;
  const page = await findPage(
    Notification,
    { where: buildWhere([scope], { read }), keyset: NOTIFICATION_KEYSET },
    query,
  );
  return {
    ...mapPage(page, (notification) => serializeNotification(user, notification)),
    unreadCount: await Notification.count({ where: buildWhere([scope], { read: false }) }),
  };
}
