import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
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

/** Opens the system dialog once. `<DateTimePicker>` would reset its selection on every render. */
function AndroidDatePicker({
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: toLocalDate(value),
      minimumDate: toLocalDate(minDate),
      maximumDate: toLocalDate(maxDate),
      onValueChange: (_event, selectedDate) => onSelect(toDateString(selectedDate)),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(toLocalDate(value));

  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        minimumDate={toLocalDate(minDate)}
        maximumDate={toLocalDate(maxDate)}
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

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
