import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTRACT_STATUSES, type ContractStatus } from '@domain/enums';
import { ContractCard } from '@/components/contracts/ContractCard';
import { FilterBar } from '@/components/shared/FilterBar';
import type { HeaderAction } from '@/components/shared/Header';
import { RecordList } from '@/components/shared/RecordList';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { TabScreen } from '@/components/shared/TabScreen';
import { SearchBar } from '@/components/ui/SearchBar';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useContractList } from '@/hooks/useContracts';

export default function ContractsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [status, setStatus] = useState<ContractStatus>();
  const query = useContractList({ search, status });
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
        <StatusFilter statuses={CONTRACT_STATUSES} value={status} onChange={setStatus} />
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
        isFiltered={Boolean(search ?? status)}
      />
    </TabScreen>
  );
}
