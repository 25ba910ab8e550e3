import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Notice } from '@/components/ui/Notice';
import { AccountAccessButton } from '@/components/users/AccountAccessButton';
import { UserFields, userSchema } from '@/components/users/UserFields';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useUpdateUser, useUser } from '@/hooks/useUsers';
import type { User } from '@/services/api/users';
import { joinDetails } from '@/utils/format';
import { toPickedRecord } from '@/utils/formFields';
import { navigateBack } from '@/utils/navigation';

function EditUserForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { invitation } = useLocalSearchParams<{ invitation?: 'failed' }>();
  const { email, displayName, role } = user;
  const form = useSubmitForm({
    draftKey: `user/${user.id}`,
    schema: userSchema,
    defaultValues: {
      email,
      displayName,
      role,
      partnerId: toPickedRecord(user.partnerId, user.partnerName),
    },
    write: useUpdateUser(user),
    successMessage: t('users.saved'),
    onSuccess: navigateBack,
  });

  return (
    <FormScreen
      section="users"
      title={t('users.edit')}
      subtitle={joinDetails(displayName, !user.active && t('users.disabled'))}
      form={form}
      submitLabel={t('common.save')}
    >
      {invitation === 'failed' && (
        <Notice tone="amber" message={t('users.invitationFailed', { email })} />
      )}
      <UserFields control={form.control} emailHint={t('users.emailChangeHint')} />
      <AccountAccessButton user={user} />
    </FormScreen>
  );
}

export default function EditUserScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useUser(id);
  if (query.data) return <EditUserForm user={query.data} />;
  return <PlaceholderScreen section="users" title={t('users.edit')} query={query} />;
}
