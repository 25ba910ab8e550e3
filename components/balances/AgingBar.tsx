import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MoneyText } from '@/components/ui/MoneyText';
import { agingColors, colors, radii } from '@/constants/theme';
import type { Aging } from '@/services/api/balances';

const AGING_BANDS = Object.keys(agingColors) as (keyof Aging)[];

/** The outstanding amount by days overdue, as one bar with a legend of its non-zero bands. */
export function AgingBar({ aging }: { aging: Aging }): ReactNode {
  const { t } = useTranslation();
  const bands = AGING_BANDS.filter((band) => aging[band] > 0);
  return (
    <>
      <View style={styles.bar}>
        {bands.map((band) => (
          <View
            key={band}
            style={[styles.segment, { flex: aging[band], backgroundColor: agingColors[band] }]}
          />
        ))}
      </View>
      {bands.map((band) => (
        <View key={band} style={styles.legendRow}>
          <Icon name="square" size={12} color={agingColors[band]} />
          <AppText variant="caption" style={styles.legendLabel}>
            {t(`balances.aging.${band}`)}
          </AppText>
          <MoneyText cents={aging[band]} variant="caption" color={colors.text} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flex: 1 },
});
