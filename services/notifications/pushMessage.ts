import * as z from 'zod/mini';
import { NOTIFICATION_TARGET_TYPES } from '@domain/enums';

/** The `id` of the one message that stands for several notifications. */
export const SUMMARY_MESSAGE_ID = 'summary';

/** An alert can outlive an app update, so its message is validated when it comes back. */
export const pushMessageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  body: z.string(),
  targetType: z.nullable(z.enum(NOTIFICATION_TARGET_TYPES)),
  targetId: z.nullable(z.string()),
  targetParams: z.nullable(z.record(z.string(), z.string())),
});
export type PushMessage = z.output<typeof pushMessageSchema>;
