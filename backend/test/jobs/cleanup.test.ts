import { describe, expect, it } from 'vitest';
import { queryRow, queryRows } from '../../src/db/sql.ts';
import { deleteExpiredRows } from '../../src/jobs/cleanup.ts';
import { createUser } from '../support/factories.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';
import { runJob } from '../support/transactions.ts';

setUpTestServer();

function createSession() {
  return createUser('finance');
}

async function createSignInCode() {
  const { email } = await createUser('finance');
  await requestAs().post('/auth/code').send({ email }).expect(204);
}

function createRateLimit() {
  return queryRows("INSERT INTO rate_limits (key, points, expire) VALUES ('key', 1, $expire)", {
    expire: clock.now.getTime() + 15 * 60_000,
  });
}

async function createIdempotencyKey() {
  await requestAs(await createUser('admin'))
    .post('/notifications')
    .set('Idempotency-Key', 'key')
    .send({ title: 'Title', body: 'Body' })
    .expect(201);
}

describe.each([
  ['sessions', createSession, { days: 14 }],
  ['sign_in_codes', createSignInCode, { minutes: 10 }],
  ['rate_limits', createRateLimit, { minutes: 15 }],
  ['idempotency_keys', createIdempotencyKey, { days: 180 }],
])('%s', (table, createRow, lifetime) => {
  it.each([
    ['keeps a row one minute before', -1, 1],
    ['deletes a row one minute after', 1, 0],
  ])('%s its expiry', async (_description, minutes, expectedCount) => {
    await createRow();
    clock.advanceTime(lifetime);
    clock.advanceTime({ minutes });

    await runJob(deleteExpiredRows);

    expect(await queryRow(`SELECT count(*) FROM ${table}`)).toEqual({ count: expectedCount });
  });
});
