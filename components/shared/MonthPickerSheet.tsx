import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMonthOfDate, listMonths } from '@domain/calendar';
import { MAX_DATE, MIN_DATE } from '@domain/limits';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/constants/theme';
import { getCurrentMonth } from '@/utils/companyTime';
import { formatShortMonth } from '@/utils/format';

interface MonthPickerSheetProps {
  value: string | undefined;
  maxMonth?: string;
  onSelect: (month: string) => void;
  /** Adds an "All months" button. */
  onSelectAll?: () => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function MonthPickerSheet({
  value,
  maxMonth = getMonthOfDate(MAX_DATE),
  onSelect,
  onSelectAll,
  onClose,
}: MonthPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(Number((value ?? getCurrentMonth()).slice(0, 4)));

  return (
    <BottomSheet title={t('common.chooseMonth')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousYear')}
          disabled={`${year}-01-01` <= MIN_DATE}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextYear')}
          disabled={`${year}-12` >= maxMonth}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {listMonths(`${year}-01`, `${year}-12`).map((month) => (
          <Button
            key={month}
            label={formatShortMonth(month)}
            variant={month === value ? 'primary' : 'link'}
            disabled={month > maxMonth}
            onPress={() => {
              onSelect(month);
              onClose();
            }}
            style={styles.month}
          />
        ))}
      </View>
      {onSelectAll && (
        <Button
          variant={value ? 'outline' : 'primary'}
          label={t('common.allMonths')}
          onPress={() => {
            onSelectAll();
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', minHeight: sizes.control, paddingHorizontal: 0 },
});
