import { randomUUID } from 'node:crypto';
import { buildPage } from './FakeApi';
import { signInAs } from './renderApp';

const FIRST_NOTIFICATION_TIME = Date.parse('2026-03-01T02:00:00.000Z');

function buildNotification(values = {}) {
  return {
    id: randomUUID(),
    userId: 'finance-id',
    type: 'system',
    title: 'Office closed',
    body: 'The office is closed on Friday.',
    targetType: null,
    targetId: null,
    targetParams: null,
    read: false,
    at: new Date(FIRST_NOTIFICATION_TIME).toISOString(),
    ...values,
  };
}

/** Like `signInAs`, with the notification routes. `addNotification` adds the user's newest one. */
export function signInWithNotifications(role = 'finance', profileValues = {}) {
  const api = signInAs(role, profileValues);
  const notifications = [];

  api.addRoute('GET /notifications', ({ query: { unread, limit = 50 } }) => {
    const unreadNotifications = notifications.filter(({ read }) => !read);
    const items = unread ? unreadNotifications : notifications;
    return buildPage(items.slice(0, limit), {
      nextCursor: items.length > limit ? 'next-page' : null,
      unreadCount: unreadNotifications.length,
    });
  });
  api.addRoute('POST /notifications/:id/read', ({ id }) =>
    Object.assign(api.findRecord(notifications, id), { read: true }),
  );
  api.addRoute('POST /notifications/read-all', () => {
    for (const notification of notifications) notification.read = true;
  });

  function addNotification(values = {}) {
    const at = new Date(FIRST_NOTIFICATION_TIME + notifications.length * 60_000).toISOString();
    const notification = buildNotification({ userId: api.user.id, at, ...values });
    notifications.unshift(notification);
    return notification;
  }

  function addNotifications(count) {
    return Array.from({ length: count }, () => addNotification());
  }

  return { api, addNotification, addNotifications };
}
