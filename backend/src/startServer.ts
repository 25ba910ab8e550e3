import { once } from 'node:events';
import type { Express } from 'express';
import type { Dependencies } from './context.ts';
import { closeDatabase, connectDatabase } from './db/connection.ts';
import { assertNoPendingMigrations } from './db/migrator.ts';

/** Connects to the database and serves `app` until the process receives SIGINT or SIGTERM. */
export async function startServer(app: Express, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  await connectDatabase(config.databaseUrl);
  await assertNoPendingMigrations();

  const server = app.listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'Server is listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  server.close();
  await once(server, 'close');
  await closeDatabase();
}
