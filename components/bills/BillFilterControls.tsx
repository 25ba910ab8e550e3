import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_STATUSES } from '@domain/enums';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { SearchBar } from '@/components/ui/SearchBar';
import type { BillFilterState } from './useBillFilter';

export function BillFilterControls({ filter, updateFilter }: BillFilterState): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchBar
        placeholder={t('bills.searchPlaceholder')}
        onSearch={(search) => updateFilter({ search })}
      />
      <StatusFilter
        statuses={BILL_STATUSES}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
    </>
  );
}
