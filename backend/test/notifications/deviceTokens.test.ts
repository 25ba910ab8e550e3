import { expect, it } from 'vitest';
import { DeviceToken } from '../../src/db/models/DeviceToken.ts';
import { createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

function putDeviceToken(user, token) {
  return requestAs(user).put('/me/device-token').send({ token, platform: 'ios' });
}

it('stores one token for each phone of a user', async () => {
  const user = await createUser('engineer');

  for (const token of ['first', 'second', 'first']) await putDeviceToken(user, token).expect(204);

  expect(await DeviceToken.count({ where: { userId: user.id } })).toBe(2);
});

it('moves a token to the user who registered it last', async () => {
  const secondUser = await createUser('finance');
  await putDeviceToken(await createUser('engineer'), 'token');

  await putDeviceToken(secondUser, 'token');

  expect(await DeviceToken.findAll({ raw: true })).toMatchObject([{ userId: secondUser.id }]);
});

it('rejects an empty token', async () => {
  expect((await putDeviceToken(await createUser('engineer'), '')).status).toBe(422);
});
