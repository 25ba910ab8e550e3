import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { toDateString, toLocalDate } from '@domain/calendar';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

/** A date picker is open for as long as it is mounted. Its dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  title: string;
  value: string;
  minDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function PhoneDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(toLocalDate(value));
  const range = { minimumDate: toLocalDate(minDate), maximumDate: toLocalDate(maxDate) };

  // Android's picker is a system dialog; the iOS picker is a view that needs a sheet around it.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        value={date}
        onValueChange={(_event, selectedDate) => onSelect(toDateString(selectedDate))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        {...range}
        value={date}
        display="inline"
        themeVariant="light"
        locale={i18n.language}
        style={styles.calendar}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(toDateString(date))} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
