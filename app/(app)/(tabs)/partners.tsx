import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartnerCard } from '@/components/partners/PartnerCard';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePartnerList } from '@/hooks/usePartners';

export default function PartnersScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = usePartnerList({ search });
  const addAction: HeaderAction = {
    icon: 'add',
    label: t('partners.add'),
    onPress: () => router.push('/partners/new'),
  };

  return (
    <TabScreen
      name="partners"
      section="users"
      subtitle={t('partners.subtitle')}
      actions={[addAction]}
    >
      <FilterBar>
        <SearchBar placeholder={t('partners.searchPlaceholder')} onSearch={setSearch} />
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(partner) => <PartnerCard partner={partner} />}
        emptyState={{
          icon: 'briefcase-outline',
          title: t('partners.emptyTitle'),
          message: t('partners.emptyMessage'),
          action: addAction,
        }}
        isFiltered={search !== undefined}
      />
    </TabScreen>
  );
}
