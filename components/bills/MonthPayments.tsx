import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors } from '@/constants/theme';
import type { Bill } from '@/services/api/bills';
import { formatShortDate, joinDetails } from '@/utils/format';

/** The payments that a bill contributes to the month of a `paidMonth` list. */
export function MonthPayments({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      {bill.monthPayments?.map(({ id, paidOn, reference, amountCents }) => (
        <InfoRow
          key={id}
          label={joinDetails(
            t(`bills.totals.${bill.kind}.paid`),
            formatShortDate(paidOn),
            reference,
          )}
        >
          <MoneyText cents={amountCents} color={colors.success} />
        </InfoRow>
      ))}
    </>
  );
}
