import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { Contract } from '@/services/api/contracts';
import { joinDetails } from '@/utils/format';

export function ContractCard({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = contract;
  return (
    <Card
      title={contract.number}
      accessory={<StatusBadge status={contract.status} />}
      onPress={() => router.push(`/contracts/${contract.id}`)}
    >
      <IconLine
        icon="business-outline"
        text={joinDetails(contract.clientName, contract.storeName)}
      />
      <IconLine icon="calendar-outline" text={t('contracts.termRange', { startDate, endDate })} />
      <InfoRow label={t(`contracts.cycles.${contract.cycle}`)}>
        <MoneyText cents={contract.clientFeeCents} variant="heading" />
      </InfoRow>
    </Card>
  );
}
