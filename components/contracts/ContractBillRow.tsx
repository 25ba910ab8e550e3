import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillStatus } from '@domain/enums';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { ContractDetail } from '@/services/api/contracts';
import { formatMonth } from '@/utils/format';

interface ContractBillRowProps {
  bill: ContractDetail['keptBills'][number] & { status?: BillStatus };
}

export function ContractBillRow({ bill }: ContractBillRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, periodMonth, amountCents, paidCents, status } = bill;
  return (
    <ListRow
      title={t(`bills.kinds.${kind}`)}
      subtitle={`${formatMonth(periodMonth)}\n${t('contracts.billAmounts', { amountCents, paidCents })}`}
      accessory={status && <StatusBadge status={status} />}
      onPress={() => router.push(`/bills/${id}`)}
    />
  );
}
