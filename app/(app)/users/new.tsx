import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { UserFields, userSchema } from '@/components/users/UserFields';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useInviteUser } from '@/hooks/useUsers';
import { navigateBack } from '@/utils/navigation';

export default function InviteUserScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: 'user/new',
    schema: userSchema,
    // The default role is the one that sees the least.
    defaultValues: { email: '', displayName: '', role: 'engineer', partnerId: null },
    write: useInviteUser(),
    successMessage: ({ invitationSent }) =>
      invitationSent ? t('users.invited') : t('users.created'),
    onSuccess: ({ id, invitationSent }) => {
      if (invitationSent) navigateBack();
      else router.replace(`/users/${id}?invitation=failed`);
    },
  });

  return (
    <FormScreen
      section="users"
      title={t('users.invite')}
      form={form}
      submitLabel={t('users.sendInvitation')}
    >
      <UserFields control={form.control} />
    </FormScreen>
  );
}
