import { z } from 'zod';
import { LANGUAGES } from '../../domain/enums.ts';
import { userShape } from '../users/schemas.ts';

const MAX_DEVICE_TOKEN_LENGTH = 1_000;

export const profileSchema = z
  .object({
    ...userShape,
    language: z.enum(LANGUAGES),
    notificationsEnabled: z.boolean(),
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
