import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '@/services/api/errors';
import { isAccessRefusal } from '@/services/api/queryClient';
import type { BodyOf, OperationId, ResultOf } from '@/services/api/types';
import type { Draft } from '@/state/drafts';

/** A request that changes data, in the form that `useSubmitForm` sends it. */
export interface Write<Values, Result> {
  /** The current version of the record, if the request changes an existing one. */
  updatedAt?: string;
  send: (values: Values, attempt: Pick<Draft, 'idempotencyKey' | 'updatedAt'>) => Promise<Result>;
}

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export type WriteOf<Id extends OperationId> = Write<Omit<BodyOf<Id>, 'updatedAt'>, ResultOf<Id>>;

/**
 * Sends `request`, caches its result under `getResultKey`, and marks every query as stale: one
 * write can change lists, totals, histories and notifications of other resources.
 */
export function useWrite<Values, Result>(
  request: (values: Values, idempotencyKey: string) => Promise<Result>,
  getResultKey?: (result: Result) => QueryKey,
): Write<Values, Result> {
  const queryClient = useQueryClient();
  return {
    send: async (values, { idempotencyKey }) => {
      const result = await request(values, idempotencyKey).catch((error: unknown) => {
        // The refetch removes the record from the cache if the user can no longer read it.
        if (isAccessRefusal(error)) void queryClient.invalidateQueries();
        throw error;
      });
      if (getResultKey) queryClient.setQueryData(getResultKey(result), result);
      void queryClient.invalidateQueries();
      return result;
    },
  };
}

/**
 * Only a repeated attempt can answer with a version older than `record`. Its effect may have been
 * undone since, so reporting success could hide that nothing was written.
 */
function assertResultIsCurrent(result: VersionedRecord, record: VersionedRecord): void {
  if (result.updatedAt >= record.updatedAt) return;
  throw new ApiError({
    status: 422,
    code: 'idempotency_key_reused',
    title: 'Outdated repeat',
    detail: `Result version ${result.updatedAt} precedes record version ${record.updatedAt}`,
  });
}

/** Like `useWrite`, for a request that changes `record` and so carries its `updatedAt`. */
export function useRecordWrite<Body extends { updatedAt: string }, Result extends VersionedRecord>(
  record: VersionedRecord,
  request: (id: string, body: Body, idempotencyKey: string) => Promise<Result>,
  getResultKey?: (result: Result) => QueryKey,
): Write<Omit<Body, 'updatedAt'>, Result> {
  const write = useWrite(async (body: Body, idempotencyKey) => {
    const result = await request(record.id, body, idempotencyKey);
    assertResultIsCurrent(result, record);
    return result;
  }, getResultKey);
  return {
    updatedAt: record.updatedAt,
    send: (values, attempt) =>
      write.send({ ...values, updatedAt: attempt.updatedAt ?? record.updatedAt } as Body, attempt),
  };
}
