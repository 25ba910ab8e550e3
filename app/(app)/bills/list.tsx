import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CASH_FLOWS, KINDS_BY_CASH_FLOW } from '@domain/cashFlow';
import { BILL_STATUSES } from '@domain/enums';
import { BillCard } from '@/components/bills/BillCard';
import { parseBillFilter } from '@/components/bills/billFilterParams';
import { BillList } from '@/components/bills/BillList';
import { BillTotalsCard } from '@/components/bills/BillTotalsCard';
import { MonthBasisChips } from '@/components/bills/MonthBasisChips';
import { MonthPayments } from '@/components/bills/MonthPayments';
import { PaymentButtons } from '@/components/bills/PaymentButtons';
import { PaymentDialogHost } from '@/components/bills/PaymentDialogHost';
import { useBillExport } from '@/components/bills/useBillExport';
import { CashFiguresCard } from '@/components/reports/CashFiguresCard';
import { Screen } from '@/components/shared/Screen';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useBillList } from '@/hooks/useBills';
import type { BillFilter, BillPage } from '@/services/api/bills';
import { formatDate, formatMonth, joinDetails } from '@/utils/format';

function updateFilter(changes: BillFilter): void {
  router.setParams(changes);
}

function ListTotals({ filter, page }: { filter: BillFilter; page: BillPage }): ReactNode {
  if (page.paidMonthFigures) {
    return <CashFiguresCard figures={page.paidMonthFigures} cashFlow={filter.cashFlow} />;
  }
  // A list that mixes income and expense has no meaningful sum.
  const kind = filter.kind ?? (filter.cashFlow && KINDS_BY_CASH_FLOW[filter.cashFlow][0]);
  return kind && <BillTotalsCard kind={kind} page={page} />;
}

/** The bills behind a report's bar or a reminder. The route's params are the filters of `GET /bills`. */
export default function FilteredBillsScreen(): ReactNode {
  const { t } = useTranslation();
  const filter = parseBillFilter(useLocalSearchParams());
  const query = useBillList(filter);
  const exportAction = useBillExport(filter);
  const month = filter.paidMonth ?? filter.periodMonth;
  const dueDates = [...new Set([filter.dueDateFrom, filter.dueDateTo])].filter(
    (date) => date !== undefined,
  );

  return (
    <Screen
      section="bills"
      title={filter.kind ? t(`bills.tabs.${filter.kind}`) : t('common.tabs.bills')}
      subtitle={joinDetails(
        month && formatMonth(month),
        dueDates.length > 0 && t('bills.dueOn', { date: dueDates.map(formatDate).join(' – ') }),
        filter.search,
      )}
      actions={[exportAction]}
    >
      {!filter.kind && (
        <UnderlinedTabs
          options={[
            ...CASH_FLOWS.map((value) => ({ value, label: t(`reports.${value}`) })),
            { value: undefined, label: t('common.all') },
          ]}
          value={filter.cashFlow}
          onChange={(cashFlow) => updateFilter({ cashFlow })}
        />
      )}
      <BillList
        query={query}
        filter={filter}
        header={
          <>
            <MonthBasisChips filter={filter} updateFilter={updateFilter} />
            {!filter.paidMonth && (
              <StatusFilter
                statuses={BILL_STATUSES}
                value={filter.status}
                onChange={(status) => updateFilter({ status })}
              />
            )}
            {query.data && <ListTotals filter={filter} page={query.data} />}
          </>
        }
        renderBill={(bill) => (
          <BillCard bill={bill} showsKind={!filter.kind}>
            {filter.paidMonth ? <MonthPayments bill={bill} /> : <PaymentButtons bill={bill} />}
          </BillCard>
        )}
      />
      <PaymentDialogHost bills={query.data?.items} />
    </Screen>
  );
}
