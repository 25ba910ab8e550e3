import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumCashFigures } from '@domain/cashFlow';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { Notice } from '@/components/ui/Notice';
import { useForecast } from '@/hooks/useReports';
import { formatMonth } from '@/utils/format';
import { CashFiguresCard } from './CashFiguresCard';
import { MonthlyBarChart } from './MonthlyBarChart';

export function ForecastReport(): ReactNode {
  const { t } = useTranslation();
  const query = useForecast();
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { months } = query.data;
  const totals = sumCashFigures(months);
  if (totals.incomeCents === 0 && totals.expenseCents === 0) {
    return (
      <EmptyState
        icon="trending-up-outline"
        title={t('reports.forecast.emptyTitle')}
        message={t('reports.forecast.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Notice tone="purple" message={t('reports.forecast.explanation')} />
      <CashFiguresCard title={t('reports.forecast.totalsTitle')} figures={totals} />
      <Card title={t('reports.forecast.chartTitle')}>
        <MonthlyBarChart months={months} />
      </Card>
      <Card title={t('reports.forecast.monthsTitle')}>
        {months.map((figures) => (
          <Fragment key={figures.month}>
            <Divider />
            <View>
              <InfoRow label={formatMonth(figures.month)}>
                <MoneyText cents={figures.profitCents} />
              </InfoRow>
              <AppText variant="caption">{t('reports.forecast.monthDetails', figures)}</AppText>
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
