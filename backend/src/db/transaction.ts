import { Transaction } from 'sequelize';
import { getSequelize } from './connection.ts';
import { getErrorCode } from './errors.ts';
import { recordTransactionError } from './outageHandling.ts';

const DEADLOCK_SQL_STATE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** Locks a row for a change without blocking the foreign key checks of other transactions. */
export const WRITE_LOCK = Transaction.LOCK.NO_KEY_UPDATE;
/** Keeps a row unchanged while the transaction relies on its state. */
export const SHARE_LOCK = Transaction.LOCK.SHARE;

/** Runs `operation` in one transaction, and runs it again if PostgreSQL reports a deadlock. */
export async function runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await getSequelize().transaction(operation);
    } catch (error) {
      if (getErrorCode(error) !== DEADLOCK_SQL_STATE || attempt === MAX_ATTEMPT_COUNT) {
        recordTransactionError(error);
        throw error;
      }
    }
  }
}
