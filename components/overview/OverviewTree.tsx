import { useState, type ReactNode } from 'react';
import { RecordList } from '@/components/shared/RecordList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useOverviewBranches, type BranchRequest } from '@/hooks/useOverview';
import type { PagedQuery } from '@/hooks/useQueries';
import type { ResultOf } from '@/services/api/types';
import { listTreeRows } from './treeRows';
import { TreeRowView } from './TreeRowView';

interface OverviewTreeProps {
  query: PagedQuery<ResultOf<'getOverview'>>;
  search: string | undefined;
  isFiltered: boolean;
  emptyState: EmptyStateProps;
}

export function OverviewTree({
  query,
  search,
  isFiltered,
  emptyState,
}: OverviewTreeProps): ReactNode {
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const [branchRequests, setBranchRequests] = useState<BranchRequest[]>([]);
  const branchesByCursor = useOverviewBranches(branchRequests, search);

  function loadBranch(request: BranchRequest): void {
    const failedBranch = branchesByCursor.get(request.cursor);
    if (failedBranch) failedBranch.refetch();
    else setBranchRequests([...branchRequests, request]);
  }

  return (
    <RecordList
      query={query}
      items={listTreeRows(query.data?.items ?? [], { expansionById, branchesByCursor })}
      getItemType={(row) => row.type}
      renderItem={(row) => (
        <TreeRowView
          row={row}
          isLoading={branchesByCursor.get(row.id)?.isFetching ?? false}
          onSetExpanded={(id, isExpanded) =>
            setExpansionById({ ...expansionById, [id]: isExpanded })
          }
          onShowMore={loadBranch}
        />
      )}
      emptyState={emptyState}
      isFiltered={isFiltered}
      isContinuous
    />
  );
}
