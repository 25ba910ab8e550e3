import { expect, it } from 'vitest';
import { ROLES } from '../../src/domain/enums.ts';
import { createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

const MESSAGE = { title: 'Office closed', body: 'Back on Monday.' };

setUpTestServer();

function postMessage(user, values = {}) {
  return requestAs(user)
    .post('/notifications')
    .send({ ...MESSAGE, ...values });
}

it('goes to every role by default', async () => {
  const [admin] = await Promise.all(ROLES.map((role) => createUser(role)));

  const response = await postMessage(admin);

  expect(response.status).toBe(201);
  expect(response.body.recipientCount).toBe(ROLES.length);
});

it('goes only to the given roles', async () => {
  const engineer = await createUser('engineer');
  const partner = await createUser('partner');

  await postMessage(await createUser('admin'), { roles: ['engineer'] });

  expect((await getNotificationPage(engineer)).items).toMatchObject([
    { ...MESSAGE, type: 'system', targetType: null, read: false },
  ]);
  expect((await getNotificationPage(partner)).items).toEqual([]);
});

it('skips a disabled account', async () => {
  await createUser('finance', { active: false });

  const response = await postMessage(await createUser('admin'), { roles: ['finance'] });

  expect(response.body.recipientCount).toBe(0);
});

it('reaches the list of a user who has turned off alerts', async () => {
  const user = await createUser('finance', { notificationsEnabled: false });

  await postMessage(await createUser('admin'));

  expect((await getNotificationPage(user)).unreadCount).toBe(1);
});

it('stores its text literally', async () => {
  const admin = await createUser('admin');
  const body = `放假 "$1" $json 'x' \\ 100%\n🎉`;

  await postMessage(admin, { body });

  expect((await getNotificationPage(admin)).items).toMatchObject([{ body }]);
});

it('is written once when it is sent twice with one Idempotency-Key', async () => {
  const admin = await createUser('admin');

  await Promise.all([1, 2].map(() => postMessage(admin).set('Idempotency-Key', 'key').expect(201)));

  expect((await getNotificationPage(admin)).unreadCount).toBe(1);
});

it.each(['finance', 'business', 'partner', 'engineer'])('is forbidden to %s', async (role) => {
  expect((await postMessage(await createUser(role))).status).toBe(403);
});

it.each([
  ['a blank title', { title: ' ' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }],
  ['a body of 2,001 characters', { body: 'x'.repeat(2_001) }],
  ['a NUL character', { body: 'a\u0000b' }],
  ['an unpaired surrogate', { body: 'a\ud800b' }],
  ['an empty role list', { roles: [] }],
  ['an unknown role', { roles: ['owner'] }],
])('rejects %s', async (_description, values) => {
  expect((await postMessage(await createUser('admin'), values)).status).toBe(422);
});
