import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DatePickerProps } from '@/services/device/DatePicker';

export function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <input
        type="date"
        value={date}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 16, padding: 12 }}
      />
      <Button label={t('common.done')} onPress={() => onSelect(date)} disabled={date === ''} />
    </BottomSheet>
  );
}
