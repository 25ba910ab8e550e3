import pg from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';
import { OperatorError } from '../operatorError.ts';
import { initModels } from './models/index.ts';
import { transactionNamespace } from './transactionNamespace.ts';

// Each timeout is below the app's 10-second request timeout.
const CONNECT_TIMEOUT_MS = 3_000;
const POOL_ACQUIRE_TIMEOUT_MS = 8_000;
const QUERY_TIMEOUTS_MS = { statement_timeout: 9_000, lock_timeout: 8_000 };

Sequelize.useCLS(transactionNamespace);
// BIGINT columns hold cents and counts, which stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let sequelize: Sequelize | undefined;

interface ConnectionOptions {
  /** False for migrations and bulk loads, whose statements may run longer than a request's. */
  hasQueryTimeouts?: boolean;
}

/** Opens the process's connection pool and binds the models to it. */
export async function connectDatabase(
  databaseUrl: string,
  { hasQueryTimeouts = true }: ConnectionOptions = {},
): Promise<void> {
  sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    dialectOptions: {
      application_name: 'pactbook',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...(hasQueryTimeouts ? QUERY_TIMEOUTS_MS : {}),
    },
  });
  initModels(sequelize);
  try {
    await sequelize.authenticate();
  } catch (error) {
    throw error instanceof ConnectionError ? createConnectionError(databaseUrl, error) : error;
  }
}

export function createConnectionError(databaseUrl: string, cause: Error): OperatorError {
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || 'connection refused'}). ` +
      "Start it, or set DATABASE_URL in the server's .env file.",
  );
}

export function getSequelize(): Sequelize {
  if (!sequelize) throw new Error('getSequelize() was called before connectDatabase()');
  return sequelize;
}

export async function closeDatabase(): Promise<void> {
  await getSequelize().close();
}
