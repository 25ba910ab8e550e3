import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
  label: string;
  isRequired?: boolean;
  hint?: string;
  disabled?: boolean;
}

interface FieldFrameProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  errorMessage: string | undefined;
  children: ReactNode;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  isRequired,
  hint,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color={colors.danger}>
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
