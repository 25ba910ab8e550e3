import { createServiceContext, type Dependencies } from '../src/context.ts';
import { connectDatabase } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrator.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { getDevDatabaseName } from './dependencies.ts';
import { createTestLogins } from './testLogins.ts';

/** Creates and migrates the dev database if necessary, connects to it and adds the test logins. */
export async function openDevDatabase(dependencies: Dependencies): Promise<void> {
  await createDatabaseIfMissing(getDevDatabaseName());
  await migrateDatabase(dependencies.config.databaseUrl);
  await connectDatabase(dependencies.config.databaseUrl, { hasQueryTimeouts: false });
  await createTestLogins(createServiceContext(dependencies));
}
