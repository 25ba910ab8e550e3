import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import type { MonthFigures } from '@/services/api/reports';
import { formatShortMonth } from '@/utils/format';
import { calculateChartAxis, CHART_STYLE, SERIES, Y_AXIS_WIDTH, type Series } from './chartAxis';
import { MonthTarget } from './MonthTarget';

const BAR_WIDTH = 14;
const BAR_GAP = 1;
const GROUP_GAP = 10;
const GROUP_WIDTH = SERIES.length * BAR_WIDTH + (SERIES.length - 1) * BAR_GAP;

interface MonthlyBarChartProps {
  months: MonthFigures[];
  opensAtLastMonth?: boolean;
  onSelectBar?: (month: string, series: Series) => void;
}

function buildBars(months: MonthFigures[]): (barDataItem & { value: number })[] {
  return months.flatMap((figures) =>
    SERIES.map((series, index) => ({
      value: figures[`${series}Cents`],
      frontColor: colors[series],
      spacing: index === SERIES.length - 1 ? GROUP_GAP : BAR_GAP,
      label: index === 0 ? formatShortMonth(figures.month) : undefined,
      labelWidth: GROUP_WIDTH,
    })),
  );
}

export function MonthlyBarChart({
  months,
  opensAtLastMonth,
  onSelectBar,
}: MonthlyBarChartProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const bars = buildBars(months);
  const chartProps = {
    ...CHART_STYLE,
    ...calculateChartAxis(bars.map(({ value }) => value)),
    disableScroll: true,
    disablePress: true,
    endSpacing: 0,
  };
  const plotWidth = months.length * (GROUP_WIDTH + GROUP_GAP);

  // The touch targets must scroll with the bars, so the scroll view is outside the chart, and a
  // second chart without bars draws the fixed axis.
  return (
    <>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          <BarChart {...chartProps} data={[]} hideRules />
        </View>
        <ScrollView
          ref={scrollView}
          horizontal
          onContentSizeChange={() =>
            opensAtLastMonth && scrollView.current?.scrollToEnd({ animated: false })
          }
        >
          <View aria-hidden style={[styles.plot, { width: plotWidth }]}>
            <BarChart
              {...chartProps}
              data={bars}
              width={plotWidth}
              hideYAxisText
              yAxisLabelWidth={0}
              barWidth={BAR_WIDTH}
              barBorderRadius={2}
              initialSpacing={GROUP_GAP / 2}
            />
          </View>
          {onSelectBar && (
            <View style={[styles.targets, { width: plotWidth }]}>
              {months.map((figures) => (
                <MonthTarget
                  key={figures.month}
                  figures={figures}
                  onSelect={(series) => onSelectBar(figures.month, series)}
                />
              ))}
            </View>
          )}
        </ScrollView>
      </View>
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
  chart: { flexDirection: 'row' },
  axis: { width: Y_AXIS_WIDTH, overflow: 'hidden' },
  plot: { overflow: 'hidden' },
  targets: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
