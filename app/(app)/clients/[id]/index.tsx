import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientInfoCard } from '@/components/clients/ClientInfoCard';
import { ClientStatusActions } from '@/components/clients/ClientStatusActions';
import { RelatedContractsCard } from '@/components/contracts/RelatedContractsCard';
import { HistoryCard } from '@/components/shared/HistoryCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { ClientStoresCard } from '@/components/stores/ClientStoresCard';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useClient, useClientHistory } from '@/hooks/useClients';

function ClientHistoryCard({ clientId }: { clientId: string }): ReactNode {
  return <HistoryCard query={useClientHistory(clientId)} />;
}

export default function ClientDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const canReadHistory = useHasPermission('client.read');
  const canEdit = useHasPermission('client.write');
  const client = query.data;
  if (!client && query.error) {
    return <PlaceholderScreen section="clients" title={t('clients.client')} query={query} />;
  }

  // Undefined hides the cards' add buttons.
  const formParams =
    client && client.status !== 'terminated'
      ? { clientId: id, clientName: client.name }
      : undefined;

  // The cards mount before the client has loaded, so that all requests run in parallel.
  return (
    <Screen
      section="clients"
      title={client?.name ?? t('clients.client')}
      subtitle={client && t('clients.client')}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('clients.edit'),
          onPress: () => router.push(`/clients/${id}/edit`),
        },
      ]}
    >
      <ScreenContent>
        {client ? <ClientInfoCard client={client} /> : <QueryPlaceholder query={query} />}
        <ClientStoresCard clientId={id} formParams={formParams} />
        <RelatedContractsCard filter={{ clientId: id }} formParams={formParams} />
        {canReadHistory && <ClientHistoryCard clientId={id} />}
        {client && 'contactName' in client && <ClientStatusActions client={client} />}
      </ScreenContent>
    </Screen>
  );
}
