import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonModal } from '@/components/modals/ReasonModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { Notice } from '@/components/ui/Notice';
import { useVoidPayment } from '@/hooks/useBills';
import type { Payment } from '@/services/api/bills';
import { formatDate, formatMoney, joinDetails } from '@/utils/format';

interface VoidPaymentModalProps {
  payment: Payment;
  onClose: () => void;
}

export function VoidPaymentModal({ payment, onClose }: VoidPaymentModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonModal
      title={t('bills.voidPayment.action')}
      draftKey={`payment/${payment.id}/void`}
      write={useVoidPayment(payment.id)}
      submitLabel={t('common.confirm')}
      successMessage={t('bills.voidPayment.done')}
      onClose={onClose}
    >
      <RecordSummary
        title={formatMoney(payment.amountCents)}
        subtitle={joinDetails(formatDate(payment.paidOn), payment.reference)}
      />
      <Notice tone="amber" message={t('bills.voidPayment.effect')} />
    </ReasonModal>
  );
}
