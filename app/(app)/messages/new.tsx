import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '@domain/enums';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { messageSchema } from '@/components/notifications/messageSchema';
import { RecipientRolesField } from '@/components/notifications/RecipientRolesField';
import { useSendSystemMessage } from '@/hooks/useNotifications';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { navigateBack } from '@/utils/navigation';

export default function SendMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: 'message/new',
    schema: messageSchema,
    defaultValues: { title: '', body: '', roles: [...ROLES] },
    write: useSendSystemMessage(),
    successMessage: ({ recipientCount }) =>
      t('notifications.message.sent', { count: recipientCount }),
    onSuccess: navigateBack,
  });
  const { control } = form;

  return (
    <FormScreen
      section="notifications"
      title={t('notifications.sendMessage')}
      subtitle={t('notifications.message.subtitle')}
      form={form}
      submitLabel={t('notifications.message.send')}
    >
      <TextField
        control={control}
        name="title"
        label={t('notifications.message.title')}
        isRequired
      />
      <TextField
        control={control}
        name="body"
        type="note"
        label={t('notifications.message.body')}
        isRequired
      />
      <RecipientRolesField
        control={control}
        name="roles"
        label={t('notifications.message.roles')}
        hint={t('notifications.message.rolesHint')}
        isRequired
      />
    </FormScreen>
  );
}
