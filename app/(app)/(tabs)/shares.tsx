import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillCard } from '@/components/bills/BillCard';
import { BillFilterControls } from '@/components/bills/BillFilterControls';
import { BillList } from '@/components/bills/BillList';
import { BillTotalsCard } from '@/components/bills/BillTotalsCard';
import { PeriodFilterSheet } from '@/components/bills/PeriodFilterSheet';
import { ShareFormulaLine } from '@/components/bills/ShareFormulaLine';
import { useBillExport } from '@/components/bills/useBillExport';
import { useBillFilter } from '@/components/bills/useBillFilter';
import { TabScreen } from '@/components/shared/TabScreen';
import { OwnStatementRow } from '@/components/statements/OwnStatementRow';
import { useBillList } from '@/hooks/useBills';
import { useDialog } from '@/hooks/useDialog';
import type { BillFilter } from '@/services/api/bills';
import { getPreviousMonth } from '@/utils/companyTime';
import { formatMonth } from '@/utils/format';

export default function MySharesScreen(): ReactNode {
  const { t } = useTranslation();
  const { filter, updateFilter } = useBillFilter<BillFilter>({ kind: 'partner_share' });
  const { dialogName, openDialog, closeDialog } = useDialog<'month'>();
  const query = useBillList(filter);
  const exportAction = useBillExport(filter);

  return (
    <TabScreen
      name="shares"
      section="bills"
      subtitle={filter.periodMonth ? formatMonth(filter.periodMonth) : t('common.allMonths')}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
        exportAction,
      ]}
    >
      <BillList
        query={query}
        filter={filter}
        header={
          <>
            <OwnStatementRow month={filter.periodMonth ?? getPreviousMonth()} />
            <BillFilterControls filter={filter} updateFilter={updateFilter} />
            {query.data && <BillTotalsCard kind="partner_share" page={query.data} />}
          </>
        }
        emptyState={{ icon: 'pie-chart-outline', message: t('bills.share.emptyMessage') }}
        renderBill={(bill) => (
          <BillCard bill={bill}>
            <ShareFormulaLine shareBasis={bill.shareBasis} />
          </BillCard>
        )}
      />
      {dialogName === 'month' && (
        <PeriodFilterSheet filter={filter} updateFilter={updateFilter} onClose={closeDialog} />
      )}
    </TabScreen>
  );
}
