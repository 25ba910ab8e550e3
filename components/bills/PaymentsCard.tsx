import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { WriteButton } from '@/components/shared/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors, spacing } from '@/constants/theme';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useDialog } from '@/hooks/useDialog';
import type { BillDetail, Payment } from '@/services/api/bills';
import { formatDate, joinDetails } from '@/utils/format';
import { VoidPaymentModal } from './VoidPaymentModal';

interface PaymentRowProps {
  payment: Payment;
  canVoid: boolean;
}

function PaymentRow({ payment, canVoid }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog();
  const voidDialogName = `voidPayment-${payment.id}`;
  return (
    <View style={styles.payment}>
      <View style={[styles.line, styles.wrappingLine]}>
        <AppText>{formatDate(payment.paidOn)}</AppText>
        <MoneyText
          cents={payment.amountCents}
          style={[styles.amount, payment.voided && styles.voidedAmount]}
        />
      </View>
      <View style={styles.line}>
        <AppText variant="caption" style={styles.details}>
          {joinDetails(
            payment.reference,
            payment.recordedByName,
            payment.voidReason && t('history.reason', { reason: payment.voidReason }),
          )}
        </AppText>
        {payment.voided && <StatusBadge status="voided" />}
        {canVoid && !payment.voided && (
          <WriteButton
            variant="link"
            label={t('bills.voidPayment.action')}
            onPress={() => openDialog(voidDialogName)}
          />
        )}
      </View>
      {dialogName === voidDialogName && (
        <VoidPaymentModal payment={payment} onClose={closeDialog} />
      )}
    </View>
  );
}

export function PaymentsCard({ bill }: { bill: BillDetail }): ReactNode {
  const { t } = useTranslation();
  const { payments, status } = bill;
  const canVoid = useHasPermission('record.void') && status !== 'written_off';
  return (
    <Card title={t('bills.payments')}>
      {payments.length === 0 && <AppText variant="secondary">{t('bills.noPayments')}</AppText>}
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} canVoid={canVoid} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: { gap: 2, paddingTop: spacing.small, borderTopWidth: 1, borderTopColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.small },
  wrappingLine: { flexWrap: 'wrap' },
  amount: { marginLeft: 'auto' },
  voidedAmount: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  details: { flex: 1 },
});
