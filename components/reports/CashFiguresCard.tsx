import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CashFigures, CashFlow } from '@domain/cashFlow';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { SERIES } from './chartAxis';

interface CashFiguresCardProps {
  title?: string;
  figures: CashFigures;
  /** Shows only this figure. */
  cashFlow?: CashFlow;
}

export function CashFiguresCard({ title, figures, cashFlow }: CashFiguresCardProps): ReactNode {
  const { t } = useTranslation();
  const visibleSeries = cashFlow ? [cashFlow] : SERIES;
  return (
    <Card title={title}>
      {visibleSeries.map((series) => (
        <InfoRow key={series} label={t(`reports.${series}`)}>
          <MoneyText
            cents={figures[`${series}Cents`]}
            variant={series === visibleSeries.at(-1) ? 'title' : 'body'}
          />
        </InfoRow>
      ))}
    </Card>
  );
}
