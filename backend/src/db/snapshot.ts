import { Transaction } from 'sequelize';
import { getSequelize } from './connection.ts';

/** Runs the queries of `read` on one snapshot, so that a concurrent write cannot split them. */
export function readInSnapshot<Result>(read: () => Promise<Result>): Promise<Result> {
  return getSequelize().transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    read,
  );
}
