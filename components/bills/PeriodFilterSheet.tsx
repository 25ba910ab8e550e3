import type { ReactNode } from 'react';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { getLastBillableMonth } from './billingMonths';
import type { BillFilterState } from './useBillFilter';

interface PeriodFilterSheetProps extends BillFilterState {
  onClose: () => void;
}

export function PeriodFilterSheet({
  filter,
  updateFilter,
  onClose,
}: PeriodFilterSheetProps): ReactNode {
  return (
    <MonthPickerSheet
      value={filter.periodMonth}
      maxMonth={getLastBillableMonth()}
      onSelect={(periodMonth) => updateFilter({ periodMonth })}
      onSelectAll={() => updateFilter({ periodMonth: undefined })}
      onClose={onClose}
    />
  );
}
