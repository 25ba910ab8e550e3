import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { colors } from '@/constants/theme';
import type { MonthFigures } from '@/services/api/reports';
import { calculateChartAxis, CHART_STYLE, Y_AXIS_WIDTH } from './chartAxis';

const EDGE_SPACING = 14;

interface ProfitLineChartProps {
  months: MonthFigures[];
  width: number;
}

export function ProfitLineChart({ months, width }: ProfitLineChartProps): ReactNode {
  const plotWidth = width - Y_AXIS_WIDTH;
  const points = months.map(({ month, profitCents }) => ({
    value: profitCents,
    label: String(Number(month.slice(5))),
  }));
  return (
    <LineChart
      {...CHART_STYLE}
      {...calculateChartAxis(points.map(({ value }) => value))}
      data={points}
      width={plotWidth}
      spacing={(plotWidth - 2 * EDGE_SPACING) / (months.length - 1)}
      initialSpacing={EDGE_SPACING}
      endSpacing={0}
      color={colors.profit}
      dataPointsColor={colors.profit}
      thickness={3}
      disableScroll
    />
  );
}
