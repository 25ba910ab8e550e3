import pg from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';
import { OperatorError } from '../operatorError.ts';
import { initModels } from './models/index.ts';
import { addOutageHooks } from './outageHandling.ts';
import { transactionNamespace } from './transactionNamespace.ts';

// The first timeout that expires fails the request, and each is below the app's 10-second timeout.
const CONNECT_TIMEOUT_MS = 5_000;
const POOL_ACQUIRE_TIMEOUT_MS = 8_000;
const LOCK_TIMEOUT_MS = 7_000;
const STATEMENT_TIMEOUT_MS = 8_000;
/** Releases the locks of a server process that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const SESSION_TIMEOUTS = {
  lock_timeout: LOCK_TIMEOUT_MS,
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
};

const PLANNER_SETTINGS = [
  // Compiling an aggregate over the bills takes longer than running it.
  'jit=off',
  // Keeps the hash tables and sorts over one month's bills in memory.
  'work_mem=32MB',
  // The default of 4 assumes a spinning disk, and scans whole tables to join one page of rows.
  'random_page_cost=1.1',
];

Sequelize.useCLS(transactionNamespace);
// BIGINT columns hold cents and counts, which stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Sequelize adds its `error` listener a moment after the handshake. A connection that PostgreSQL
 * terminates in between would crash the process; with this client it only fails its first query.
 */
class ErrorHandlingClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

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
    dialectModule: { ...pg, Client: ErrorHandlingClient },
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    dialectOptions: {
      application_name: 'pactbook',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      options: PLANNER_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
      ...(hasQueryTimeouts ? SESSION_TIMEOUTS : {}),
    },
  });
  if (hasQueryTimeouts) addOutageHooks(sequelize);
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
