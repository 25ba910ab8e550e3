import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { TextField } from '@/components/form/TextField';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { noteField } from '@/utils/formFields';
import type { ActionModalProps } from './ConfirmModal';
import { FormModal } from './FormModal';

const reasonSchema = z.object({ reason: noteField });

/** Confirms a destructive write that requires a reason. */
export function ReasonModal({
  draftKey,
  write,
  successMessage,
  onSuccess,
  children,
  ...modalProps
}: ActionModalProps<{ reason: string }>): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey,
    schema: reasonSchema,
    defaultValues: { reason: '' },
    write,
    successMessage,
    onSuccess: onSuccess ?? modalProps.onClose,
  });
  return (
    <FormModal isDestructive {...modalProps} form={form}>
      {children}
      <TextField
        control={form.control}
        name="reason"
        type="note"
        label={t('common.reason')}
        isRequired
      />
    </FormModal>
  );
}
