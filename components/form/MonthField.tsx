import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { formatMonth } from '@/utils/format';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface MonthFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxMonth?: string;
}

export function MonthField<Values extends FieldValues>({
  maxMonth,
  ...fieldProps
}: MonthFieldProps<Values>): ReactNode {
  return (
    <SelectField
      {...fieldProps}
      icon="calendar-outline"
      formatValue={formatMonth}
      renderPicker={({ value, selectValue, closePicker }) => (
        <MonthPickerSheet
          value={value}
          maxMonth={maxMonth}
          onSelect={selectValue}
          onClose={closePicker}
        />
      )}
    />
  );
}
