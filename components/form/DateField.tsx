import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MAX_DATE, MIN_DATE } from '@domain/limits';
import { useAdapters } from '@/context/AdaptersContext';
import { getToday } from '@/utils/companyTime';
import { formatDate } from '@/utils/format';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxDate?: string;
}

export function DateField<Values extends FieldValues>({
  maxDate = MAX_DATE,
  ...fieldProps
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = useAdapters();
  return (
    <SelectField
      {...fieldProps}
      icon="calendar-outline"
      formatValue={(date: string) => (date ? formatDate(date) : undefined)}
      renderPicker={({ value, selectValue, closePicker }) => (
        <DatePicker
          title={fieldProps.label}
          value={value || getToday()}
          minDate={MIN_DATE}
          maxDate={maxDate}
          onSelect={selectValue}
          onClose={closePicker}
        />
      )}
    />
  );
}
