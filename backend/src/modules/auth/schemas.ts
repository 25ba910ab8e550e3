import { z } from 'zod';
import { normalizeWidth } from '../../domain/textInput.ts';
import { emailField, nameField } from '../../http/fields.ts';
import { profileSchema } from '../me/schemas.ts';

export const requestCodeBodySchema = z.object({ email: emailField });

export const verifyCodeBodySchema = requestCodeBodySchema.extend({
  code: nameField.transform((code) => normalizeWidth(code).replaceAll(' ', '')),
});
export type VerifyCodeBody = z.output<typeof verifyCodeBodySchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: profileSchema })
  .meta({ id: 'Session' });
export type SessionResponse = z.input<typeof sessionSchema>;
