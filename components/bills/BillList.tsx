import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '@/components/shared/RecordList';
import { AppText } from '@/components/ui/AppText';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/useQueries';
import type { Bill, BillFilter, BillPage } from '@/services/api/bills';

/** Without `bill`, the row is the heading of `periodMonth`. */
interface BillRow {
  id: string;
  periodMonth: string;
  bill?: Bill;
}

interface BillListProps {
  query: PagedQuery<BillPage>;
  /** The filter of `query`. */
  filter: BillFilter;
  header?: ReactElement;
  emptyState?: Partial<EmptyStateProps>;
  renderBill: (bill: Bill) => ReactElement;
}

function buildRows(bills: Bill[], hasMonthHeadings: boolean): BillRow[] {
  return bills.flatMap((bill, index) => {
    const { id, periodMonth } = bill;
    const row = { id, periodMonth, bill };
    const isFirstOfMonth = periodMonth !== bills[index - 1]?.periodMonth;
    return hasMonthHeadings && isFirstOfMonth ? [{ id: periodMonth, periodMonth }, row] : [row];
  });
}

/** A list of bills, with a heading for each period unless the filter names one. */
export function BillList({
  query,
  filter,
  header,
  emptyState,
  renderBill,
}: BillListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordList
      query={query}
      items={query.data && buildRows(query.data.items, !filter.periodMonth)}
      getItemType={({ bill }) => (bill ? 'bill' : 'heading')}
      renderItem={({ bill, periodMonth }) =>
        bill ? (
          renderBill(bill)
        ) : (
          <AppText variant="label" role="heading" color={colors.textSecondary}>
            {t('bills.periodHeading', { month: periodMonth })}
          </AppText>
        )
      }
      header={header}
      emptyState={{ icon: 'receipt-outline', title: t('bills.emptyTitle'), ...emptyState }}
      isFiltered={Boolean(filter.search ?? filter.status)}
    />
  );
}
