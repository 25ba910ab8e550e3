import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RelatedContractsCard } from '@/components/contracts/RelatedContractsCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { StageBadge } from '@/components/stores/StageBadge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useStore } from '@/hooks/useStores';

export default function StoreDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStore(id);
  const canReadContracts = useHasPermission('contract.read');
  const store = query.data;
  if (!store) return <PlaceholderScreen section="stores" title={t('stores.store')} query={query} />;

  return (
    <Screen section="stores" title={store.name} subtitle={store.clientName}>
      <ScreenContent>
        <Card title={t('stores.details')} accessory={<StageBadge stage={store.stage} />}>
          <InfoRow label={t('stores.address')}>{store.address}</InfoRow>
          <InfoRow label={t('common.roles.engineer')}>
            {store.engineerName ?? t('common.none')}
          </InfoRow>
          <InfoRow label={t('common.roles.partner')}>
            {store.partnerName ?? t('common.none')}
          </InfoRow>
        </Card>
        {canReadContracts && (
          <RelatedContractsCard filter={{ storeId: id }} formParams={{ storeId: id }} />
        )}
      </ScreenContent>
    </Screen>
  );
}
