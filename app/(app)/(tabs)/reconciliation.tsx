import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_KINDS, type BillKind } from '@domain/enums';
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
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { TabScreen } from '@/components/shared/TabScreen';
import { WriteButton } from '@/components/shared/WriteButton';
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
  const generationMonth = filter.periodMonth ?? currentMonth;

  function reviewMonth(periodMonth: string): void {
    updateFilter({ periodMonth });
    openDialog('generate');
  }

  return (
    <TabScreen
      name="reconciliation"
      section="bills"
      subtitle={filter.periodMonth ? formatMonth(filter.periodMonth) : t('common.allMonths')}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
        exportAction,
      ]}
    >
      <UnderlinedTabs
        options={BILL_KINDS.map((value) => ({ value, label: t(`bills.tabs.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => updateFilter({ kind })}
      />
      <BillList
        query={query}
        filter={filter}
        header={
          <>
            <UnbilledMonthsNotice onReview={reviewMonth} />
            <BillFilterControls filter={filter} updateFilter={updateFilter} />
            {query.data && <BillTotalsCard kind={filter.kind} page={query.data} />}
          </>
        }
        emptyState={{ message: t('bills.emptyMessage') }}
        renderBill={(bill) => (
          <BillCard bill={bill}>
            <PaymentButtons bill={bill} />
          </BillCard>
        )}
      />
      <ScreenFooter>
        <WriteButton
          label={
            generationMonth === currentMonth
              ? t('bills.generateThisMonth')
              : t('bills.generateMonth', { month: generationMonth })
          }
          onPress={() => openDialog('generate')}
        />
      </ScreenFooter>
      <PaymentDialogHost bills={query.data?.items} />
      {dialogName === 'month' && (
        <PeriodFilterSheet filter={filter} updateFilter={updateFilter} onClose={closeDialog} />
      )}
      {dialogName === 'generate' && (
        <GenerateBillsModal month={generationMonth} onClose={closeDialog} />
      )}
    </TabScreen>
  );
}
