import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSubmission } from '@/hooks/useSubmission';
import { requestSignInCode } from '@/services/api/account';
import { emailField } from '@/utils/formFields';

const emailSchema = z.object({ email: emailField });

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ email: string }>({
    defaultValues: { email: defaultEmail },
    resolver: standardSchemaResolver(emailSchema),
  });
  const { submit, isSubmitting, errorMessage } = useSubmission(form, async ({ email }) => {
    await requestSignInCode({ email });
    onCodeSent(email);
  });

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        type="email"
        label={t('account.workEmail')}
        placeholder="name@example.com"
        hint={t('account.emailHint')}
        onSubmitEditing={submit}
        isRequired
      />
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Button label={t('account.sendCode')} onPress={submit} isLoading={isSubmitting} />
    </>
  );
}
