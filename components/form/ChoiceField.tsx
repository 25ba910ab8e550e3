import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  disabled,
  ...frameProps
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const availableOptions = disabled
    ? options.filter((option) => option.value === field.value)
    : options;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <ChipGroup options={availableOptions} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
