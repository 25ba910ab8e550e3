import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import type { Bill } from '@/services/api/bills';

/** The calculation of a share bill in one line. */
export function ShareFormulaLine({ shareBasis }: Pick<Bill, 'shareBasis'>): ReactNode {
  const { t } = useTranslation();

  function describeCalculation(): string {
    if (!shareBasis) return t('bills.share.manual');
    if (shareBasis.clientFeeCents < shareBasis.payableCents) return t('bills.share.noMargin');
    return t('bills.share.formula', shareBasis);
  }

  return <IconLine icon="calculator-outline" text={describeCalculation()} />;
}
