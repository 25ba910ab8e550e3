import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeWidth } from '@domain/textInput';
import type { FieldProps } from '@/components/form/FieldFrame';
import { ExpandableRows } from '@/components/shared/ExpandableRows';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { SearchBar } from '@/components/ui/SearchBar';
import { colors } from '@/constants/theme';
import type { UnpaidBill } from '@/services/api/balances';
import { joinDetails } from '@/utils/format';
import { amountField } from '@/utils/formFields';
import { allocateTransfer } from './allocation';
import { AllocationRow } from './AllocationRow';
import type { TransferFormValues } from './transferSchema';

interface AllocationCardProps extends Pick<FieldProps<TransferFormValues>, 'control'> {
  bills: UnpaidBill[];
}

function matchesSearch({ contractNumber, storeName }: UnpaidBill, search: string): boolean {
  return normalizeWidth(joinDetails(contractNumber, storeName))
    .toLowerCase()
    .includes(normalizeWidth(search).toLowerCase());
}

export function AllocationCard({ control, bills }: AllocationCardProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const { value: adjustments, onChange: setAdjustments } = useController({
    control,
    name: 'adjustments',
  }).field;
  const transferCents = amountField.safeParse(useWatch({ control, name: 'amountCents' })).data ?? 0;
  const { centsByBillId, unallocatedCents } = allocateTransfer(bills, transferCents, adjustments);
  const paidBillCount = [...centsByBillId.values()].filter((cents) => cents > 0).length;

  return (
    <Card
      title={t('balances.transfer.allocation')}
      accessory={
        Object.keys(adjustments).length > 0 && (
          <Button
            variant="link"
            label={t('balances.transfer.reset')}
            onPress={() => setAdjustments({})}
          />
        )
      }
    >
      <AppText variant="secondary">{t('balances.transfer.allocationHint')}</AppText>
      <InfoRow label={t('balances.transfer.allocatedTo', { count: paidBillCount })}>
        <MoneyText cents={transferCents - unallocatedCents} />
      </InfoRow>
      {unallocatedCents !== 0 && (
        <InfoRow label={t('balances.transfer.unallocated')}>
          <MoneyText cents={unallocatedCents} color={colors.danger} />
        </InfoRow>
      )}
      <SearchBar placeholder={t('balances.transfer.searchPlaceholder')} onSearch={setSearch} />
      <ExpandableRows
        items={search ? bills.filter((bill) => matchesSearch(bill, search)) : bills}
        renderItem={(bill) => (
          <AllocationRow
            key={bill.id}
            bill={bill}
            allocatedCents={centsByBillId.get(bill.id) ?? 0}
            adjustment={adjustments[bill.id]}
            onAdjust={(text) => setAdjustments({ ...adjustments, [bill.id]: text })}
          />
        )}
      />
    </Card>
  );
}
