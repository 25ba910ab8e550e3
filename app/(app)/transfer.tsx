import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferFields } from '@/components/bills/TransferFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { AllocationCard } from '@/components/transfer/AllocationCard';
import { TransferAmountField } from '@/components/transfer/TransferAmountField';
import { createTransferSchema } from '@/components/transfer/transferSchema';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { Notice } from '@/components/ui/Notice';
import { useRecordBatchPayment, useUnpaidBills } from '@/hooks/useBalances';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Counterparty } from '@/services/api/balances';
import type { ResultOf } from '@/services/api/types';
import { getToday } from '@/utils/companyTime';
import { navigateBack } from '@/utils/navigation';

interface TransferFormProps {
  counterparty: Counterparty;
  unpaidBills: ResultOf<'listUnpaidBills'>;
}

function TransferForm({
  counterparty: { kind, clientId, partnerId },
  unpaidBills,
}: TransferFormProps): ReactNode {
  const { t } = useTranslation();
  const { counterpartyName, bills, billCount, outstandingCents } = unpaidBills;
  const form = useSubmitForm({
    draftKey: `transfer/${clientId ?? partnerId ?? kind}`,
    schema: createTransferSchema(unpaidBills),
    // The amount is not prefilled, because it must be the one on the bank's record.
    defaultValues: { amountCents: '', paidOn: getToday(), reference: '', adjustments: {} },
    write: useRecordBatchPayment(),
    successMessage: ({ paymentCount }) => t('balances.transfer.recorded', { count: paymentCount }),
    onSuccess: navigateBack,
  });
  const { control } = form;

  return (
    <FormScreen
      section="bills"
      title={t('balances.transfer.action')}
      subtitle={t(`bills.tabs.${kind}`)}
      form={form}
      submitLabel={t('common.save')}
    >
      <Card title={counterpartyName}>
        <InfoRow label={t('balances.unpaidBillCount', { count: billCount })}>
          <MoneyText cents={outstandingCents} variant="title" />
        </InfoRow>
      </Card>
      {billCount > bills.length && (
        <Notice
          tone="amber"
          message={t('balances.transfer.limitNotice', { limit: bills.length })}
        />
      )}
      {billCount === 0 && <Notice message={t('balances.transfer.nothingUnpaid')} />}
      <TransferAmountField control={control} unpaidBills={unpaidBills} />
      <TransferFields control={control} />
      {bills.length > 0 && <AllocationCard control={control} bills={bills} />}
    </FormScreen>
  );
}

export default function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  const { kind, clientId, partnerId } = useLocalSearchParams<Counterparty>();
  const counterparty = { kind, clientId, partnerId };
  const query = useUnpaidBills(counterparty);
  if (query.data) return <TransferForm counterparty={counterparty} unpaidBills={query.data} />;
  return <PlaceholderScreen section="bills" title={t('balances.transfer.action')} query={query} />;
}
