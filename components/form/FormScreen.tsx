import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from '@/components/shared/Screen';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { Notice } from '@/components/ui/Notice';
import type { SubmitStatus } from '@/hooks/useSubmitForm';
import { DraftNotice } from './DraftNotice';
import type { FieldProps } from './FieldFrame';
import { FormScrollView } from './FormScrollView';

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: SubmitStatus & Pick<FieldProps<Values>, 'control'>;
  submitLabel: string;
  /** Stays visible above the submit button, also while the keyboard is open. */
  summary?: ReactNode;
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
  summary,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <FormScrollView footerHeight={footerHeight - insets.bottom}>
        <DraftNotice form={form} />
        {children}
      </FormScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {summary}
          <FormErrorNotice form={form} />
          <WriteButton label={submitLabel} onPress={form.submit} isLoading={form.isSubmitting} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
