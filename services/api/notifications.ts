import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type Notification = Schemas['Notification'];
export type NotificationPage = ResultOf<'listNotifications'>;
export type DeviceToken = BodyOf<'registerDeviceToken'>;

const UNREAD_PAGE_SIZE = 10;

export function listNotifications(query: QueryOf<'listNotifications'>): Promise<NotificationPage> {
  return callApi('get', '/notifications', { query });
}

export function listNewestUnreadNotifications(): Promise<NotificationPage> {
  return listNotifications({ unread: true, limit: UNREAD_PAGE_SIZE });
}

export function markNotificationRead(id: string): Promise<Notification> {
  return callApi('post', '/notifications/{id}/read', { pathParams: { id } });
}

export function markAllNotificationsRead(): Promise<void> {
  return callApi('post', '/notifications/read-all');
}

export function sendSystemMessage(
  body: BodyOf<'sendSystemMessage'>,
  idempotencyKey: string,
): Promise<ResultOf<'sendSystemMessage'>> {
  return callApi('post', '/notifications', { body, idempotencyKey });
}

export function registerDeviceToken(body: DeviceToken): Promise<void> {
  return callApi('put', '/me/device-token', { body });
}
