import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import type { MonthFigures } from '@/services/api/reports';
import { SERIES, type Series } from './chartAxis';

interface MonthTargetProps {
  figures: MonthFigures;
  onSelect: (series: Series) => void;
}

/**
 * A transparent button over a month's three bars, which are each too narrow for a thumb. A tap
 * selects the nearest bar. A screen reader selects profit, which covers income and expense.
 */
export function MonthTarget({ figures, onSelect }: MonthTargetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('reports.monthTarget', figures)}
      onPress={() => onSelect('profit')}
      style={styles.month}
    >
      {SERIES.map((series) => (
        <Pressable
          key={series}
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(series)}
          style={({ pressed }) => [styles.bar, pressed && styles.pressedBar]}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, flexDirection: 'row' },
  bar: { flex: 1 },
  pressedBar: { opacity: 0.15, backgroundColor: colors.text },
});
