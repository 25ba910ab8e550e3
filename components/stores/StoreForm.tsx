import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { UserPicker } from '@/components/users/UserPicker';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { Store } from '@/services/api/stores';
import type { BodyOf } from '@/services/api/types';
import {
  nameField,
  optionalNameField,
  optionalPickedIdField,
  pickedIdField,
  toPickedRecord,
  type PickedRecord,
} from '@/utils/formFields';

interface StoreFormProps {
  /** Undefined for a new store. */
  store?: Store;
  client: PickedRecord | null;
  write: Write<BodyOf<'createStore'>, Store>;
  onSuccess: (store: Store) => void;
}

export function StoreForm({ store, client, write, onSuccess }: StoreFormProps): ReactNode {
  const { t } = useTranslation();
  // An imported store has no address, and can be edited before anyone knows it.
  const isAddressRequired = store?.address !== '';
  const form = useSubmitForm({
    draftKey: store ? `store/${store.id}` : `store/new/${client?.id ?? ''}`,
    schema: z.object({
      clientId: pickedIdField,
      name: nameField,
      address: isAddressRequired ? nameField : optionalNameField,
      engineerId: optionalPickedIdField,
      partnerId: optionalPickedIdField,
    }),
    defaultValues: {
      clientId: client,
      name: store?.name ?? '',
      address: store?.address ?? '',
      engineerId: toPickedRecord(store?.engineerId, store?.engineerName),
      partnerId: toPickedRecord(store?.partnerId, store?.partnerName),
    },
    write,
    successMessage: t('stores.saved'),
    onSuccess,
  });
  const { control } = form;

  return (
    <FormScreen
      section="stores"
      title={store ? t('stores.edit') : t('stores.new')}
      subtitle={store?.name ?? client?.label}
      form={form}
      submitLabel={t('common.save')}
    >
      <RecordField
        control={control}
        name="clientId"
        label={t('clients.client')}
        renderPicker={(props) => <ClientPicker {...props} />}
        disabled={store !== undefined}
        isRequired
      />
      <TextField control={control} name="name" label={t('stores.name')} isRequired />
      <TextField
        control={control}
        name="address"
        label={t('stores.address')}
        isRequired={isAddressRequired}
      />
      <RecordField
        control={control}
        name="engineerId"
        label={t('common.roles.engineer')}
        renderPicker={(props) => <UserPicker {...props} role="engineer" />}
      />
      <RecordField
        control={control}
        name="partnerId"
        label={t('common.roles.partner')}
        hint={store && t('stores.partnerChangeHint')}
        renderPicker={(props) => <PartnerPicker {...props} />}
      />
    </FormScreen>
  );
}
