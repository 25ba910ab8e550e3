import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors, spacing } from '@/constants/theme';
import { useReport } from '@/hooks/useReports';
import type { Series } from './chartAxis';
import { MetricCard } from './MetricCard';
import { MonthlyBarChart } from './MonthlyBarChart';
import { ProfitLineChart } from './ProfitLineChart';

/** Opens the bills whose payments add up to a bar. Profit comes from the bills of every kind. */
function openBarBills(paidMonth: string, series: Series): void {
  const params = series === 'profit' ? { paidMonth } : { paidMonth, cashFlow: series };
  router.push({ pathname: '/bills/list', params });
}

export function CashReport({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  // The screen's gutter and the card's padding, on both sides.
  const chartWidth = useWindowDimensions().width - 4 * spacing.gutter;
  const query = useReport(month);
  const report = query.data;
  if (!report) return <QueryPlaceholder query={query} />;

  const { months } = report;
  const previous = months.at(-2);

  if (months.every(({ incomeCents, expenseCents }) => incomeCents === 0 && expenseCents === 0)) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('bills.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={{
          label: t('reports.openReconciliation'),
          onPress: () => router.navigate('/reconciliation'),
        }}
      />
    );
  }
  return (
    <>
      <MetricCard
        label={t('reports.profit')}
        cents={report.profitCents}
        previousCents={previous?.profitCents}
        edgeColor={colors.profit}
        isLarge
      />
      <View style={styles.metrics}>
        <MetricCard
          label={t('reports.income')}
          cents={report.incomeCents}
          previousCents={previous?.incomeCents}
          edgeColor={colors.income}
        />
        <MetricCard
          label={t('reports.expense')}
          cents={report.expenseCents}
          previousCents={previous?.expenseCents}
          edgeColor={colors.expense}
        />
      </View>
      <Card title={t('reports.barChartTitle')}>
        <AppText variant="caption">{t('reports.barChartHint')}</AppText>
        <MonthlyBarChart key={month} months={months} opensAtLastMonth onSelectBar={openBarBills} />
      </Card>
      <Card title={t('reports.lineChartTitle')}>
        <ProfitLineChart months={months} width={chartWidth} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
