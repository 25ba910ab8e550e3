import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WriteButton } from '@/components/shared/WriteButton';
import { Columns } from '@/components/ui/Columns';
import { colors, spacing } from '@/constants/theme';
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
    <View style={styles.row}>
      <Columns minColumnWidth={100}>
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
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' own height replaces the card's bottom padding.
  row: { marginBottom: -spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
});
