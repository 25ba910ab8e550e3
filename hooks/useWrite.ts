import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { isAccessRefusal } from '@/services/api/queryClient';
import type { BodyOf, OperationId, ResultOf } from '@/services/api/types';
import type { Draft } from '@/state/drafts';

/** A request that changes data, in the form that `useSubmitForm` sends it. */
export interface Write<Values, Result> {
  /** The current version of the record, if the request changes an existing one. */
  updatedAt?: string;
  send: (values: Values, attempt: Pick<Draft, 'idempotencyKey' | 'updatedAt'>) => Promise<Result>;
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

/** Like `useWrite`, for a request that changes `record` and so carries its `updatedAt`. */
export function useRecordWrite<Body extends { updatedAt: string }, Result>(
  record: { id: string; updatedAt: string },
  request: (id: string, body: Body, idempotencyKey: string) => Promise<Result>,
  getResultKey?: (result: Result) => QueryKey,
): Write<Omit<Body, 'updatedAt'>, Result> {
  const write = useWrite(
    (body: Body, idempotencyKey) => request(record.id, body, idempotencyKey),
    getResultKey,
  );
  return {
    updatedAt: record.updatedAt,
    send: (values, attempt) =>
      write.send({ ...values, updatedAt: attempt.updatedAt ?? record.updatedAt } as Body, attempt),
  };
}
