import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRecordLink } from '@/components/shared/AddRecordLink';
import { PagedCard } from '@/components/shared/PagedCard';
import { ListRow } from '@/components/ui/ListRow';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useStoreList } from '@/hooks/useStores';
import { StageBadge } from './StageBadge';

interface ClientStoresCardProps {
  clientId: string;
  /** Prefills the new store's form. Without it there is no add button. */
  formParams: { clientId: string; clientName: string } | undefined;
}

export function ClientStoresCard({ clientId, formParams }: ClientStoresCardProps): ReactNode {
  const { t } = useTranslation();
  const canAdd = useHasPermission('store.write');
  return (
    <PagedCard
      title={t('common.tabs.stores')}
      query={useStoreList({ clientId })}
      emptyMessage={t('stores.emptyTitle')}
      accessory={
        canAdd &&
        formParams && (
          <AddRecordLink
            label={t('stores.add')}
            href={{ pathname: '/stores/new', params: formParams }}
          />
        )
      }
      renderItem={(store) => (
        <ListRow
          title={store.name}
          subtitle={store.address}
          accessory={<StageBadge stage={store.stage} />}
          onPress={() => router.push(`/stores/${store.id}`)}
        />
      )}
    />
  );
}
