import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { ReasonModal } from '@/components/modals/ReasonModal';
import { WriteButton } from '@/components/shared/WriteButton';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useUndoWriteOff, useVoidBill, useWriteOffBill } from '@/hooks/useBills';
import { useDialog } from '@/hooks/useDialog';
import type { Bill } from '@/services/api/bills';
import { BillSummary } from './BillSummary';

/** The administrator's buttons that void a bill, write it off or undo that, with their dialogs. */
export function BillCorrections({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const canVoid = useHasPermission('record.void');
  const canWriteOff = useHasPermission('bill.writeOff');
  const { dialogName, openDialog, closeDialog } = useDialog<'void' | 'writeOff' | 'undoWriteOff'>();
  const voidWrite = useVoidBill(bill);
  const writeOffWrite = useWriteOffBill(bill);
  const undoWrite = useUndoWriteOff(bill);
  const isWrittenOff = bill.status === 'written_off';
  const isVoidable = bill.status !== 'voided' && !isWrittenOff && bill.paidCents === 0;
  const modalProps = { submitLabel: t('common.confirm'), onClose: closeDialog };

  return (
    <>
      <Columns>
        {canWriteOff && bill.balanceCents > 0 && (
          <WriteButton
            variant="danger"
            label={t('bills.writeOff.action')}
            onPress={() => openDialog('writeOff')}
          />
        )}
        {canWriteOff && isWrittenOff && (
          <WriteButton
            variant="outline"
            label={t('bills.undoWriteOff.action')}
            onPress={() => openDialog('undoWriteOff')}
          />
        )}
        {canVoid && isVoidable && (
          <WriteButton
            variant="danger"
            label={t('bills.void.action')}
            onPress={() => openDialog('void')}
          />
        )}
      </Columns>
      {dialogName === 'void' && (
        <ReasonModal
          {...modalProps}
          title={t('bills.void.action')}
          draftKey={`bill/${bill.id}/void`}
          write={voidWrite}
          successMessage={t('bills.void.done')}
        >
          <BillSummary bill={bill} />
          <Notice tone="amber" message={t('bills.void.effect')} />
        </ReasonModal>
      )}
      {dialogName === 'writeOff' && (
        <ReasonModal
          {...modalProps}
          title={t('bills.writeOff.action')}
          draftKey={`bill/${bill.id}/writeOff`}
          write={writeOffWrite}
          successMessage={t('bills.writeOff.done')}
        >
          <BillSummary bill={bill} />
          <Notice tone="amber" message={t('bills.writeOff.effect')} />
        </ReasonModal>
      )}
      {dialogName === 'undoWriteOff' && (
        <ConfirmModal
          {...modalProps}
          title={t('bills.undoWriteOff.action')}
          draftKey={`bill/${bill.id}/undoWriteOff`}
          write={undoWrite}
          successMessage={t('bills.undoWriteOff.done')}
        >
          <BillSummary bill={bill} />
          <Notice message={t('bills.undoWriteOff.effect', { cents: bill.writtenOffCents })} />
        </ConfirmModal>
      )}
    </>
  );
}
