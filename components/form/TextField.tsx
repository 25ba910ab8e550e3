import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { inputStyles } from '@/components/ui/inputStyles';
import { colors, spacing } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';

// No preset sets maxLength, which would cut off pinyin composition. The schema checks the length.
const INPUT_PRESETS = {
  text: {},
  note: { multiline: true, textAlignVertical: 'top' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  type?: keyof typeof INPUT_PRESETS;
  placeholder?: string;
  /** An error to show before the form is submitted. */
  liveErrorMessage?: string;
  onSubmitEditing?: () => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  type = 'text',
  placeholder,
  liveErrorMessage,
  disabled,
  onSubmitEditing,
  ...frameProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage = error?.message ?? liveErrorMessage;
  return (
    <FieldFrame {...frameProps} errorMessage={errorMessage}>
      <TextInput
        {...INPUT_PRESETS[type]}
        ref={ref}
        aria-label={frameProps.label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmitEditing}
        readOnly={disabled}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        style={[
          inputStyles.frame,
          inputStyles.text,
          type === 'note' && styles.note,
          errorMessage !== undefined && inputStyles.invalidFrame,
          disabled && styles.disabled,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.cardGap,
  },
  disabled: { color: colors.textSecondary, backgroundColor: colors.page },
});
