import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { formatShortMonth } from '@/utils/format';
import type { BillFilterState } from './useBillFilter';

/** Switches a month's list between the bills paid in it and the bills of its period. */
export function MonthBasisChips({ filter, updateFilter }: BillFilterState): ReactNode {
  const { t } = useTranslation();
  const month = filter.paidMonth ?? filter.periodMonth;
  if (!month) return null;
  const monthName = formatShortMonth(month);
  return (
    <ChipGroup
      options={[
        { value: 'paidMonth', label: t('bills.paidInMonth', { monthName }) },
        { value: 'periodMonth', label: t('bills.billedForMonth', { monthName }) },
      ]}
      value={filter.paidMonth ? 'paidMonth' : 'periodMonth'}
      onChange={(field) =>
        updateFilter({
          paidMonth: undefined,
          periodMonth: undefined,
          status: undefined,
          [field]: month,
        })
      }
    />
  );
}
