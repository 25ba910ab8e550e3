import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import type { Bill } from '@/services/api/bills';

/** Tells finance whether the client has paid for the cycle of a share bill. */
export function ReceivableStatusLine({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  if (bill.kind !== 'partner_share' || bill.receivableStatus === undefined) return null;
  return (
    <IconLine
      icon={bill.receivableStatus === 'settled' ? 'checkmark-circle' : 'alert-circle-outline'}
      text={t(`bills.receivableStatus.${bill.receivableStatus ?? 'voided'}`)}
    />
  );
}
