import { z } from 'zod';
import { NOTIFICATION_TARGET_TYPES, NOTIFICATION_TYPES, ROLES } from '../../domain/enums.ts';
import { booleanQueryField, nameField, noteField, timestampSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/paging.ts';

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(NOTIFICATION_TYPES),
    title: z.string(),
    body: z.string(),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES).nullable(),
    targetId: z
      .string()
      .nullable()
      .meta({ description: 'The record that a `bill`, `store` or `contract` target opens' }),
    targetParams: z.record(z.string(), z.string()).nullable().meta({
      description: 'The query of `GET /bills` (`bill_list`) or `GET /statements` (`statement`)',
    }),
    read: z.boolean(),
    at: timestampSchema,
  })
  .meta({ id: 'Notification', description: "The text is in the reader's current language" });
export type NotificationResponse = z.input<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int().meta({ description: 'Counted over all pages, whatever the filter' }),
});
export type NotificationPageResponse = z.input<typeof notificationPageSchema>;

export const listNotificationsQuerySchema = pageQuerySchema.extend({
  unread: booleanQueryField.optional(),
});
export type ListNotificationsQuery = z.output<typeof listNotificationsQuerySchema>;

export const systemMessageBodySchema = z.object({
  title: nameField,
  body: noteField,
  roles: z.array(z.enum(ROLES)).min(1).optional().meta({ description: 'Defaults to every role' }),
});
export type SystemMessageBody = z.output<typeof systemMessageBodySchema>;

export const systemMessageSchema = z
  .object({
    title: z.string(),
    body: z.string(),
    roles: z.array(z.enum(ROLES)),
    recipientCount: z.int(),
  })
  .meta({ id: 'SystemMessage' });
export type SystemMessageResponse = z.input<typeof systemMessageSchema>;
