import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { ReasonModal } from '@/components/modals/ReasonModal';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { Notice } from '@/components/ui/Notice';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useDialog } from '@/hooks/useDialog';
import { useCloseMonth, useReopenMonth } from '@/hooks/usePeriods';

interface MonthCloseFooterProps {
  month: string;
  isClosed: boolean;
}

/** The button that closes an open month or reopens a closed one, with its dialog. */
export function MonthCloseFooter({ month, isClosed }: MonthCloseFooterProps): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<'close' | 'reopen'>();
  const closeWrite = useCloseMonth(month);
  const reopenWrite = useReopenMonth(month);
  const action = isClosed ? 'reopen' : 'close';
  const isPermitted = useHasPermission(`period.${action}`);

  // `isClosed` can change while a dialog is open, which must keep naming the write that it sends.
  const dialogAction = dialogName === 'reopen' ? 'reopen' : 'close';
  const modalProps = {
    title: t(`periods.${dialogAction}.action`, { month }),
    draftKey: `period/${month}/${dialogAction}`,
    submitLabel: t('common.confirm'),
    successMessage: t(`periods.${dialogAction}.success`, { month }),
    onClose: closeDialog,
  };
  const effect = <Notice tone="amber" message={t(`periods.${dialogAction}.effect`)} />;
  return (
    <>
      {isPermitted && (
        <ScreenFooter>
          <WriteButton
            variant={isClosed ? 'danger' : 'primary'}
            label={t(`periods.${action}.action`, { month })}
            onPress={() => openDialog(action)}
          />
        </ScreenFooter>
      )}
      {dialogName === 'close' && (
        <ConfirmModal {...modalProps} write={closeWrite}>
          {effect}
        </ConfirmModal>
      )}
      {dialogName === 'reopen' && (
        <ReasonModal {...modalProps} write={reopenWrite}>
          {effect}
        </ReasonModal>
      )}
    </>
  );
}
