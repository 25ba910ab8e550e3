import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CashReport } from '@/components/reports/CashReport';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { TabScreen } from '@/components/shared/TabScreen';
import { useDialog } from '@/hooks/useDialog';
import { useReport } from '@/hooks/useReports';
import { getCurrentMonth } from '@/utils/companyTime';
import { formatMonth, joinDetails } from '@/utils/format';

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getCurrentMonth);
  const { dialogName, openDialog, closeDialog } = useDialog<'month'>();
  const query = useReport(month);

  return (
    <TabScreen
      name="reports"
      section="reports"
      subtitle={joinDetails(formatMonth(month), t('reports.cashBasis'))}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
      ]}
    >
      <ScreenContent>
        {query.data ? (
          <CashReport key={month} report={query.data} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenContent>
      {dialogName === 'month' && (
        <MonthPickerSheet
          value={month}
          maxMonth={getCurrentMonth()}
          onSelect={setMonth}
          onClose={closeDialog}
        />
      )}
    </TabScreen>
  );
}
