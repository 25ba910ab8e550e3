import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useUnbilledMonths } from '@/hooks/useBills';
import { formatMonth } from '@/utils/format';

const MAX_LISTED_MONTH_COUNT = 3;

interface UnbilledMonthsNoticeProps {
  /** Called with the oldest month that has unbilled cycles. */
  onReview: (month: string) => void;
}

export function UnbilledMonthsNotice({ onReview }: UnbilledMonthsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const months = useUnbilledMonths().data?.months.map(({ month }) => month) ?? [];
  const [oldestMonth] = months;
  if (!oldestMonth) return null;

  const monthNames = months
    .slice(0, MAX_LISTED_MONTH_COUNT)
    .map(formatMonth)
    .join(t('bills.unbilled.separator'));
  const unlistedCount = months.length - MAX_LISTED_MONTH_COUNT;
  return (
    <Notice
      tone="amber"
      message={
        unlistedCount > 0
          ? t('bills.unbilled.truncatedMessage', { monthNames, unlistedCount })
          : t('bills.unbilled.message', { monthNames })
      }
      action={{ label: t('bills.unbilled.review'), onPress: () => onReview(oldestMonth) }}
    />
  );
}
