import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormScreen } from '@/components/form/FormScreen';
import { optionalPhoneField } from '@/components/form/optionalPhoneField';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { UserPicker } from '@/components/users/UserPicker';
import { useCurrentUser, useHasPermission } from '@/context/CurrentUserContext';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { Client } from '@/services/api/clients';
import type { BodyOf } from '@/services/api/types';
import {
  nameField,
  optionalNameField,
  optionalNoteField,
  phoneField,
  pickedIdField,
  toPickedRecord,
} from '@/utils/formFields';

interface ClientFormProps {
  /** Undefined for a new client. */
  client?: Client;
  write: Write<BodyOf<'createClient'>, Client>;
  onSuccess: (client: Client) => void;
}

export function ClientForm({ client, write, onSuccess }: ClientFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canPickOwner = useHasPermission('user.write');
  // An imported client lacks these, and can be edited before anyone knows them.
  const isContactRequired = client?.contactName !== '';
  const isPhoneRequired = client?.contactPhone !== '';
  const isAddressRequired = client?.address !== '';
  const form = useSubmitForm({
    draftKey: `client/${client?.id ?? 'new'}`,
    schema: z.object({
      name: nameField,
      contactName: isContactRequired ? nameField : optionalNameField,
      contactPhone: isPhoneRequired ? phoneField : optionalPhoneField,
      address: isAddressRequired ? nameField : optionalNameField,
      notes: optionalNoteField,
      ownerId: pickedIdField,
    }),
    defaultValues: {
      name: client?.name ?? '',
      contactName: client?.contactName ?? '',
      contactPhone: client?.contactPhone ?? '',
      address: client?.address ?? '',
      notes: client?.notes ?? '',
      ownerId: toPickedRecord(client?.ownerId ?? user.id, client?.ownerName ?? user.displayName),
    },
    write,
    successMessage: t('clients.saved'),
    onSuccess,
  });
  const { control } = form;

  return (
    <FormScreen
      section="clients"
      title={client ? t('clients.edit') : t('clients.new')}
      subtitle={client?.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="name" label={t('clients.name')} isRequired />
      <TextField
        control={control}
        name="contactName"
        label={t('clients.contactName')}
        isRequired={isContactRequired}
      />
      <TextField
        control={control}
        name="contactPhone"
        type="phone"
        label={t('clients.contactPhone')}
        isRequired={isPhoneRequired}
      />
      <TextField
        control={control}
        name="address"
        label={t('clients.address')}
        isRequired={isAddressRequired}
      />
      {canPickOwner && (
        <RecordField
          control={control}
          name="ownerId"
          label={t('clients.owner')}
          renderPicker={(props) => <UserPicker {...props} role="business" />}
          isRequired
        />
      )}
      <TextField control={control} name="notes" type="note" label={t('clients.notes')} />
    </FormScreen>
  );
}
