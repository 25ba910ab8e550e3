import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { listNotifications } from './queries.ts';
import {
  listNotificationsQuerySchema,
  notificationPageSchema,
  notificationSchema,
  systemMessageBodySchema,
  systemMessageSchema,
} from './schemas.ts';
import { markAllNotificationsRead, markNotificationRead, sendSystemMessage } from './service.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the signed-in user's notifications, newest first",
    permission: 'account.use',
    isPolled: true,
    query: listNotificationsQuerySchema,
    response: notificationPageSchema,
    handle: ({ user }, { query }) => listNotifications(user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications',
    operationId: 'sendSystemMessage',
    summary: 'Send a system message to the active users of some or all roles',
    permission: 'message.send',
    idempotent: true,
    body: systemMessageBodySchema,
    status: 201,
    response: systemMessageSchema,
    handle: (context, { body }) => sendSystemMessage(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the signed-in user's notifications as read",
    permission: 'account.use',
    handle: (context) => markAllNotificationsRead(context),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    permission: 'account.use',
    params: idParamsSchema,
    response: notificationSchema,
    handle: (context, { params }) => markNotificationRead(context, params.id),
  }),
];
