import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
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
      <DetailRow
        label={t('contracts.contract')}
        onPress={() => router.push(`/contracts/${bill.contractId}`)}
      >
        {bill.contractNumber}
      </DetailRow>
      {!isClientInTitle && <DetailRow label={t('clients.client')}>{bill.clientName}</DetailRow>}
      {bill.storeName !== null && <DetailRow label={t('stores.store')}>{bill.storeName}</DetailRow>}
      <DetailRow label={t('bills.dueDate')}>{formatDate(bill.dueDate)}</DetailRow>
      <DetailRow label={t(`bills.totals.${bill.kind}.due`)}>
        <MoneyText cents={bill.amountCents} />
      </DetailRow>
      <DetailRow label={t(`bills.totals.${bill.kind}.paid`)}>
        <MoneyText cents={bill.paidCents} />
      </DetailRow>
      {bill.writtenOffOn !== null && (
        <DetailRow label={t('bills.writeOff.writtenOffOn', { date: bill.writtenOffOn })}>
          <MoneyText cents={bill.writtenOffCents} />
        </DetailRow>
      )}
      <Divider />
      <DetailRow label={t(`bills.totals.${bill.kind}.outstanding`)}>
        <MoneyText cents={bill.balanceCents} variant="title" />
      </DetailRow>
      <ReceivableStatusLine bill={bill} />
    </Card>
  );
}
