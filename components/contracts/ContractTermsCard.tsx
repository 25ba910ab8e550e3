import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { ContractDetail } from '@/services/api/contracts';

interface ContractLinkRowProps {
  label: string;
  id: string | null;
  number: string | null;
}

function ContractLinkRow({ label, id, number }: ContractLinkRowProps): ReactNode {
  if (!id) return null;
  return (
    <InfoRow label={label} onPress={() => router.push(`/contracts/${id}`)}>
      {number}
    </InfoRow>
  );
}

export function ContractTermsCard({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = contract;
  return (
    <Card title={t('contracts.terms')} accessory={<StatusBadge status={contract.status} />}>
      <InfoRow
        label={t('clients.client')}
        onPress={() => router.push(`/clients/${contract.clientId}`)}
      >
        {contract.clientName}
      </InfoRow>
      {contract.storeId && (
        <InfoRow
          label={t('stores.store')}
          onPress={() => router.push(`/stores/${contract.storeId}`)}
        >
          {contract.storeName}
        </InfoRow>
      )}
      <ContractLinkRow
        label={t('contracts.parent')}
        id={contract.parentId}
        number={contract.parentNumber}
      />
      <ContractLinkRow
        label={t('contracts.renewedFrom')}
        id={contract.renewedFromId}
        number={contract.renewedFromNumber}
      />
      <ContractLinkRow
        label={t('contracts.renewedAs')}
        id={contract.renewalId}
        number={contract.renewalNumber}
      />
      <InfoRow label={t('common.roles.partner')}>
        {contract.partnerName ?? t('common.none')}
      </InfoRow>
      <InfoRow label={t('contracts.term')}>
        {t('contracts.termRange', { startDate, endDate })}
      </InfoRow>
      <InfoRow label={t('contracts.cycle')}>{t(`contracts.cycles.${contract.cycle}`)}</InfoRow>
      <InfoRow label={t('contracts.paymentTermDays')}>{String(contract.paymentTermDays)}</InfoRow>
      <InfoRow label={t('contracts.clientFee')}>
        <MoneyText cents={contract.clientFeeCents} />
      </InfoRow>
      <InfoRow label={t('contracts.payable')}>
        <MoneyText cents={contract.payableCents} />
      </InfoRow>
      <InfoRow label={t('contracts.share')}>{`${contract.partnerSharePct}%`}</InfoRow>
    </Card>
  );
}
