import type { Sequelize } from 'sequelize';

/**
 * Closes a connection whose query gets no response within `timeoutMs`, which fails the query.
 * pg's `query_timeout` leaves the connection open, so that a ROLLBACK would wait a second time.
 */
export function addResponseTimeout(sequelize: Sequelize, timeoutMs: number): void {
  const timersByQuery = new WeakMap<object, NodeJS.Timeout>();
  sequelize.addHook('beforeQuery', (_options, query) => {
    const timer = setTimeout(() => {
      void sequelize.connectionManager.destroyConnection(query.connection);
    }, timeoutMs);
    timersByQuery.set(query, timer);
  });
  sequelize.addHook('afterQuery', (_options, query) => clearTimeout(timersByQuery.get(query)));
}
