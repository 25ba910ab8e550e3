import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientForm } from '@/components/clients/ClientForm';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { useClient, useUpdateClient } from '@/hooks/useClients';
import type { Client } from '@/services/api/clients';
import { navigateBack } from '@/utils/navigation';

function EditClientForm({ client }: { client: Client }): ReactNode {
  const update = useUpdateClient(client);
  // The server refuses empty values, so the fields that an imported client still lacks are omitted.
  const send: typeof update.send = (values, attempt) =>
    update.send(
      {
        ...values,
        contactName: values.contactName || undefined,
        contactPhone: values.contactPhone || undefined,
        address: values.address || undefined,
      },
      attempt,
    );
  return <ClientForm client={client} write={{ ...update, send }} onSuccess={navigateBack} />;
}

export default function EditClientScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  if (query.data && 'contactName' in query.data) return <EditClientForm client={query.data} />;
  return <PlaceholderScreen section="clients" title={t('clients.edit')} query={query} />;
}
