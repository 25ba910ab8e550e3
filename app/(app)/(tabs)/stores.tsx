import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STAGES, type Stage } from '@domain/stages';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { getStageName } from '@/components/stores/stageText';
import { StoreCard } from '@/components/stores/StoreCard';
import { FilterChips } from '@/components/ui/FilterChips';
import { SearchBar } from '@/components/ui/SearchBar';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useStoreList } from '@/hooks/useStores';

type StoreFilter = Stage | 'archived';

export default function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [filter, setFilter] = useState<StoreFilter>();
  const query = useStoreList(
    filter === 'archived' ? { search, archived: true } : { search, stage: filter },
  );
  const canAdd = useHasPermission('store.write');
  const addAction: HeaderAction | false = canAdd && {
    icon: 'add',
    label: t('stores.add'),
    onPress: () => router.push('/stores/new'),
  };

  return (
    <TabScreen name="stores" section="stores" subtitle={t('stores.subtitle')} actions={[addAction]}>
      <FilterBar>
        <SearchBar placeholder={t('stores.searchPlaceholder')} onSearch={setSearch} />
        <FilterChips<StoreFilter>
          options={[
            ...STAGES.map((stage) => ({ value: stage, label: getStageName(stage) })),
            { value: 'archived', label: t('stores.archived') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(store) => <StoreCard store={store} />}
        emptyState={{
          icon: 'storefront-outline',
          title: t('stores.emptyTitle'),
          message: canAdd ? t('stores.emptyMessage') : t('stores.emptyAssignedMessage'),
          action: addAction,
        }}
        isFiltered={Boolean(search ?? filter)}
      />
    </TabScreen>
  );
}
