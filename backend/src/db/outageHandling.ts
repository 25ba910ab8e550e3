// Bounds how long a request waits for a database that does not respond. PostgreSQL's own timeouts
// cannot, because their errors arrive over the connection that has failed.
import { AsyncLocalStorage } from 'node:async_hooks';
import type { Sequelize } from 'sequelize';
import { isDatabaseUnavailable } from './errors.ts';

// Each is just above the statement timeout that applies, so it expires only in an outage.
const REQUEST_RESPONSE_TIMEOUT_MS = 8_500;
const JOB_RESPONSE_TIMEOUT_MS = 330_000;

const requestStorage = new AsyncLocalStorage<{ outageError?: unknown }>();

/** Marks the queries of `handleRequest` as those of one request. */
export function runInRequestScope<Result>(handleRequest: () => Result): Result {
  return requestStorage.run({}, handleRequest);
}

/**
 * If `error` reports an outage, makes the request's later queries fail with it at once. They would
 * wait for a second timeout, and could miss a commit that is still in transit.
 */
export function recordTransactionError(error: unknown): void {
  const requestState = requestStorage.getStore();
  if (requestState && isDatabaseUnavailable(error)) requestState.outageError = error;
}

export function addOutageHooks(sequelize: Sequelize): void {
  const timersByQuery = new WeakMap<object, NodeJS.Timeout>();

  sequelize.addHook('beforePoolAcquire', () => {
    const outageError = requestStorage.getStore()?.outageError;
    if (outageError) throw outageError;
  });
  sequelize.addHook('beforeQuery', (_options, query) => {
    // Closing the connection fails the query. pg's `query_timeout` leaves the connection open, so
    // that the ROLLBACK would wait a second time.
    const timer = setTimeout(
      () => sequelize.connectionManager.destroyConnection(query.connection),
      requestStorage.getStore() ? REQUEST_RESPONSE_TIMEOUT_MS : JOB_RESPONSE_TIMEOUT_MS,
    );
    timersByQuery.set(query, timer);
  });
  sequelize.addHook('afterQuery', (_options, query) => clearTimeout(timersByQuery.get(query)));
}
