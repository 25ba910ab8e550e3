import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createBill, createStore, createUser } from '../support/factories.ts';
import { downloadPhoto, postStageAdvance } from '../support/processRequests.ts';
import { config } from '../support/server.ts';
import { setUpProcessTests, startServerProcess } from '../support/serverProcess.ts';

const OPERATIONS_PAGE_URL = new URL('../../../docs/operations.md', import.meta.url);

setUpProcessTests();

/** Runs the first shell block under `heading` in docs/operations.md. */
async function runDocumentedCommands(heading, variables) {
  const page = await readFile(OPERATIONS_PAGE_URL, 'utf8');
  const [, section] = page.split(`\n${heading}\n`);
  const [, commands] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-euc', commands], { env: { ...process.env, ...variables } });
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pactbook_test_'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function createEmptyDatabase() {
  const databaseName = `pactbook_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}

async function readSnapshot(agent, store) {
  return {
    report: (await agent.get('/reports?month=2026-03').expect(200)).body,
    billsCsv: (await agent.get('/bills.csv').expect(200)).text,
    photo: await downloadPhoto(agent, store),
  };
}

it('restores identical reports, bills and photos by the documented steps', async () => {
  const user = await createUser('admin');
  const store = await createStore();
  await createBill({ kind: 'receivable', paidCents: 400_000 });
  await createBill({ kind: 'payable', paidCents: 150_000 });
  const server = await startServerProcess();
  await postStageAdvance(server.requestAs(user), store).expect(200);
  const expectedSnapshot = await readSnapshot(server.requestAs(user), store);
  const backupDirectory = await createTemporaryDirectory();
  const restoredSettings = {
    DATABASE_URL: await createEmptyDatabase(),
    UPLOAD_DIR: await createTemporaryDirectory(),
  };

  await runDocumentedCommands('### Backup', {
    DATABASE_URL: config.databaseUrl,
    UPLOAD_DIR: config.uploadDirectory,
    BACKUP_DIR: backupDirectory,
  });
  await runDocumentedCommands('### Restore', { ...restoredSettings, BACKUP_DIR: backupDirectory });

  const restoredServer = await startServerProcess(restoredSettings);
  const snapshot = await readSnapshot(restoredServer.requestAs(user), store);
  expect(snapshot).toEqual(expectedSnapshot);
  expect(snapshot.report.profitCents).toBe(250_000);
});
