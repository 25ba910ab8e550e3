import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { SIGN_IN_CODE_LENGTH } from '@domain/limits';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { colors, radii, sectionColors, typography } from '@/constants/theme';
import { useSubmission } from '@/hooks/useSubmission';
import { requestSignInCode, verifySignInCode } from '@/services/api/account';
import { startSession } from '@/state/session';
import { showSuccessToast } from '@/utils/toast';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submit, isSubmitting, errorMessage } = useSubmission(form, async ({ code }) => {
    startSession(await verifySignInCode({ email, code }));
  });
  const resending = useSubmission(form, async () => {
    await requestSignInCode({ email });
    showSuccessToast(t('account.codeResent'));
  });
  const failureMessage = resending.errorMessage ?? errorMessage;

  return (
    <>
      <FieldFrame
        label={t('account.code')}
        hint={t('account.codeHint', { email })}
        errorMessage={fieldState.error?.message}
        isRequired
      >
        <OtpInput
          numberOfDigits={SIGN_IN_CODE_LENGTH}
          type="numeric"
          focusColor={sectionColors.clients}
          onTextChange={field.onChange}
          onFilled={submit}
          textInputProps={{ 'aria-label': t('account.code') }}
          theme={{
            containerStyle: styles.digits,
            pinCodeContainerStyle: styles.digit,
            pinCodeTextStyle: typography.title,
          }}
        />
      </FieldFrame>
      {failureMessage ? <Notice tone="red" message={failureMessage} /> : null}
      <Button
        label={t('account.signIn')}
        onPress={submit}
        isLoading={isSubmitting}
        disabled={field.value.length < SIGN_IN_CODE_LENGTH}
      />
      <Columns minColumnWidth={110}>
        <Button variant="link" label={t('account.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="link"
          label={t('account.resendCode')}
          onPress={resending.submit}
          isLoading={resending.isSubmitting}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  digits: { gap: 6 },
  digit: { flex: 1, height: 52, borderRadius: radii.control, borderColor: colors.inputBorder },
});
