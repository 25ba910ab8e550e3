import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from '@/components/shared/Screen';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { SubmitStatus } from '@/hooks/useSubmitForm';
import { DraftNotice } from './DraftNotice';
import type { FieldProps } from './FieldFrame';

/** The space to keep between the focused field and the keyboard: the footer and an error line. */
const KEYBOARD_CLEARANCE = 112;

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: SubmitStatus & Pick<FieldProps<Values>, 'control'>;
  submitLabel: string;
}

/** Sits beside the submit button because an invalid field may be scrolled out of view. */
function FormErrorNotice<Values extends FieldValues>({
  form,
}: Pick<FormScreenProps<Values>, 'form'>): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const message =
    Object.keys(errors).length > 0 ? t('errors.validation_failed') : form.errorMessage;
  return message ? <Notice tone="red" message={message} /> : null;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <DraftNotice form={form} />
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <FormErrorNotice form={form} />
          <WriteButton label={submitLabel} onPress={form.submit} isLoading={form.isSubmitting} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter },
});
