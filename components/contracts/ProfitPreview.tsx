import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ContractFormValues } from './contractSchema';
import { ProfitCard } from './ProfitCard';
import { useFormProfit } from './useFormProfit';

/** Watches the form itself, so that a keystroke renders only its field and this preview. */
export function ProfitPreview({
  control,
}: Pick<FieldProps<ContractFormValues>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const profit = useFormProfit(control);
  const partner = useWatch({ control, name: 'partnerId' });

  if (!profit) {
    return (
      <Card title={t('contracts.profitPreview')}>
        <AppText variant="secondary">{t('contracts.profitPreviewHint')}</AppText>
      </Card>
    );
  }
  return (
    <ProfitCard
      title={t('contracts.profitPreview')}
      profit={profit}
      hasPartner={partner !== null}
    />
  );
}
