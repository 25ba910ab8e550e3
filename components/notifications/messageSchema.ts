import { t } from 'i18next';
import * as z from 'zod/mini';
import { ROLES } from '@domain/enums';
import { nameField, noteField } from '@/utils/formFields';

export const messageSchema = z.object({
  title: nameField,
  body: noteField,
  roles: z
    .array(z.enum(ROLES))
    .check(z.minLength(1, { error: () => t('notifications.message.rolesRequired') })),
});
