import { use, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { inputStyles } from '@/components/ui/inputStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ScrollToFieldContext } from './FormScrollView';

interface PickerState<Value> {
  value: Value;
  /** Stores `value` in the field and closes the picker. */
  selectValue: (value: Value) => void;
  closePicker: () => void;
}

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  icon: IconName;
  /** Returns undefined for an empty value. */
  formatValue: (value: Value) => string | undefined;
  renderPicker: (state: PickerState<Value>) => ReactNode;
}

/** A field that shows its value and opens a picker when it is tapped. */
export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  icon,
  disabled,
  formatValue,
  renderPicker,
  ...frameProps
}: SelectFieldProps<Values, Value>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = formatValue(value);
  const button = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);

  // The form focuses its first invalid field. A picker has no text input, so it scrolls instead.
  useImperativeHandle(ref, () => ({
    focus: () => button.current && scrollToField?.(button.current),
  }));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <Touchable
        ref={button}
        aria-label={frameProps.label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={openPicker}
        style={[inputStyles.frame, inputStyles.row, fieldState.error && inputStyles.invalidFrame]}
      >
        <AppText color={text ? colors.text : colors.textSecondary} style={styles.value}>
          {text ?? (frameProps.isRequired ? t('common.choose') : t('common.none'))}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
      {isOpen && renderPicker({ value, selectValue, closePicker: () => setIsOpen(false) })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.small },
});
