import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { Bill } from '@/services/api/bills';
import { formatMonth, joinDetails } from '@/utils/format';
import { useBillTitle } from './useBillTitle';

export function BillSummary({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordSummary
      title={useBillTitle(bill)}
      subtitle={joinDetails(
        t(`bills.kinds.${bill.kind}`),
        bill.contractNumber,
        formatMonth(bill.periodMonth),
      )}
    >
      <InfoRow label={t(`bills.totals.${bill.kind}.outstanding`)}>
        <MoneyText cents={bill.balanceCents} />
      </InfoRow>
    </RecordSummary>
  );
}
