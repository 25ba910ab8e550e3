import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { PickedRecord } from '@/utils/formFields';
import type { FieldProps } from './FieldFrame';
import type { PickerProps } from './PickerSheet';
import { SelectField } from './SelectField';

interface RecordFieldProps<Values extends FieldValues, Item> extends FieldProps<Values> {
  /** Renders a resource's picker, such as `ClientPicker`, with the given props. */
  renderPicker: (props: PickerProps<Item>) => ReactNode;
  /** Called after the user picked another record, or none. */
  onPick?: (item: Item | null) => void;
}

/** A field whose value is a `PickedRecord`. */
export function RecordField<Values extends FieldValues, Item>({
  renderPicker,
  onPick,
  ...fieldProps
}: RecordFieldProps<Values, Item>): ReactNode {
  return (
    <SelectField
      {...fieldProps}
      icon="chevron-down"
      formatValue={(record: PickedRecord | null) => record?.label}
      renderPicker={({ value, selectValue, closePicker }) =>
        renderPicker({
          title: fieldProps.label,
          selectedId: value?.id,
          isOptional: !fieldProps.isRequired,
          onClose: closePicker,
          onSelect: (record, item) => {
            selectValue(record);
            if (record?.id !== value?.id) onPick?.(item);
          },
        })
      }
    />
  );
}
