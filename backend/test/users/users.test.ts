import { describe, expect, it } from 'vitest';
import { createPartner, createUser } from '../support/factories.ts';
import { mailer, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

const INVITATION = { email: 'nora@example.com', displayName: 'Nora Lin', role: 'finance' };

async function postUser(body = {}) {
  return requestAs(await createUser('admin'))
    .post('/users')
    .send({ ...INVITATION, ...body });
}

function patchUser(administrator, { id, updatedAt }, changes) {
  return requestAs(administrator)
    .patch(`/users/${id}`)
    .send({ ...changes, updatedAt });
}

describe('POST /users', () => {
  it('mails an invitation', async () => {
    await postUser();

    expect(mailer.messages).toMatchObject([{ to: 'nora@example.com' }]);
  });

  it('keeps the account and reports it when the mail fails', async () => {
    mailer.isFailing = true;

    const response = await postUser();

    mailer.isFailing = false;
    expect(response.body.invitationSent).toBe(false);
    expect((await requestAs().post('/auth/code').send(INVITATION)).status).toBe(204);
  });

  it('rejects an e-mail address that differs from an existing one only in case', async () => {
    await postUser();

    expect((await postUser({ email: 'NORA@example.com' })).body.errors).toEqual([
      { field: 'email', code: 'duplicate_email' },
    ]);
  });

  it('requires a partner for the partner role', async () => {
    expect((await postUser({ role: 'partner' })).body.errors).toEqual([
      { field: 'partnerId', code: 'required' },
    ]);
  });
});

describe('PATCH /users/:id', () => {
  it('applies a new role on the next request', async () => {
    const user = await createUser('finance');

    await patchUser(await createUser('admin'), user, { role: 'engineer' });

    expect((await requestAs(user).get('/bills')).status).toBe(403);
  });

  it('unlinks the partner when the role is no longer partner', async () => {
    const response = await patchUser(await createUser('admin'), await createUser('partner'), {
      role: 'engineer',
    });

    expect(response.body.partnerId).toBeNull();
  });

  it('does not restore the sessions of an account that is enabled again', async () => {
    const [administrator, user] = [await createUser('admin'), await createUser('finance')];
    const { body: disabledUser } = await patchUser(administrator, user, { active: false });

    await patchUser(administrator, disabledUser, { active: true }).expect(200);

    expect((await requestAs(user).get('/me')).status).toBe(401);
  });

  it.each([{ active: false }, { role: 'finance' }])(
    'rejects %o for the last active administrator',
    async (changes) => {
      const administrator = await createUser('admin');

      expect((await patchUser(administrator, administrator, changes)).body.code).toBe(
        'last_administrator',
      );
    },
  );

  it('keeps one of two administrators who disable themselves at the same time', async () => {
    const administrators = [await createUser('admin'), await createUser('admin')];

    const responses = await Promise.all(
      administrators.map((user) => patchUser(user, user, { active: false })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

it('gives a business user only the names of active engineers', async () => {
  const { id, displayName } = await createUser('engineer');
  await createUser('engineer', { active: false });

  const response = await requestAs(await createUser('business')).get('/users');

  expect(response.body.items).toEqual([{ id, displayName, role: 'engineer' }]);
});

it("stores a partner's default share with two decimals", async () => {
  const administrator = await createUser('admin');
  const { id, updatedAt } = await createPartner();

  await requestAs(administrator)
    .patch(`/partners/${id}`)
    .send({ defaultSharePct: 16.15, updatedAt });

  expect((await requestAs(administrator).get(`/partners/${id}`)).body.defaultSharePct).toBe(16.15);
});
