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

/** Applies the pending migrations to `databaseUrl` in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await connectDatabase(databaseUrl, { hasQueryTimeouts: false });
  try {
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
