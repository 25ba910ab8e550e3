import * as z from 'zod/mini';
import { phoneField } from '@/utils/formFields';

/** Like `phoneField`, but blank text is valid and becomes an empty string. */
export const optionalPhoneField = z.transform((text: string, context) => {
  if (text.trim() === '') return '';
  const result = phoneField.safeParse(text);
  if (result.success) return result.data;
  context.issues.push({ code: 'custom', input: text, message: result.error.issues[0]?.message });
  return z.NEVER;
});
