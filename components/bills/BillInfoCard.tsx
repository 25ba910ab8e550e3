import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { Bill } from '@/services/api/bills';
import { formatDate } from '@/utils/format';
import { ReceivableStatusLine } from './ReceivableStatusLine';
import { useBillTitle } from './useBillTitle';

export function BillInfoCard({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const isClientInTitle = useBillTitle(bill) === bill.clientName;
  return (
    <Card title={t(`bills.kinds.${bill.kind}`)} accessory={<StatusBadge status={bill.status} />}>
      <InfoRow
        label={t('contracts.contract')}
        onPress={() => router.push(`/contracts/${bill.contractId}`)}
      >
        {bill.contractNumber}
      </InfoRow>
      {!isClientInTitle && <InfoRow label={t('bills.client')}>{bill.clientName}</InfoRow>}
      {bill.storeName !== null && <InfoRow label={t('bills.store')}>{bill.storeName}</InfoRow>}
      <InfoRow label={t('bills.dueDate')}>{formatDate(bill.dueDate)}</InfoRow>
      <InfoRow label={t(`bills.totals.${bill.kind}.due`)}>
        <MoneyText cents={bill.amountCents} />
      </InfoRow>
      <InfoRow label={t(`bills.totals.${bill.kind}.paid`)}>
        <MoneyText cents={bill.paidCents} />
      </InfoRow>
      {bill.writtenOffOn !== null && (
        <InfoRow label={t('bills.writeOff.writtenOffOn', { date: bill.writtenOffOn })}>
          <MoneyText cents={bill.writtenOffCents} />
        </InfoRow>
      )}
      <Divider />
      <InfoRow label={t(`bills.totals.${bill.kind}.outstanding`)}>
        <MoneyText cents={bill.balanceCents} variant="title" />
      </InfoRow>
      <ReceivableStatusLine bill={bill} />
    </Card>
  );
}
