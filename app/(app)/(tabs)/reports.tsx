import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CashReport } from '@/components/reports/CashReport';
import { ForecastReport } from '@/components/reports/ForecastReport';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { TabScreen } from '@/components/shared/TabScreen';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useDialog } from '@/hooks/useDialog';
import { getCurrentMonth } from '@/utils/companyTime';
import { formatMonth, joinDetails } from '@/utils/format';

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isForecast, setIsForecast] = useState(false);
  const [month, setMonth] = useState(getCurrentMonth);
  const { dialogName, openDialog, closeDialog } = useDialog<'month'>();

  return (
    <TabScreen
      name="reports"
      section="reports"
      subtitle={
        isForecast
          ? t('reports.forecast.subtitle')
          : joinDetails(formatMonth(month), t('reports.cashBasis'))
      }
      actions={[
        !isForecast && {
          icon: 'calendar',
          label: t('common.chooseMonth'),
          onPress: () => openDialog('month'),
        },
      ]}
    >
      <UnderlinedTabs
        options={[
          { value: false, label: t('reports.cashTab') },
          { value: true, label: t('reports.forecast.tab') },
        ]}
        value={isForecast}
        onChange={setIsForecast}
      />
      <ScreenContent key={String(isForecast)}>
        {isForecast ? <ForecastReport /> : <CashReport month={month} />}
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
