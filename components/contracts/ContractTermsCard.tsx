import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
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
    <DetailRow label={label} onPress={() => router.push(`/contracts/${id}`)}>
      {number}
    </DetailRow>
  );
}

export function ContractTermsCard({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = contract;
  return (
    <Card title={t('contracts.terms')} accessory={<StatusBadge status={contract.status} />}>
      <DetailRow
        label={t('clients.client')}
        onPress={() => router.push(`/clients/${contract.clientId}`)}
      >
        {contract.clientName}
      </DetailRow>
      {contract.storeId && (
        <DetailRow
          label={t('stores.store')}
          onPress={() => router.push(`/stores/${contract.storeId}`)}
        >
          {contract.storeName}
        </DetailRow>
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
      <DetailRow label={t('common.roles.partner')}>
        {contract.partnerName ?? t('common.none')}
      </DetailRow>
      <DetailRow label={t('contracts.term')}>
        {t('contracts.termRange', { startDate, endDate })}
      </DetailRow>
      <DetailRow label={t('contracts.cycle')}>{t(`contracts.cycles.${contract.cycle}`)}</DetailRow>
      <DetailRow label={t('contracts.paymentTermDays')}>
        {String(contract.paymentTermDays)}
      </DetailRow>
      <DetailRow label={t('contracts.clientFee')}>
        <MoneyText cents={contract.clientFeeCents} />
      </DetailRow>
      <DetailRow label={t('contracts.payable')}>
        <MoneyText cents={contract.payableCents} />
      </DetailRow>
      <DetailRow label={t('contracts.share')}>{`${contract.partnerSharePct}%`}</DetailRow>
    </Card>
  );
}
