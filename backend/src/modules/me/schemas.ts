import { z } from 'zod';
import { LANGUAGES, ROLES } from '../../domain/enums.ts';
import { timestampSchema } from '../../http/fields.ts';

const MAX_DEVICE_TOKEN_LENGTH = 1_000;

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    partnerId: z.string().nullable(),
    partnerName: z.string().nullable(),
    active: z.boolean(),
    language: z.enum(LANGUAGES),
    notificationsEnabled: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    companyName: z.string(),
    currency: z.string(),
    timeZone: z.string(),
  })
  .meta({ id: 'Profile' });
export type ProfileResponse = z.input<typeof profileSchema>;

export const updateProfileBodySchema = z
  .object({ language: z.enum(LANGUAGES), notificationsEnabled: z.boolean() })
  .partial();
export type UpdateProfileBody = z.output<typeof updateProfileBodySchema>;

export const deviceTokenBodySchema = z.object({
  token: z
    .string()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/),
  platform: z.enum(['ios', 'android']),
});
export type DeviceTokenBody = z.output<typeof deviceTokenBodySchema>;
