import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors, spacing } from '@/constants/theme';
import { joinDetails } from '@/utils/format';

interface MetricCardProps {
  label: string;
  cents: number;
  previousCents: number | undefined;
  edgeColor: string;
  isLarge?: boolean;
}

export function MetricCard({
  label,
  cents,
  previousCents,
  edgeColor,
  isLarge,
}: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  // A change from zero has no percentage.
  const changePct = previousCents
    ? Math.round(((cents - previousCents) / Math.abs(previousCents)) * 100)
    : 0;
  const change =
    changePct !== 0 &&
    t(changePct > 0 ? 'reports.increase' : 'reports.decrease', { pct: Math.abs(changePct) });
  return (
    <Card style={[styles.card, { borderBottomColor: cents < 0 ? colors.danger : edgeColor }]}>
      <AppText variant="caption">{joinDetails(label, change)}</AppText>
      <MoneyText cents={cents} variant={isLarge ? 'largeTitle' : 'title'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.tiny, borderBottomWidth: 3 },
});
