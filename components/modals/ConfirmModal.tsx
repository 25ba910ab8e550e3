import type { ReactNode } from 'react';
import * as z from 'zod/mini';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import { FormModal, type FormModalProps } from './FormModal';

const emptySchema = z.object({});

export interface ActionModalProps<Values> extends Omit<FormModalProps, 'form'> {
  draftKey: string;
  write: Write<Values, unknown>;
  successMessage: string;
  /** Defaults to `onClose`. */
  onSuccess?: () => void;
}

/** Confirms a write that has no fields. */
export function ConfirmModal({
  draftKey,
  write,
  successMessage,
  onSuccess,
  ...modalProps
}: ActionModalProps<object>): ReactNode {
  const form = useSubmitForm({
    draftKey,
    schema: emptySchema,
    defaultValues: {},
    write,
    successMessage,
    onSuccess: onSuccess ?? modalProps.onClose,
  });
  return <FormModal {...modalProps} form={form} />;
}
