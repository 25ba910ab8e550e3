import i18next from 'i18next';
import '@/constants/translations/i18n';
import { calculateChartAxis } from '@/components/reports/chartAxis';

it.each([
  ['en', [1_000_000, 300_000], ['0', '5K', '10K']],
  ['en', [700_000, -700_000], ['-10K', '-5K', '0', '5K', '10K']],
  ['en', [-30_000], ['-300', '-200', '-100', '0', '100']],
  ['en', [0, 0], ['0', '1']],
  ['en', [1], ['0', '1']],
  ['en', [10_000_000_001], ['0', '50M', '100M', '150M']],
  ['zh', [10_000_000_001], ['0', '5000万', '1亿', '1.5亿']],
])('labels the %s axis for %j as %j', async (language, values, expectedLabels) => {
  await i18next.changeLanguage(language);

  expect(calculateChartAxis(values).yAxisLabelTexts).toEqual(expectedLabels);
});

it('uses one scale above and below zero', () => {
  expect(calculateChartAxis([1_000_001, -1])).toMatchObject({
    stepValue: 500_000,
    maxValue: 1_500_000,
    noOfSections: 3,
    mostNegativeValue: -500_000,
    noOfSectionsBelowXAxis: 1,
  });
});
