import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { getRefusal } from './errors';

const STALE_TIME_MS = 10_000;

export function isAccessRefusal(error: unknown): boolean {
  const status = getRefusal(error)?.status;
  return status === 403 || status === 404;
}

/** Removes the rows with the ID `recordId`, at any depth, from every cached list and tree. */
function removeRows(queryClient: QueryClient, recordId: string): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const dataJson = JSON.stringify(query.state.data ?? null);
    if (!dataJson.includes(`"id":"${recordId}"`)) continue;
    const data: unknown = JSON.parse(dataJson, (_name, value: unknown) =>
      Array.isArray(value) ? value.filter((row) => row?.id !== recordId) : value,
    );
    queryClient.setQueryData(query.queryKey, data);
    // Its counts and totals still include the row.
    query.invalidate();
  }
}

/**
 * Replaces the data of the refused query, and of those whose keys start with its key, with `error`.
 * A record has the key `[resource, id]`; its history and comments extend that key.
 */
function removeRefusedData(queryClient: QueryClient, queryKey: QueryKey, error: Error): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    query.setState({ data: undefined, status: 'error', error });
  }
  const [, recordId] = queryKey;
  if (queryKey.length === 2 && typeof recordId === 'string') removeRows(queryClient, recordId);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        if (isAccessRefusal(error)) removeRefusedData(queryClient, queryKey, error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Any result may be needed offline. persistQueries() evicts by size instead of age.
        gcTime: Infinity,
        // A network failure is not retried here: the app goes offline and refetches on reconnect.
        retry: false,
        refetchOnReconnect: 'always',
      },
    },
  });
  return queryClient;
}
