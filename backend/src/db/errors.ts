import { ConnectionError } from 'sequelize';

/** Connection, deadlock, resource, idle transaction, lock timeout, cancellation and shutdown. */
const TRANSIENT_SQL_STATE = /^(08...|40...|53...|25P03|55P03|57...)$/;
const SOCKET_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|HOSTUNREACH|NETUNREACH|PIPE|TIMEDOUT)$/;
/** pg reports a closed connection with one of these messages and no code. */
const CLOSED_CONNECTION_MESSAGE = /^Connection terminated|^Client .* is not queryable$/;

/** Returns the pg error that Sequelize wrapped in `error`, or else `error` itself. */
export function getDriverError(error: Error): Error {
  return 'parent' in error && error.parent instanceof Error ? error.parent : error;
}

/** Returns the SQLSTATE of a PostgreSQL error, or the `code` of any other error that has one. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const driverError = getDriverError(error);
  return 'code' in driverError ? String(driverError.code) : undefined;
}

/** It also accepts pg's own errors, which Sequelize does not wrap while it sets up a connection. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  const code = getErrorCode(error);
  if (code) return TRANSIENT_SQL_STATE.test(code) || SOCKET_ERROR_CODE.test(code);
  return error instanceof Error && CLOSED_CONNECTION_MESSAGE.test(error.message);
}
