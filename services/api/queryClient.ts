import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A network failure is not retried here: the app goes offline and refetches on reconnect.
    defaultOptions: { queries: { staleTime: STALE_TIME_MS, retry: false } },
  });
}
