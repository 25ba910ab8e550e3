import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CLIENT_STATUSES, type ClientStatus } from '@domain/enums';
import { useClientListActions } from '@/components/clients/useClientListActions';
import { OverviewTree } from '@/components/overview/OverviewTree';
import { FilterBar } from '@/components/shared/FilterBar';
import { StatusFilter } from '@/components/shared/StatusFilter';
import { TabScreen } from '@/components/shared/TabScreen';
import { SearchBar } from '@/components/ui/SearchBar';
import { useOverview } from '@/hooks/useOverview';
import { joinDetails } from '@/utils/format';

export default function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [status, setStatus] = useState<ClientStatus>();
  const query = useOverview({ search, status });
  const { addAction, emptyState } = useClientListActions();
  const totals = query.data?.totals;

  return (
    <TabScreen
      name="overview"
      section="clients"
      subtitle={
        totals &&
        joinDetails(
          t('overview.clientCount', { count: totals.clientCount }),
          t('overview.storeCount', { count: totals.storeCount }),
        )
      }
      actions={[addAction]}
    >
      <FilterBar>
        <SearchBar placeholder={t('overview.searchPlaceholder')} onSearch={setSearch} />
        <StatusFilter statuses={CLIENT_STATUSES} value={status} onChange={setStatus} />
      </FilterBar>
      {/* The key resets the opened rows, so that each search opens its own matches. */}
      <OverviewTree
        key={search}
        query={query}
        search={search}
        isFiltered={Boolean(search ?? status)}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}
