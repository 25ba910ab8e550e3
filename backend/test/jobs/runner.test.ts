import pg from 'pg';
import { pino } from 'pino';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.ts';
import { getSequelize } from '../../src/db/connection.ts';
import { queryRows } from '../../src/db/sql.ts';
import { enqueueDigests } from '../../src/jobs/digests.ts';
import { startJobRunner } from '../../src/jobs/runner.ts';
import { createBill, createUser } from '../support/factories.ts';
import { createNotification, getNotificationPage } from '../support/notifications.ts';
import { dependencies, mailer, setUpTestServer } from '../support/server.ts';

const POLL_OPTIONS = { timeout: 15_000 };

let errorLog;

setUpTestServer();

beforeEach(async () => {
  errorLog = '';
  vi.restoreAllMocks();
  await queryRows(
    'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
  );
  await queryRows('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs');
});

async function startRunner() {
  const logger = pino({ level: 'error' }, { write: (line) => (errorLog += line) });
  const runner = await startJobRunner({ ...dependencies, logger });
  onTestFinished(() => runner.stop());
  return runner;
}

async function createUserWithNotification() {
  const user = await createUser('engineer');
  await createNotification(user);
  return user;
}

function listMailRecipients() {
  return mailer.messages.map(({ to }) => to);
}

/** Allows or refuses connections to this file's own database. A refusal also ends the open ones. */
async function setDatabaseAvailable(isAvailable) {
  const databaseName = getSequelize().getDatabaseName();
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
  if (!isAvailable) {
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
  }
  await client.end();
}

it('writes the reminders and mails the digest when it starts', async () => {
  const user = await createUser('finance');
  await createBill({ dueDate: '2026-03-14' });

  await startRunner();

  await expect
    .poll(() => mailer.messages, POLL_OPTIONS)
    .toMatchObject([{ to: user.email, text: expect.stringContaining('is overdue') }]);
});

it('runs each job once on three servers', async () => {
  const user = await createUser('finance');
  await createBill({ dueDate: '2026-03-14' });

  await Promise.all([startRunner(), startRunner(), startRunner()]);
  await expect.poll(listMailRecipients, POLL_OPTIONS).toContain(user.email);
  await expect
    .poll(() => queryRows('SELECT id FROM graphile_worker.jobs'), POLL_OPTIONS)
    .toEqual([]);

  expect(mailer.messages).toHaveLength(1);
  expect((await getNotificationPage(user)).items).toHaveLength(1);
});

it('retries a failed digest without repeating the others', async () => {
  const users = [await createUserWithNotification(), await createUserWithNotification()];
  vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP 451'));

  await startRunner();

  await expect
    .poll(() => listMailRecipients().sort(), POLL_OPTIONS)
    .toEqual(users.map(({ email }) => email).sort());
});

it('logs a failed job through pino', async () => {
  await createUserWithNotification();
  mailer.isFailing = true;

  await startRunner();

  await expect.poll(() => errorLog, POLL_OPTIONS).toContain('FakeMailer.isFailing is true');
});

it('installs no signal handler', async () => {
  const user = await createUserWithNotification();
  const listenerCount = process.listenerCount('SIGTERM');

  await startRunner();
  await expect.poll(listMailRecipients, POLL_OPTIONS).toContain(user.email);

  expect(process.listenerCount('SIGTERM')).toBe(listenerCount);
});

it('starts its jobs when the database returns after an outage', async () => {
  const user = await createUserWithNotification();
  await setDatabaseAvailable(false);
  await startRunner();
  await expect.poll(() => errorLog, POLL_OPTIONS).toContain('The job worker failed');

  await setDatabaseAvailable(true);

  await expect.poll(listMailRecipients, POLL_OPTIONS).toEqual([user.email]);
});

it('resumes after a database outage that begins during a job', async () => {
  const user = await createUserWithNotification();
  vi.spyOn(mailer, 'sendMail').mockImplementationOnce(() => setDatabaseAvailable(false));
  // Sequelize reports the failed commit on the console.
  vi.spyOn(console, 'warn').mockReturnValue();
  await startRunner();
  await expect.poll(() => errorLog, POLL_OPTIONS).toContain('Failed to fail jobs');

  await setDatabaseAvailable(true);
  await enqueueDigests();

  await expect.poll(listMailRecipients, POLL_OPTIONS).toEqual([user.email]);
});

it('stops during a database outage', async () => {
  const user = await createUserWithNotification();
  const runner = await startRunner();
  await expect.poll(listMailRecipients, POLL_OPTIONS).toContain(user.email);
  onTestFinished(() => setDatabaseAvailable(true));

  await setDatabaseAvailable(false);

  await expect(runner.stop()).resolves.toBeUndefined();
});
