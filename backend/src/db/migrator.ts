import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { OperatorError } from '../operatorError.ts';
import { closeDatabase, connectDatabase, getSequelize } from './connection.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { runInTransaction } from './transaction.ts';

function createMigrator(): Umzug {
  const sequelize = getSequelize();
  return new Umzug({
    migrations: MIGRATIONS.map(({ name, sql }) => ({ name, up: () => sequelize.query(sql) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** graphile-worker versions its own schema. It throws on failure, so its log is discarded. */
function migrateJobQueue(databaseUrl: string): Promise<void> {
  const silentLogger = new Logger(() => () => undefined);
  return runMigrations({ connectionString: databaseUrl, logger: silentLogger });
}

/** Applies the pending migrations to `databaseUrl` in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await connectDatabase(databaseUrl, { hasQueryTimeouts: false });
  try {
    await migrateJobQueue(databaseUrl);
    const appliedMigrations = await runInTransaction(() => createMigrator().up());
    return appliedMigrations.map(({ name }) => name);
  } finally {
    await closeDatabase();
  }
}

export async function assertNoPendingMigrations(): Promise<void> {
  const pendingNames = (await createMigrator().pending()).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`,
    );
  }
}
