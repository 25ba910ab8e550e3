import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMonth } from '@domain/dateInput';
import { ChecklistCards } from '@/components/periods/ChecklistCards';
import { MonthCloseFooter } from '@/components/periods/MonthCloseFooter';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useDialog } from '@/hooks/useDialog';
import { useCloseChecklist, usePeriods } from '@/hooks/usePeriods';
import { getPreviousMonth } from '@/utils/companyTime';
import { formatMonth } from '@/utils/format';

export default function MonthCloseScreen(): ReactNode {
  const { t } = useTranslation();
  const previousMonth = getPreviousMonth();
  const { month: monthParam = '' } = useLocalSearchParams<{ month?: string }>();
  const month = parseMonth(monthParam).ok ? monthParam : previousMonth;
  const { dialogName, openDialog, closeDialog } = useDialog<'month'>();
  const periodsQuery = usePeriods();
  const checklistQuery = useCloseChecklist(month);
  if (!periodsQuery.data) {
    return <PlaceholderScreen section="bills" title={t('periods.title')} query={periodsQuery} />;
  }

  const { closedThroughMonth } = periodsQuery.data;
  const isClosed = closedThroughMonth !== null && month <= closedThroughMonth;
  const checklist = checklistQuery.data ? (
    <ChecklistCards checklist={checklistQuery.data} />
  ) : (
    <QueryPlaceholder query={checklistQuery} />
  );

  return (
    <Screen
      section="bills"
      title={t('periods.title')}
      subtitle={formatMonth(month)}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
      ]}
    >
      <ScreenContent>
        <Card
          title={formatMonth(month)}
          accessory={
            <Badge
              label={isClosed ? t('periods.closed') : t('periods.open')}
              tone={isClosed ? 'gray' : 'blue'}
            />
          }
        >
          <InfoRow label={t('periods.closedThrough')}>
            {closedThroughMonth ? formatMonth(closedThroughMonth) : t('common.none')}
          </InfoRow>
          <AppText variant="secondary">
            {isClosed ? t('errors.month_closed', { month }) : t('periods.checklistHint')}
          </AppText>
        </Card>
        {!isClosed && checklist}
      </ScreenContent>
      <MonthCloseFooter month={month} isClosed={isClosed} />
      {dialogName === 'month' && (
        <MonthPickerSheet
          value={month}
          maxMonth={previousMonth}
          onSelect={(selectedMonth) => router.setParams({ month: selectedMonth })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
