import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { RecordList } from '@/components/shared/RecordList';
import { SearchBar } from '@/components/ui/SearchBar';
import { useBalanceList } from '@/hooks/useBalances';
import { BalanceCard } from './BalanceCard';
import { toBalanceRow } from './balanceRows';

interface BalanceListProps {
  kind: BillKind;
  statementMonth: string;
  header: ReactNode;
}

export function BalanceList({ kind, statementMonth, header }: BalanceListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useBalanceList({ kind, search });
  return (
    <RecordList
      query={query}
      items={query.data?.items.map((balance) => toBalanceRow(kind, balance))}
      renderItem={(balance) => (
        <BalanceCard kind={kind} balance={balance} statementMonth={statementMonth} />
      )}
      header={
        <>
          {header}
          <SearchBar placeholder={t('balances.searchPlaceholder')} onSearch={setSearch} />
        </>
      }
      emptyState={{
        icon: 'checkmark-done-outline',
        title: t('balances.emptyTitle'),
        message: t('balances.emptyMessage'),
      }}
      isFiltered={search !== undefined}
    />
  );
}
