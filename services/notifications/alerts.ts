import { t } from 'i18next';
import type { NotificationPage } from '@/services/api/notifications';
import type { PushGateway } from '@/services/device/pushGateway';
import { useSession } from '@/state/session';
import { claimNewNotifications } from './alertHistory';
import { SUMMARY_MESSAGE_ID, type PushMessage } from './pushMessage';

/** More new notifications than this become one summary alert. */
const MAX_INDIVIDUAL_ALERT_COUNT = 3;

function buildSummaryMessage(userId: string, unreadPage: NotificationPage): PushMessage {
  const newestNotifications = unreadPage.items.slice(0, MAX_INDIVIDUAL_ALERT_COUNT);
  return {
    id: SUMMARY_MESSAGE_ID,
    userId,
    title: t('notifications.summaryTitle', { unreadCount: unreadPage.unreadCount }),
    body: newestNotifications.map(({ title }) => title).join('\n'),
    targetType: null,
    targetId: null,
    targetParams: null,
  };
}

/** Alerts `userId` once to each notification of `unreadPage`, if that user's alerts are on. */
export async function raiseAlerts(
  pushGateway: PushGateway,
  userId: string,
  unreadPage: NotificationPage,
): Promise<void> {
  // Claimed even while alerts are off, so that turning them on raises no old ones.
  const notifications = await claimNewNotifications(userId, unreadPage);
  const { user } = useSession.getState();
  if (user?.id !== userId || !user.notificationsEnabled) return;

  if (notifications.length > MAX_INDIVIDUAL_ALERT_COUNT) {
    await pushGateway.showMessage(buildSummaryMessage(userId, unreadPage));
    return;
  }
  // Oldest first, so that the newest alert is on top.
  for (const notification of notifications.reverse()) await pushGateway.showMessage(notification);
}

export async function registerDevice(pushGateway: PushGateway): Promise<void> {
  const token = await pushGateway.getDeviceToken();
  if (token) await pushGateway.register(token);
}

export async function stopAlerts(pushGateway: PushGateway): Promise<void> {
  await Promise.all([
    pushGateway.dismissAllMessages(),
    pushGateway.setBackgroundTaskEnabled(false),
  ]);
}
