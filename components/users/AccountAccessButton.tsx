import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindWriteValues } from '@/components/modals/bindWriteValues';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { WriteButton } from '@/components/shared/WriteButton';
import { useDialog } from '@/hooks/useDialog';
import { useUpdateUser } from '@/hooks/useUsers';
import type { User } from '@/services/api/users';

/** Disables an active account or enables a disabled one, after a confirmation. */
export function AccountAccessButton({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<'disable' | 'enable'>();
  const update = useUpdateUser(user);
  const action = user.active ? 'disable' : 'enable';

  return (
    <>
      <WriteButton
        variant={user.active ? 'danger' : 'outline'}
        label={t(`users.${action}.action`)}
        onPress={() => openDialog(action)}
      />
      {dialogName === action && (
        <ConfirmModal
          title={t(`users.${action}.action`)}
          draftKey={`user/${user.id}/${action}`}
          write={bindWriteValues(update, { active: !user.active })}
          submitLabel={t('common.confirm')}
          successMessage={t(`users.${action}.success`)}
          isDestructive={user.active}
          onClose={closeDialog}
        >
          <RecordSummary title={user.displayName} subtitle={t(`users.${action}.effect`)} />
        </ConfirmModal>
      )}
    </>
  );
}
