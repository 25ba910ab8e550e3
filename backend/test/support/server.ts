import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { closeDatabase, connectDatabase } from '../../src/db/connection.ts';
import { queryRows } from '../../src/db/sql.ts';
import { createLogger } from '../../src/logger.ts';
import { DEFAULT_NOW, FakeClock, FakeMailer } from './fakes.ts';

const databaseName = `pactbook_test_${randomBytes(6).toString('hex')}`;

export const clock = new FakeClock();
export const mailer = new FakeMailer();
export const config = parseConfig({
  DATABASE_URL: getDatabaseUrl(databaseName),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'pactbook@example.com',
  UPLOAD_DIR: path.join(tmpdir(), databaseName),
});
export const dependencies = {
  config,
  clock,
  mailer,
  logger: createLogger(process.env.TEST_LOG_LEVEL ?? 'silent'),
};

let server;

/** Empties the database and the upload directory, and resets the clock and the mailer. */
export async function resetTestState() {
  const tables = await queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  // One statement, so that foreign keys are checked after all deletes. TRUNCATE is much slower.
  const deletes = tables.map(
    ({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await queryRows(`WITH ${deletes.join(', ')} SELECT 1`);
  await rm(config.uploadDirectory, { recursive: true, force: true });
  clock.setNow(DEFAULT_NOW);
  mailer.messages = [];
  mailer.isFailing = false;
}

/** Gives the calling test file its own database and server, with empty tables in each test. */
export function setUpTestServer() {
  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject('templateName'));
    await connectDatabase(config.databaseUrl);
    server = createApp(dependencies).listen(0, '127.0.0.1');
    await once(server, 'listening');
  });

  beforeEach(resetTestState);

  afterAll(async () => {
    server.close();
    await closeDatabase();
    await dropDatabase(databaseName);
    await rm(config.uploadDirectory, { recursive: true, force: true });
  });
}

/** Returns a supertest agent that sends the token of `user`, or no token without one. */
export function requestAs(user?) {
  const agent = supertest.agent(server);
  return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
}
