import { useState } from 'react';
import type { BillFilter } from '@/services/api/bills';

export interface BillFilterState<Filter extends BillFilter = BillFilter> {
  filter: Filter;
  updateFilter: (changes: BillFilter) => void;
}

export function useBillFilter<Filter extends BillFilter>(
  initialFilter: Filter,
): BillFilterState<Filter> {
  const [filter, setFilter] = useState(initialFilter);
  return {
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
