import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import type { ContractFormValues } from './contractSchema';
import { useFormProfit } from './useFormProfit';

/** The profit in brief for the form's footer, because the keyboard covers `ProfitPreview`. */
export function ProfitSummary({
  control,
}: Pick<FieldProps<ContractFormValues>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const profit = useFormProfit(control);
  if (!profit) return null;

  const { profitPerCycleCents, termProfitCents, cycleCount = 0 } = profit;
  return (
    <View style={styles.summary}>
      <AppText variant="label" color={profitPerCycleCents < 0 ? colors.danger : colors.success}>
        {t('contracts.cycleProfitSummary', { profitPerCycleCents })}
      </AppText>
      {cycleCount > 0 && (
        <AppText variant="caption">{t('contracts.termProfitSummary', { termProfitCents })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
