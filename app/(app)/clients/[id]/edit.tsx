import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientForm } from '@/components/clients/ClientForm';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { useClient, useUpdateClient } from '@/hooks/useClients';
import type { Client } from '@/services/api/clients';
import { navigateBack } from '@/utils/navigation';

function EditClientForm({ client }: { client: Client }): ReactNode {
  return <ClientForm client={client} write={useUpdateClient(client)} onSuccess={navigateBack} />;
}

export default function EditClientScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  if (query.data && 'contactName' in query.data) return <EditClientForm client={query.data} />;
  return <PlaceholderScreen section="clients" title={t('clients.edit')} query={query} />;
}
