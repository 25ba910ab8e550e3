import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RelatedContractsCard } from '@/components/contracts/RelatedContractsCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { QueryPlaceholder } from '@/components/shared/QueryPlaceholder';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { StageActions } from '@/components/stores/StageActions';
import { StageCard } from '@/components/stores/StageCard';
import { StoreArchiveAction } from '@/components/stores/StoreArchiveAction';
import { StoreInfoCard } from '@/components/stores/StoreInfoCard';
import { TimelineCard } from '@/components/stores/TimelineCard';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useStore } from '@/hooks/useStores';
import { joinDetails } from '@/utils/format';

export default function StoreDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStore(id);
  const canEdit = useHasPermission('store.write');
  const canChangeStage = useHasPermission('store.changeStage');
  const canReadContracts = useHasPermission('contract.read');
  const store = query.data;
  if (!store && query.error) {
    return <PlaceholderScreen section="stores" title={t('stores.store')} query={query} />;
  }
  const isWritable = store !== undefined && !store.archived;

  // The cards mount before the store has loaded, so that all requests run in parallel.
  return (
    <Screen
      section="stores"
      title={store?.name ?? t('stores.store')}
      subtitle={joinDetails(store?.clientName, store?.address)}
      actions={[
        canEdit &&
          isWritable && {
            icon: 'create-outline',
            label: t('stores.edit'),
            onPress: () => router.push(`/stores/${id}/edit`),
          },
      ]}
    >
      <ScreenContent>
        {store ? <StageCard store={store} /> : <QueryPlaceholder query={query} />}
        <TimelineCard storeId={id} canComment={isWritable} />
        {store && <StoreInfoCard store={store} />}
        {canReadContracts && (
          <RelatedContractsCard
            filter={{ storeId: id }}
            formParams={isWritable ? { storeId: id } : undefined}
          />
        )}
        {store && canEdit && <StoreArchiveAction store={store} />}
      </ScreenContent>
      {isWritable && canChangeStage && <StageActions store={store} />}
    </Screen>
  );
}
