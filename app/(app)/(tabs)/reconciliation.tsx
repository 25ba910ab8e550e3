import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_KINDS, type BillKind } from '@domain/enums';
import { BalanceList } from '@/components/balances/BalanceList';
import { ReconciliationToolbar } from '@/components/balances/ReconciliationToolbar';
import { TransferButton } from '@/components/balances/TransferButton';
import { BillCard } from '@/components/bills/BillCard';
import { BillFilterControls } from '@/components/bills/BillFilterControls';
import { BillList } from '@/components/bills/BillList';
import { BillTotalsCard } from '@/components/bills/BillTotalsCard';
import { GenerateBillsModal } from '@/components/bills/GenerateBillsModal';
import { PaymentButtons } from '@/components/bills/PaymentButtons';
import { PaymentDialogHost } from '@/components/bills/PaymentDialogHost';
import { PeriodFilterSheet } from '@/components/bills/PeriodFilterSheet';
import { UnbilledMonthsNotice } from '@/components/bills/UnbilledMonthsNotice';
import { useBillExport } from '@/components/bills/useBillExport';
import { useBillFilter } from '@/components/bills/useBillFilter';
import type { HeaderAction } from '@/components/shared/Header';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { TabScreen } from '@/components/shared/TabScreen';
import { WriteButton } from '@/components/shared/WriteButton';
import { Columns } from '@/components/ui/Columns';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useBillList } from '@/hooks/useBills';
import { useDialog } from '@/hooks/useDialog';
import type { BillFilter } from '@/services/api/bills';
import { getCurrentMonth } from '@/utils/companyTime';
import { formatMonth } from '@/utils/format';

export default function ReconciliationScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getCurrentMonth();
  const { filter, updateFilter } = useBillFilter<BillFilter & { kind: BillKind }>({
    kind: 'receivable',
    periodMonth: currentMonth,
  });
  const { dialogName, openDialog, closeDialog } = useDialog<'month' | 'generate'>();
  const query = useBillList(filter);
  const exportAction = useBillExport(filter);
  const [isGrouped, setIsGrouped] = useState(false);
  const { kind, periodMonth } = filter;
  const selectedMonth = periodMonth ?? currentMonth;

  function changeGrouping(shouldGroup: boolean): void {
    // Each view has its own search bar, which starts empty.
    updateFilter({ search: undefined });
    setIsGrouped(shouldGroup);
  }

  function reviewMonth(month: string): void {
    updateFilter({ periodMonth: month });
    openDialog('generate');
  }

  const toolbar = (
    <ReconciliationToolbar
      kind={kind}
      statementMonth={selectedMonth}
      isGrouped={isGrouped}
      onGroupedChange={changeGrouping}
    />
  );
  const monthAction: HeaderAction = {
    icon: 'calendar',
    label: t('common.chooseMonth'),
    onPress: () => openDialog('month'),
  };

  return (
    <TabScreen
      name="reconciliation"
      section="bills"
      subtitle={periodMonth && !isGrouped ? formatMonth(periodMonth) : t('common.allMonths')}
      actions={isGrouped ? [] : [monthAction, exportAction]}
    >
      <UnderlinedTabs
        options={BILL_KINDS.map((value) => ({ value, label: t(`bills.tabs.${value}`) }))}
        value={kind}
        onChange={(value) => updateFilter({ kind: value })}
      />
      {isGrouped ? (
        <BalanceList kind={kind} statementMonth={selectedMonth} header={toolbar} />
      ) : (
        <BillList
          query={query}
          filter={filter}
          header={
            <>
              {toolbar}
              <UnbilledMonthsNotice onReview={reviewMonth} />
              <BillFilterControls filter={filter} updateFilter={updateFilter} />
              {query.data && <BillTotalsCard kind={kind} page={query.data} />}
            </>
          }
          emptyState={{ message: t('bills.emptyMessage') }}
          renderBill={(bill) => (
            <BillCard bill={bill}>
              <PaymentButtons bill={bill} />
            </BillCard>
          )}
        />
      )}
      <ScreenFooter>
        <Columns>
          <WriteButton
            variant="outline"
            label={
              selectedMonth === currentMonth
                ? t('bills.generateThisMonth')
                : t('bills.generateMonth', { month: selectedMonth })
            }
            onPress={() => openDialog('generate')}
          />
          <TransferButton kind={kind} />
        </Columns>
      </ScreenFooter>
      <PaymentDialogHost bills={query.data?.items} />
      {dialogName === 'month' && (
        <PeriodFilterSheet filter={filter} updateFilter={updateFilter} onClose={closeDialog} />
      )}
      {dialogName === 'generate' && (
        <GenerateBillsModal month={selectedMonth} onClose={closeDialog} />
      )}
    </TabScreen>
  );
}
