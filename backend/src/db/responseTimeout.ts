import { AsyncLocalStorage } from 'node:async_hooks';
import type { Sequelize } from 'sequelize';

// Each is just above the statement timeout that applies, so it expires only in an outage.
const REQUEST_RESPONSE_TIMEOUT_MS = 8_500;
const JOB_RESPONSE_TIMEOUT_MS = 330_000;

const timeoutStorage = new AsyncLocalStorage<number>();

/** Runs `handleRequest` with the response timeout of a request instead of that of a job. */
export function runWithRequestTimeout<Result>(handleRequest: () => Result): Result {
  return timeoutStorage.run(REQUEST_RESPONSE_TIMEOUT_MS, handleRequest);
}

/**
 * Closes a connection whose query gets no response in time, which fails the query. pg's
 * `query_timeout` leaves the connection open, so that the ROLLBACK would wait a second time.
 */
export function addResponseTimeout(sequelize: Sequelize): void {
  const timersByQuery = new WeakMap<object, NodeJS.Timeout>();
  sequelize.addHook('beforeQuery', (_options, query) => {
    const timer = setTimeout(
      () => sequelize.connectionManager.destroyConnection(query.connection),
      timeoutStorage.getStore() ?? JOB_RESPONSE_TIMEOUT_MS,
    );
    timersByQuery.set(query, timer);
  });
  sequelize.addHook('afterQuery', (_options, query) => clearTimeout(timersByQuery.get(query)));
}
