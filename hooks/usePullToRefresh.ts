import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the props of a refresh control that refetches the focused screen's queries. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refetchQueries };
}
