import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { Bill } from '@/services/api/bills';
import { formatMoney, formatShortDate, joinDetails } from '@/utils/format';
import { ReceivableStatusLine } from './ReceivableStatusLine';
import { useBillTitle } from './useBillTitle';

interface BillCardProps {
  bill: Bill;
  /** For a list that mixes kinds. */
  showsKind?: boolean;
  /** Shown below the part of the card that opens the bill. */
  children?: ReactNode;
}

export function BillCard({ bill, showsKind, children }: BillCardProps): ReactNode {
  const { t } = useTranslation();
  const title = useBillTitle(bill);
  const paidPct = bill.amountCents === 0 ? 100 : (bill.paidCents / bill.amountCents) * 100;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/bills/${bill.id}`)} style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <StatusBadge status={bill.status} />
        </View>
        <AppText variant="caption">
          {joinDetails(
            showsKind && t(`bills.kinds.${bill.kind}`),
            bill.contractNumber,
            title !== bill.clientName && bill.clientName,
            bill.storeName,
            t('bills.dueOn', { date: formatShortDate(bill.dueDate) }),
          )}
        </AppText>
        <ProgressBar percent={paidPct} color={colors.success} />
        <InfoRow label={`${t(`bills.totals.${bill.kind}.paid`)} ${formatMoney(bill.paidCents)}`}>
          <MoneyText cents={bill.amountCents} variant="heading" />
        </InfoRow>
        <ReceivableStatusLine bill={bill} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
});
