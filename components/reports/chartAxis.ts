import { t } from 'i18next';
import { colors } from '@/constants/theme';

const SECTION_COUNT = 4;
const SECTION_HEIGHT = 36;
export const Y_AXIS_WIDTH = 48;

export const SERIES = ['income', 'expense', 'profit'] as const;
export type Series = (typeof SERIES)[number];

interface ChartAxis {
  stepValue: number;
  stepHeight: number;
  maxValue: number;
  noOfSections: number;
  mostNegativeValue: number;
  noOfSectionsBelowXAxis: number;
  yAxisLabelTexts: string[];
}

/** Returns the smallest of 1, 2, 5, 10, 20, … currency units that is at least `minimumCents`. */
function roundUpStepCents(minimumCents: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimumCents, 100)));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minimumCents) ?? 10) * magnitude;
}

/** Abbreviates by the language's own units. iOS lacks Intl's compact notation. */
function formatAxisLabel(cents: number): string {
  const amount = cents / 100;
  const unit = t('reports.axisUnits', { returnObjects: true }).find(
    ({ size }) => Math.abs(amount) >= size,
  );
  return unit ? `${amount / unit.size}${unit.suffix}` : String(amount);
}

/** Returns gifted-charts props for a value axis, in cents, that includes zero and all `values`. */
export function calculateChartAxis(values: number[]): ChartAxis {
  const maximum = Math.max(0, ...values);
  const minimum = Math.min(0, ...values);
  const stepValue = roundUpStepCents((maximum - minimum) / SECTION_COUNT);
  const sectionsAbove = Math.max(1, Math.ceil(maximum / stepValue));
  const sectionsBelow = Math.ceil(Math.abs(minimum) / stepValue);
  return {
    stepValue,
    stepHeight: SECTION_HEIGHT,
    maxValue: sectionsAbove * stepValue,
    noOfSections: sectionsAbove,
    mostNegativeValue: 0 - sectionsBelow * stepValue,
    noOfSectionsBelowXAxis: sectionsBelow,
    yAxisLabelTexts: Array.from({ length: sectionsBelow + sectionsAbove + 1 }, (_, index) =>
      formatAxisLabel((index - sectionsBelow) * stepValue),
    ),
  };
}

const axisTextStyle = { fontSize: 11, color: colors.textSecondary };

/** The gifted-charts props that both charts share. */
export const CHART_STYLE = {
  yAxisLabelWidth: Y_AXIS_WIDTH,
  yAxisThickness: 0,
  yAxisTextStyle: axisTextStyle,
  xAxisLabelTextStyle: axisTextStyle,
  xAxisColor: colors.inputBorder,
  // Below the lowest section, where negative bars cannot cover them.
  xAxisLabelsAtBottom: true,
  rulesColor: colors.border,
  rulesType: 'solid',
};
