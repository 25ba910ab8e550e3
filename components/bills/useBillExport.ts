import { useTranslation } from 'react-i18next';
import type { HeaderAction } from '@/components/shared/Header';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useCsvExport } from '@/hooks/useCsvExport';
import { exportBills, type BillFilter } from '@/services/api/bills';

/** Returns the header action that exports every bill of `filter`, if the user may export. */
export function useBillExport(filter: BillFilter): HeaderAction | false {
  const { t } = useTranslation();
  const canExport = useHasPermission('bill.export');
  const subject = filter.kind ? t(`bills.tabs.${filter.kind}`) : t('common.tabs.bills');
  const month = filter.paidMonth ?? filter.periodMonth;
  const action = useCsvExport(month ? `${subject} ${month}` : subject, () => exportBills(filter));
  return canExport && action;
}
