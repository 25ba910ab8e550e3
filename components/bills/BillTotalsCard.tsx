import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BillKind } from '@domain/enums';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors, sectionColors, spacing } from '@/constants/theme';
import type { BillPage } from '@/services/api/bills';

/** Below this window width, three six-digit amounts fit in one row only in smaller type. */
const COMPACT_WIDTH = 360;

interface BillTotalsCardProps {
  kind: BillKind;
  page: BillPage;
}

export function BillTotalsCard({ kind, page }: BillTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const amountVariant = useWindowDimensions().width < COMPACT_WIDTH ? 'label' : 'bodyStrong';
  const figures = [
    { label: t(`bills.totals.${kind}.due`), cents: page.totals.amountCents, color: colors.text },
    { label: t(`bills.totals.${kind}.paid`), cents: page.totals.paidCents, color: colors.success },
    {
      label: t(`bills.totals.${kind}.outstanding`),
      cents: page.outstandingCents,
      color: sectionColors.bills,
    },
  ];
  const writtenOffCents = page.totals.amountCents - page.totals.paidCents - page.outstandingCents;
  if (writtenOffCents > 0) {
    figures.push({
      label: t('common.status.written_off'),
      cents: writtenOffCents,
      color: colors.text,
    });
  }
  return (
    <Card style={styles.card}>
      {figures.map(({ label, cents, color }) => (
        <View key={label} style={styles.figure}>
          <AppText variant="caption">{label}</AppText>
          <MoneyText cents={cents} color={color} variant={amountVariant} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.cardGap },
  figure: { flexGrow: 1, gap: 2 },
});
