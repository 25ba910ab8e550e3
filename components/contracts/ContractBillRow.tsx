import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillStatus } from '@domain/enums';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { spacing } from '@/constants/theme';
import type { ContractDetail } from '@/services/api/contracts';
import { formatMonth } from '@/utils/format';

interface ContractBillRowProps {
  bill: ContractDetail['keptBills'][number] & { status?: BillStatus };
}

export function ContractBillRow({ bill }: ContractBillRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, periodMonth, amountCents, paidCents, status } = bill;
  return (
    <ListRow
      title={t(`bills.kinds.${kind}`)}
      subtitle={formatMonth(periodMonth)}
      accessory={
        <View style={styles.amounts}>
          <MoneyText cents={amountCents} variant="label" />
          {paidCents > 0 && (
            <AppText variant="caption">{t('contracts.billPaid', { paidCents })}</AppText>
          )}
          {status && <StatusBadge status={status} />}
        </View>
      }
      onPress={() => router.push(`/bills/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', gap: spacing.tiny, maxWidth: '50%' },
});
