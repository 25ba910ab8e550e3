import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import type { MonthFigures } from '@/services/api/reports';
import { formatShortMonth } from '@/utils/format';
import { calculateChartAxis, CHART_STYLE, Y_AXIS_WIDTH } from './chartAxis';

const BAR_WIDTH = 12;
const BAR_GAP = 1;
const GROUP_GAP = 10;
const SERIES = ['income', 'expense', 'profit'] as const;

interface MonthlyBarChartProps {
  months: MonthFigures[];
  width: number;
}

export function MonthlyBarChart({ months, width }: MonthlyBarChartProps): ReactNode {
  const { t } = useTranslation();
  const bars = months.flatMap((figures) =>
    SERIES.map((series, index) => ({
      value: figures[`${series}Cents`],
      frontColor: colors[series],
      spacing: index === SERIES.length - 1 ? GROUP_GAP : BAR_GAP,
      label: index === 0 ? formatShortMonth(figures.month) : undefined,
      labelWidth: SERIES.length * (BAR_WIDTH + BAR_GAP),
    })),
  ) satisfies barDataItem[];

  return (
    <>
      <BarChart
        {...CHART_STYLE}
        {...calculateChartAxis(bars.map(({ value }) => value))}
        data={bars}
        width={width - Y_AXIS_WIDTH}
        barWidth={BAR_WIDTH}
        barBorderRadius={2}
        initialSpacing={GROUP_GAP}
        endSpacing={0}
        scrollToEnd
        scrollAnimation={false}
        disablePress
      />
      <View style={styles.legend}>
        {SERIES.map((series) => (
          <View key={series} style={styles.legendItem}>
            <Icon name="square" size={12} color={colors[series]} />
            <AppText variant="caption">{t(`reports.${series}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
