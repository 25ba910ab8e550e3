import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { UserPicker } from '@/components/users/UserPicker';
import { useCreateStore } from '@/hooks/useStores';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import {
  nameField,
  optionalPickedIdField,
  pickedIdField,
  toPickedRecord,
} from '@/utils/formFields';

const storeSchema = z.object({
  clientId: pickedIdField,
  name: nameField,
  address: nameField,
  engineerId: optionalPickedIdField,
  partnerId: optionalPickedIdField,
});

export default function NewStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { clientId, clientName } = useLocalSearchParams<{
    clientId?: string;
    clientName?: string;
  }>();
  const form = useSubmitForm({
    draftKey: `store/new/${clientId ?? ''}`,
    schema: storeSchema,
    defaultValues: {
      clientId: toPickedRecord(clientId, clientName),
      name: '',
      address: '',
      engineerId: null,
      partnerId: null,
    },
    write: useCreateStore(),
    successMessage: t('stores.saved'),
    onSuccess: ({ id }) => router.replace(`/stores/${id}`),
  });
  const { control } = form;

  return (
    <FormScreen
      section="stores"
      title={t('stores.new')}
      subtitle={clientName}
      form={form}
      submitLabel={t('common.save')}
    >
      <RecordField
        control={control}
        name="clientId"
        label={t('clients.client')}
        renderPicker={(props) => <ClientPicker {...props} />}
        isRequired
      />
      <TextField control={control} name="name" label={t('stores.name')} isRequired />
      <TextField control={control} name="address" label={t('stores.address')} isRequired />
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
        renderPicker={(props) => <PartnerPicker {...props} />}
      />
    </FormScreen>
  );
}
