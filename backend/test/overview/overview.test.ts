import { expect, it } from 'vitest';
import { createClient, createContract, createStore, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function getOverview(query = {}) {
  return (
    await requestAs(await createUser('admin'))
      .get('/overview')
      .query(query)
      .expect(200)
  ).body;
}

it('nests a contract under its store and the store under its client', async () => {
  const store = await createStore();
  const contract = await createContract({ clientId: store.clientId, storeId: store.id });

  expect((await getOverview()).items).toMatchObject([
    {
      id: store.clientId,
      contracts: [],
      stores: [{ id: store.id, contracts: [{ id: contract.id }] }],
    },
  ]);
});

it('lists a contract of an archived store directly under its client', async () => {
  const store = await createStore({ archived: true });
  const contract = await createContract({
    clientId: store.clientId,
    storeId: store.id,
    status: 'ended',
  });

  expect((await getOverview()).items).toMatchObject([
    { stores: [], contracts: [{ id: contract.id }] },
  ]);
});

it('keeps only the branch that leads to a matching contract number', async () => {
  const store = await createStore();
  await createStore({ clientId: store.clientId });
  await createContract({ clientId: store.clientId, storeId: store.id, number: 'HT-777' });
  await createContract({ clientId: store.clientId, storeId: store.id });
  await createClient();

  expect((await getOverview({ search: 'ht-777' })).items).toMatchObject([
    { matchesSearch: false, stores: [{ matchesSearch: false, contracts: [{ number: 'HT-777' }] }] },
  ]);
});

it('pages a long branch of stores', async () => {
  const client = await createClient();
  for (let index = 0; index < 12; index += 1) {
    await createStore({ clientId: client.id, name: `No. ${index}` });
  }
  const cursor = (await getOverview()).items[0].storesNextCursor;

  const response = await requestAs(await createUser('admin'))
    .get(`/overview/clients/${client.id}/stores`)
    .query({ cursor });

  expect(response.body).toMatchObject({
    items: [{ name: 'No. 1' }, { name: 'No. 0' }],
    nextCursor: null,
  });
});
