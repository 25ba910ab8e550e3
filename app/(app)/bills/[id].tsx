import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPaymentModal } from '@/components/bills/RecordPaymentModal';
import { SettleBillModal } from '@/components/bills/SettleBillModal';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { WriteButton } from '@/components/shared/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useBill } from '@/hooks/useBills';
import { useDialog } from '@/hooks/useDialog';
import { formatDate, formatMonth, joinDetails } from '@/utils/format';

export default function BillDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBill(id);
  const canPay = useHasPermission('bill.write');
  const { dialogName, openDialog, closeDialog } = useDialog<'payment' | 'settle'>();
  const bill = query.data;
  if (!bill) return <PlaceholderScreen section="bills" title={t('bills.bill')} query={query} />;

  return (
    <Screen
      section="bills"
      title={bill.partnerName ?? bill.clientName}
      subtitle={formatMonth(bill.periodMonth)}
    >
      <ScreenContent>
        <Card
          title={t(`bills.kinds.${bill.kind}`)}
          accessory={<StatusBadge status={bill.status} />}
        >
          <InfoRow
            label={t('contracts.contract')}
            onPress={() => router.push(`/contracts/${bill.contractId}`)}
          >
            {bill.contractNumber}
          </InfoRow>
          <InfoRow label={t('bills.dueDate')}>{formatDate(bill.dueDate)}</InfoRow>
          <InfoRow label={t(`bills.totals.${bill.kind}.due`)}>
            <MoneyText cents={bill.amountCents} />
          </InfoRow>
          <InfoRow label={t(`bills.totals.${bill.kind}.paid`)}>
            <MoneyText cents={bill.paidCents} />
          </InfoRow>
          <Divider />
          <InfoRow label={t(`bills.totals.${bill.kind}.outstanding`)}>
            <MoneyText cents={bill.balanceCents} variant="title" />
          </InfoRow>
        </Card>
        <Card title={t('bills.payments')}>
          {bill.payments.length === 0 && (
            <AppText variant="secondary">{t('bills.noPayments')}</AppText>
          )}
          {bill.payments.map((payment) => (
            <ListRow
              key={payment.id}
              title={formatDate(payment.paidOn)}
              subtitle={joinDetails(payment.reference, payment.recordedByName)}
              accessory={<MoneyText cents={payment.amountCents} />}
            />
          ))}
        </Card>
      </ScreenContent>
      {canPay && bill.balanceCents > 0 && (
        <ScreenFooter>
          <Columns>
            <WriteButton
              variant="outline"
              label={t('bills.settle')}
              onPress={() => openDialog('settle')}
            />
            <WriteButton label={t('bills.recordPayment')} onPress={() => openDialog('payment')} />
          </Columns>
        </ScreenFooter>
      )}
      {dialogName === 'payment' && <RecordPaymentModal bill={bill} onClose={closeDialog} />}
      {dialogName === 'settle' && <SettleBillModal bill={bill} onClose={closeDialog} />}
    </Screen>
  );
}
