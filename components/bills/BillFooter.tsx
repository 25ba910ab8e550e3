import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { Columns } from '@/components/ui/Columns';
import { useDialog } from '@/hooks/useDialog';
import type { Bill } from '@/services/api/bills';
import { RecordPaymentModal } from './RecordPaymentModal';
import { SettleBillModal } from './SettleBillModal';

function openReplacementForm({
  contractId,
  contractNumber,
  kind,
  periodMonth,
  dueDate,
}: Bill): void {
  router.push({
    pathname: '/bills/new',
    params: { contractId, contractNumber, kind, periodMonth, dueDate },
  });
}

/** Finance's main actions on a bill: pay it, or replace it if it is voided. */
export function BillFooter({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<'payment' | 'settle'>();
  return (
    <>
      {bill.balanceCents > 0 && (
        <ScreenFooter>
          <Columns>
            <WriteButton
              variant="outline"
              label={t('bills.settle')}
              onPress={() => openDialog('settle')}
            />
            <WriteButton label={t('bills.recordPayment')} onPress={() => openDialog('payment')} />
          </Columns>
        </ScreenFooter>
      )}
      {bill.status === 'voided' && (
        <ScreenFooter>
          <WriteButton label={t('bills.replace')} onPress={() => openReplacementForm(bill)} />
        </ScreenFooter>
      )}
      {dialogName === 'payment' && <RecordPaymentModal bill={bill} onClose={closeDialog} />}
      {dialogName === 'settle' && <SettleBillModal bill={bill} onClose={closeDialog} />}
    </>
  );
}
