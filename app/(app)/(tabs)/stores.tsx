import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { StageBadge } from '@/components/stores/StageBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { SearchBar } from '@/components/ui/SearchBar';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useStoreList } from '@/hooks/useStores';

export default function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useStoreList({ search });
  const addAction: HeaderAction | false = useHasPermission('store.write') && {
    icon: 'add',
    label: t('stores.add'),
    onPress: () => router.push('/stores/new'),
  };

  return (
    <TabScreen name="stores" section="stores" actions={[addAction]}>
      <FilterBar>
        <SearchBar placeholder={t('stores.searchPlaceholder')} onSearch={setSearch} />
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(store) => (
          <Card
            title={store.name}
            accessory={<StageBadge stage={store.stage} />}
            onPress={() => router.push(`/stores/${store.id}`)}
          >
            <IconLine icon="business-outline" text={store.clientName} />
            <IconLine icon="location-outline" text={store.address} />
          </Card>
        )}
        emptyState={{
          icon: 'storefront-outline',
          title: t('stores.emptyTitle'),
          action: addAction,
        }}
        isFiltered={search !== undefined}
      />
    </TabScreen>
  );
}
