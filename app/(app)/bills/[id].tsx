import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillCorrections } from '@/components/bills/BillCorrections';
import { BillFooter } from '@/components/bills/BillFooter';
import { BillInfoCard } from '@/components/bills/BillInfoCard';
import { PaymentsCard } from '@/components/bills/PaymentsCard';
import { ShareCalculationCard } from '@/components/bills/ShareCalculationCard';
import { useBillTitle } from '@/components/bills/useBillTitle';
import { HistoryCard } from '@/components/shared/HistoryCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useBill, useBillHistory } from '@/hooks/useBills';
import type { BillDetail } from '@/services/api/bills';
import { formatMonth } from '@/utils/format';

interface LoadedBillScreenProps {
  bill: BillDetail;
  historyQuery: ReturnType<typeof useBillHistory>;
}

function LoadedBillScreen({ bill, historyQuery }: LoadedBillScreenProps): ReactNode {
  const canWrite = useHasPermission('bill.write');
  return (
    <Screen section="bills" title={useBillTitle(bill)} subtitle={formatMonth(bill.periodMonth)}>
      <ScreenContent>
        <BillInfoCard bill={bill} />
        {bill.kind === 'partner_share' && <ShareCalculationCard bill={bill} />}
        <PaymentsCard bill={bill} />
        <HistoryCard query={historyQuery} />
        <BillCorrections bill={bill} />
      </ScreenContent>
      {canWrite && <BillFooter bill={bill} />}
    </Screen>
  );
}

export default function BillDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBill(id);
  const historyQuery = useBillHistory(id);
  if (!query.data) {
    return <PlaceholderScreen section="bills" title={t('bills.bill')} query={query} />;
  }
  return <LoadedBillScreen bill={query.data} historyQuery={historyQuery} />;
}
