import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContractProfit } from '@domain/profit';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';

interface ProfitCardProps {
  title: string;
  /** A partner gets no company profit, and a form without dates has no whole-term figures. */
  profit: Partial<ContractProfit> & Pick<ContractProfit, 'partnerShareCents'>;
  hasPartner: boolean;
}

export function ProfitCard({ title, profit, hasPartner }: ProfitCardProps): ReactNode {
  const { t } = useTranslation();
  const { partnerShareCents, profitPerCycleCents, termProfitCents, cycleCount = 0 } = profit;
  return (
    <Card title={title}>
      <InfoRow label={t('contracts.sharePerCycle')}>
        <MoneyText cents={partnerShareCents} />
      </InfoRow>
      {profitPerCycleCents !== undefined && (
        <InfoRow label={t('contracts.profitPerCycle')}>
          <MoneyText cents={profitPerCycleCents} />
        </InfoRow>
      )}
      {termProfitCents !== undefined && cycleCount > 0 && (
        <>
          <Divider />
          <InfoRow label={t('contracts.termProfit', { count: cycleCount })}>
            <MoneyText cents={termProfitCents} variant="title" color={colors.success} />
          </InfoRow>
        </>
      )}
      {profitPerCycleCents !== undefined && profitPerCycleCents < 0 && (
        <Notice tone="red" message={t('contracts.lossWarning')} />
      )}
      {!hasPartner && partnerShareCents > 0 && (
        <Notice tone="amber" message={t('contracts.companyKeepsShare', { partnerShareCents })} />
      )}
    </Card>
  );
}
