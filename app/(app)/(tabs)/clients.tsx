import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CLIENT_STATUSES, type ClientStatus } from '@domain/enums';
import { ClientCard } from '@/components/clients/ClientCard';
import { useClientListActions } from '@/components/clients/useClientListActions';
import { FilterBar } from '@/components/shared/FilterBar';
import { RecordList } from '@/components/shared/RecordList';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { TabScreen } from '@/components/shared/TabScreen';
import { SearchBar } from '@/components/ui/SearchBar';
import { useClientList } from '@/hooks/useClients';

export default function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [status, setStatus] = useState<ClientStatus>();
  const query = useClientList({ search, status });
  const { addAction, emptyState } = useClientListActions();

  return (
    <TabScreen
      name="clients"
      section="clients"
      subtitle={t('clients.subtitle')}
      actions={[addAction]}
    >
      <FilterBar>
        <SearchBar placeholder={t('clients.searchPlaceholder')} onSearch={setSearch} />
        <StatusFilter statuses={CLIENT_STATUSES} value={status} onChange={setStatus} />
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(client) => <ClientCard client={client} />}
        emptyState={emptyState}
        isFiltered={Boolean(search ?? status)}
      />
    </TabScreen>
  );
}
