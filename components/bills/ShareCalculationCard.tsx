import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { Bill } from '@/services/api/bills';

export function ShareCalculationCard({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  if (!bill.shareBasis) {
    return (
      <Card title={t('bills.share.title')}>
        <AppText variant="secondary">{t('bills.share.manual')}</AppText>
      </Card>
    );
  }

  const { clientFeeCents, payableCents, partnerSharePct } = bill.shareBasis;
  const marginCents = clientFeeCents - payableCents;
  return (
    <Card title={t('bills.share.title')}>
      <InfoRow label={t('contracts.clientFee')}>
        <MoneyText cents={clientFeeCents} variant="body" />
      </InfoRow>
      <InfoRow label={t('bills.share.payable')}>
        <MoneyText cents={payableCents} variant="body" />
      </InfoRow>
      <InfoRow label={t('bills.share.margin')}>
        <MoneyText cents={marginCents} variant="body" />
      </InfoRow>
      <Divider />
      <InfoRow label={t('bills.share.result', { partnerSharePct })}>
        <MoneyText cents={bill.amountCents} />
      </InfoRow>
      <AppText variant="caption">
        {t(marginCents < 0 ? 'bills.share.noMargin' : 'bills.share.rounding')}
      </AppText>
    </Card>
  );
}
