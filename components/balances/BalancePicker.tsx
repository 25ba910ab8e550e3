import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { useBalanceList } from '@/hooks/useBalances';
import { formatMoney, joinDetails } from '@/utils/format';
import { toBalanceRow, type BalanceRow } from './balanceRows';

interface BalancePickerProps extends PickerProps<BalanceRow> {
  kind: BillKind;
}

/** Picks one of the counterparties that have unpaid bills of `kind`. */
export function BalancePicker({ kind, ...props }: BalancePickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useBalanceList({ kind, search });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items.map((balance) => toBalanceRow(kind, balance))}
      search={search}
      onSearch={setSearch}
      describeItem={({ name, billCount, outstandingCents }) => ({
        title: name,
        subtitle: joinDetails(
          formatMoney(outstandingCents),
          t('balances.unpaidBillCount', { count: billCount }),
        ),
      })}
      emptyMessage={t('balances.emptyMessage')}
    />
  );
}
