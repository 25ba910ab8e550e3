import { expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function getStatusAfterDays(user, days) {
  clock.advanceTime({ days });
  return (await requestAs(user).get('/clients')).status;
}

it.each([
  [13, 200],
  [14, 401],
])('answers a token that was idle for %i days with %i', async (days, status) => {
  expect(await getStatusAfterDays(await createUser('finance'), days)).toBe(status);
});

it('expires a token in regular use after 90 days', async () => {
  const user = await createUser('finance');
  const statuses = [];

  for (let day = 10; day <= 90; day += 10) statuses.push(await getStatusAfterDays(user, 10));

  expect(statuses).toEqual([...Array(8).fill(200), 401]);
});

it.each(['/notifications', '/me'])('does not count polling %s as activity', async (path) => {
  const user = await createUser('finance');
  clock.advanceTime({ days: 13 });

  await requestAs(user).get(path).expect(200);

  expect(await getStatusAfterDays(user, 1)).toBe(401);
});

it('revokes the token on sign-out', async () => {
  const user = await createUser('finance');

  await requestAs(user).post('/auth/sign-out').expect(204);

  expect((await requestAs(user).get('/me')).status).toBe(401);
});

it('stores a change of preferences', async () => {
  const user = await createUser('engineer');

  await requestAs(user).patch('/me').send({ language: 'zh', notificationsEnabled: false });

  expect((await requestAs(user).get('/me')).body).toMatchObject({
    language: 'zh',
    notificationsEnabled: false,
  });
});
