import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_KINDS, BILL_STATUSES, type BillKind, type BillStatus } from '@domain/enums';
import { BillCard } from '@/components/bills/BillCard';
import { BillTotalsCard } from '@/components/bills/BillTotalsCard';
import { GenerateBillsModal } from '@/components/bills/GenerateBillsModal';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { RecordList } from '@/components/shared/RecordList';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { TabScreen } from '@/components/shared/TabScreen';
import { WriteButton } from '@/components/shared/WriteButton';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useBillList } from '@/hooks/useBills';
import { useDialog } from '@/hooks/useDialog';
import { getCurrentMonth } from '@/utils/companyTime';
import { formatMonth } from '@/utils/format';

export default function ReconciliationScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<BillKind>('receivable');
  const [periodMonth, setPeriodMonth] = useState(getCurrentMonth);
  const [status, setStatus] = useState<BillStatus>();
  const { dialogName, openDialog, closeDialog } = useDialog<'month' | 'generate'>();
  const query = useBillList({ kind, periodMonth, status });

  return (
    <TabScreen
      name="reconciliation"
      section="bills"
      subtitle={formatMonth(periodMonth)}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
      ]}
    >
      <UnderlinedTabs
        options={BILL_KINDS.map((value) => ({ value, label: t(`bills.tabs.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(bill) => <BillCard bill={bill} />}
        header={
          <>
            <StatusFilter statuses={BILL_STATUSES} value={status} onChange={setStatus} />
            {query.data && <BillTotalsCard kind={kind} page={query.data} />}
          </>
        }
        emptyState={{
          icon: 'receipt-outline',
          title: t('bills.emptyTitle'),
          message: t('bills.emptyMessage'),
        }}
        isFiltered={status !== undefined}
      />
      <ScreenFooter>
        <WriteButton label={t('bills.generateThisMonth')} onPress={() => openDialog('generate')} />
      </ScreenFooter>
      {dialogName === 'month' && (
        <MonthPickerSheet value={periodMonth} onSelect={setPeriodMonth} onClose={closeDialog} />
      )}
      {dialogName === 'generate' && (
        <GenerateBillsModal month={periodMonth} onClose={closeDialog} />
      )}
    </TabScreen>
  );
}
