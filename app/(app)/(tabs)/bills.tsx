import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillCard } from '@/components/bills/BillCard';
import { BillFilterControls } from '@/components/bills/BillFilterControls';
import { BillList } from '@/components/bills/BillList';
import { PaymentButtons } from '@/components/bills/PaymentButtons';
import { PaymentDialogHost } from '@/components/bills/PaymentDialogHost';
import { useBillExport } from '@/components/bills/useBillExport';
import { useBillFilter } from '@/components/bills/useBillFilter';
import { FilterBar } from '@/components/shared/FilterBar';
import { TabScreen } from '@/components/shared/TabScreen';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useBillList } from '@/hooks/useBills';
import type { BillFilter } from '@/services/api/bills';
import { useIsOnline } from '@/state/connectivity';

export default function BillsScreen(): ReactNode {
  const { t } = useTranslation();
  const { filter, updateFilter } = useBillFilter<BillFilter>({});
  const query = useBillList(filter);
  const exportAction = useBillExport(filter);
  const canCreate = useHasPermission('bill.write');
  const isOnline = useIsOnline();

  return (
    <TabScreen
      name="bills"
      section="bills"
      subtitle={t('bills.subtitle')}
      actions={[
        exportAction,
        canCreate && {
          icon: 'add',
          label: t('bills.add'),
          onPress: () => router.push('/bills/new'),
          disabled: !isOnline,
        },
      ]}
    >
      <FilterBar>
        <BillFilterControls filter={filter} updateFilter={updateFilter} />
      </FilterBar>
      <BillList
        query={query}
        filter={filter}
        emptyState={{
          title: t('bills.noBillsYet'),
          message: t('bills.emptyMessage'),
          action: canCreate && {
            label: t('reports.openReconciliation'),
            onPress: () => router.navigate('/reconciliation'),
          },
        }}
        renderBill={(bill) => (
          <BillCard bill={bill} showsKind>
            <PaymentButtons bill={bill} />
          </BillCard>
        )}
      />
      <PaymentDialogHost bills={query.data?.items} />
    </TabScreen>
  );
}
