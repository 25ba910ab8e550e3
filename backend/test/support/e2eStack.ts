// The child process of one end-to-end test: a new database with the test logins, the real API,
// an SMTP server, and a file server for the browser build. It stops when its parent disconnects.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { previewCors } from '../../dev/previewCors.ts';
import { createTestLogins } from '../../dev/testLogins.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { createServiceContext, systemClock } from '../../src/context.ts';
import { connectDatabase } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrator.ts';
import { createSmtpMailer } from '../../src/mailer.ts';
import { createLogger } from '../../src/logger.ts';
import { startSmtpServer } from './smtpServer.ts';

async function listenOnLoopback(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

const [buildDirectory] = process.argv.slice(2);
const parentDisconnected = once(process, 'disconnect');
const databaseName = `pactbook_test_${randomBytes(6).toString('hex')}`;
const smtpServer = await startSmtpServer();
const config = parseConfig({
  DATABASE_URL: getDatabaseUrl(databaseName),
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'pactbook@example.com',
  UPLOAD_DIR: path.join(tmpdir(), databaseName),
});
const dependencies = {
  config,
  clock: systemClock,
  mailer: createSmtpMailer(config),
  logger: createLogger('error'),
};

await createDatabaseIfMissing(databaseName);
await migrateDatabase(config.databaseUrl);
await connectDatabase(config.databaseUrl);
await createTestLogins(createServiceContext(dependencies));

const fileServer = express()
  .get('/mail', (_request, response) => response.json(smtpServer.messages))
  .use(express.static(buildDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }));

process.send({
  apiUrl: await listenOnLoopback(createApp(dependencies, [previewCors])),
  appUrl: await listenOnLoopback(fileServer),
});

await parentDisconnected;
await dropDatabase(databaseName);
await rm(config.uploadDirectory, { recursive: true, force: true });
process.exit();
