import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/shared/WriteButton';
import { CardActions } from '@/components/ui/CardActions';
import { useHasPermission } from '@/context/CurrentUserContext';
import type { Bill } from '@/services/api/bills';
import { usePaymentDialog } from './usePaymentDialog';

/** The last row of a `BillCard`. The screen also renders `PaymentDialogHost`. */
export function PaymentButtons({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const canPay = useHasPermission('bill.write');
  const { openDialog } = usePaymentDialog();
  if (!canPay || bill.balanceCents === 0) return null;
  return (
    <CardActions>
      <WriteButton
        variant="link"
        label={t('bills.settle')}
        onPress={() => openDialog('settle', bill.id)}
      />
      <WriteButton
        variant="link"
        label={t('bills.recordPayment')}
        onPress={() => openDialog('payment', bill.id)}
      />
    </CardActions>
  );
}
