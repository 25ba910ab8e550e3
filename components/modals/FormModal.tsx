import type { ReactNode } from 'react';
import { DraftNotice } from '@/components/form/DraftNotice';
import { WriteButton } from '@/components/shared/WriteButton';
import { Button } from '@/components/ui/Button';
import { ConfirmationButtons } from '@/components/ui/ConfirmationButtons';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { SubmitStatus } from '@/hooks/useSubmitForm';

export interface FormModalProps {
  title: string;
  form: SubmitStatus;
  submitLabel: string;
  isDestructive?: boolean;
  /** Keeps the submit button enabled offline, for a write that is queued. */
  worksOffline?: boolean;
  isSubmitDisabled?: boolean;
  /** Closing keeps the draft. */
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a `useSubmitForm` form. It is open for as long as it is mounted. */
export function FormModal({
  title,
  form,
  submitLabel,
  isDestructive,
  worksOffline,
  isSubmitDisabled,
  onClose,
  children,
}: FormModalProps): ReactNode {
  const SubmitButton = worksOffline ? Button : WriteButton;
  return (
    <Dialog
      title={title}
      onClose={() => form.isSubmitting || onClose()}
      footer={
        <>
          {form.errorMessage ? <Notice tone="red" message={form.errorMessage} /> : null}
          <ConfirmationButtons onCancel={onClose} isBusy={form.isSubmitting}>
            <SubmitButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={submitLabel}
              onPress={form.submit}
              isLoading={form.isSubmitting}
              disabled={isSubmitDisabled}
            />
          </ConfirmationButtons>
        </>
      }
    >
      <DraftNotice form={form} />
      {children}
    </Dialog>
  );
}
