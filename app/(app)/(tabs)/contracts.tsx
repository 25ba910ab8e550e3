import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractCard } from '@/components/contracts/ContractCard';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { FilterChips } from '@/components/ui/FilterChips';
import { Notice } from '@/components/ui/Notice';
import { SearchBar } from '@/components/ui/SearchBar';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useContractList } from '@/hooks/useContracts';

const FILTERS = ['draft', 'active', 'expiring', 'ended', 'voided'] as const;

export default function ContractsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>();
  const query = useContractList(
    filter === 'expiring' ? { search, expiring: true } : { search, status: filter },
  );
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: value === 'expiring' ? t('contracts.expiring') : t(`common.status.${value}`),
  }));
  const addAction: HeaderAction | false = useHasPermission('contract.draft') && {
    icon: 'add',
    label: t('contracts.add'),
    onPress: () => router.push('/contracts/new'),
  };

  return (
    <TabScreen
      name="contracts"
      section="contracts"
      subtitle={t('contracts.subtitle')}
      actions={[addAction]}
    >
      <FilterBar>
        <SearchBar placeholder={t('contracts.searchPlaceholder')} onSearch={setSearch} />
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        {filter === 'expiring' && <Notice message={t('contracts.expiringHint')} />}
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(contract) => <ContractCard contract={contract} />}
        emptyState={{
          icon: 'document-text-outline',
          title: t('contracts.emptyTitle'),
          message: t('contracts.emptyMessage'),
          action: addAction,
        }}
        isFiltered={Boolean(search ?? filter)}
      />
    </TabScreen>
  );
}
