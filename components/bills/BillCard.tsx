import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors, radii } from '@/constants/theme';
import type { Bill } from '@/services/api/bills';
import { formatMoney, formatShortDate, joinDetails } from '@/utils/format';

export function BillCard({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const paidPct = bill.amountCents === 0 ? 100 : (bill.paidCents / bill.amountCents) * 100;
  return (
    <Card
      title={bill.partnerName ?? bill.clientName}
      accessory={<StatusBadge status={bill.status} />}
      onPress={() => router.push(`/bills/${bill.id}`)}
    >
      <AppText variant="caption">
        {joinDetails(
          bill.contractNumber,
          bill.storeName,
          t('bills.dueOn', { date: formatShortDate(bill.dueDate) }),
        )}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${paidPct}%` }]} />
      </View>
      <InfoRow label={`${t(`bills.totals.${bill.kind}.paid`)} ${formatMoney(bill.paidCents)}`}>
        <MoneyText cents={bill.amountCents} variant="heading" />
      </InfoRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progress: { height: '100%', backgroundColor: colors.success },
});
