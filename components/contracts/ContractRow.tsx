import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { Contract } from '@/services/api/contracts';

export function ContractRow({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const { id, number, cycle, clientFeeCents, status } = contract;
  return (
    <ListRow
      title={number}
      subtitle={t(`contracts.feePerCycle.${cycle}`, { clientFeeCents })}
      accessory={<StatusBadge status={status} />}
      onPress={() => router.push(`/contracts/${id}`)}
    />
  );
}
