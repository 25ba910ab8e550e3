import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { CLIENT_STATUSES, type ClientStatus } from '@domain/enums';
import { TextField } from '@/components/form/TextField';
import { FormModal } from '@/components/modals/FormModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { useChangeClientStatus } from '@/hooks/useClients';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Client } from '@/services/api/clients';
import { noteField, optionalNoteField } from '@/utils/formFields';

interface ClientStatusModalProps {
  client: Client;
  status: ClientStatus;
  onClose: () => void;
}

export function ClientStatusModal({ client, status, onClose }: ClientStatusModalProps): ReactNode {
  const { t } = useTranslation();
  const isTermination = status === 'terminated';
  const form = useSubmitForm({
    draftKey: `client/${client.id}/${status}`,
    schema: z.object({
      status: z.enum(CLIENT_STATUSES),
      reason: isTermination ? noteField : optionalNoteField,
    }),
    defaultValues: { status, reason: '' },
    write: useChangeClientStatus(client),
    successMessage: t(`clients.moveTo.${status}.success`),
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(`clients.moveTo.${status}.action`)}
      form={form}
      submitLabel={t('common.confirm')}
      isDestructive={isTermination}
      onClose={onClose}
    >
      <RecordSummary title={client.name} subtitle={t(`clients.moveTo.${status}.effect`)} />
      <TextField
        control={form.control}
        name="reason"
        type="note"
        label={t('common.reason')}
        isRequired={isTermination}
      />
    </FormModal>
  );
}
