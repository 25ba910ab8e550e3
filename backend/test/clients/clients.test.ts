import { describe, expect, it } from 'vitest';
import { createClient, createStore, createUser } from '../support/factories.ts';
import { CLIENT_BODY } from '../support/processRequests.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

describe('POST /clients', () => {
  it('creates a prospect owned by its creator', async () => {
    const user = await createUser('business');

    const response = await requestAs(user).post('/clients').send(CLIENT_BODY);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...CLIENT_BODY, status: 'prospect', ownerId: user.id });
  });

  it('names each invalid field', async () => {
    const body = { ...CLIENT_BODY, name: undefined, contactPhone: '123' };

    const response = await requestAs(await createUser('business'))
      .post('/clients')
      .send(body);

    expect(response.status).toBe(422);
    expect(response.body.errors).toMatchObject([
      { field: 'name', code: 'required' },
      { field: 'contactPhone', code: 'invalid_phone' },
    ]);
  });

  it('creates one client for concurrent requests with one Idempotency-Key', async () => {
    const user = await createUser('business');
    const postClient = () =>
      requestAs(user).post('/clients').set('Idempotency-Key', 'key-1').send(CLIENT_BODY);

    const [first, second] = await Promise.all([postClient(), postClient()]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual(first.body);
  });
});

describe('PATCH /clients/:id', () => {
  it('writes the old and new values to the history', async () => {
    const user = await createUser('business');
    const { id, updatedAt } = await createClient({ name: 'Old' });

    await requestAs(user).patch(`/clients/${id}`).send({ name: 'New', updatedAt });

    const history = await requestAs(user).get(`/clients/${id}/history`);
    expect(history.body.items).toMatchObject([
      {
        action: 'updated',
        actorId: user.id,
        oldValues: { name: 'Old' },
        newValues: { name: 'New' },
      },
    ]);
  });

  it('accepts one of two concurrent edits of the same version', async () => {
    const user = await createUser('business');
    const { id, updatedAt } = await createClient();

    const responses = await Promise.all(
      ['A', 'B'].map((name) => requestAs(user).patch(`/clients/${id}`).send({ name, updatedAt })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('GET /clients', () => {
  it.each([
    ['%', '100% Juice'],
    ['_', 'snack_bar'],
    ['\\', 'A\\B'],
    ['$1', 'The $1 Shop'],
    ["'", "Li's"],
    ['茶饮', '百味茶饮'],
    ['ＭＡＰＬＥ', 'Maple Bakery'],
    ['(上海)', '百味（上海）'],
  ])('matches the search %s literally', async (search, name) => {
    await createClient({ name });
    await createClient({ name: 'Other' });

    const response = await requestAs(await createUser('finance'))
      .get('/clients')
      .query({ search });

    expect(response.body.items.map((client) => client.name)).toEqual([name]);
  });

  it('continues after nextCursor', async () => {
    const user = await createUser('finance');
    for (const name of ['A', 'B', 'C']) await createClient({ name });
    const firstPage = await requestAs(user).get('/clients').query({ limit: 2 });

    const secondPage = await requestAs(user)
      .get('/clients')
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ name: 'A' }], nextCursor: null });
  });

  it('gives a partner only the name and status of its linked clients', async () => {
    const user = await createUser('partner');
    const { id, name } = await createClient();
    await createStore({ clientId: id, partnerId: user.partnerId });
    await createStore();

    const response = await requestAs(user).get('/clients');

    expect(response.body.items).toEqual([{ id, name, status: 'prospect' }]);
  });
});
