import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors } from '@/constants/theme';
import type { ContractDetail } from '@/services/api/contracts';
import { ContractRow } from './ContractRow';
import { ExpandableRows } from '@/components/shared/ExpandableRows';

/** A parent's children, and the totals of the parent with its children. */
export function ChildContractsCard({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { children, totals } = contract;
  return (
    <Card title={t('contracts.children')}>
      <ExpandableRows
        items={children}
        renderItem={(child) => <ContractRow key={child.id} contract={child} />}
      />
      <Divider />
      <AppText variant="bodyStrong">{t('contracts.totals')}</AppText>
      <AppText variant="caption">{t('contracts.totalsHint')}</AppText>
      <InfoRow label={t('contracts.clientFee')}>
        <MoneyText cents={totals.clientFeeCents} />
      </InfoRow>
      <InfoRow label={t('contracts.payable')}>
        <MoneyText cents={totals.payableCents} />
      </InfoRow>
      <InfoRow label={t('contracts.totalShare')}>
        <MoneyText cents={totals.partnerShareCents} />
      </InfoRow>
      {totals.profitCents !== undefined && (
        <InfoRow label={t('contracts.totalProfit')}>
          <MoneyText cents={totals.profitCents} variant="heading" color={colors.success} />
        </InfoRow>
      )}
    </Card>
  );
}
