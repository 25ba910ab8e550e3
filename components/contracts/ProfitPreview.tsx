import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { calculateContractProfit, calculateCycleProfit } from '@domain/profit';
import type { FieldProps } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { contractSchema, type ContractFormValues } from './contractSchema';
import { ProfitCard } from './ProfitCard';

const amountsSchema = z.pick(contractSchema, {
  clientFeeCents: true,
  payableCents: true,
  partnerSharePct: true,
});
const termSchema = z.pick(contractSchema, { startDate: true, endDate: true, cycle: true });

/** Watches the form itself, so that a keystroke renders only its field and this preview. */
export function ProfitPreview({
  control,
}: Pick<FieldProps<ContractFormValues>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const amounts = amountsSchema.safeParse(values).data;
  const term = termSchema.safeParse(values).data;

  if (!amounts) {
    return (
      <Card title={t('contracts.profitPreview')}>
        <AppText variant="secondary">{t('contracts.profitPreviewHint')}</AppText>
      </Card>
    );
  }
  const profit = term
    ? calculateContractProfit({ ...amounts, ...term })
    : calculateCycleProfit(amounts);
  return (
    <ProfitCard
      title={t('contracts.profitPreview')}
      profit={profit}
      hasPartner={Boolean(values.partnerId)}
    />
  );
}
