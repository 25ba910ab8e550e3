import { describe, expect, it } from 'vitest';
import { Notification } from '../../src/db/models/Notification.ts';
import { createClient, createStore, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, patchStore, postStageChange } from './support.ts';

setUpTestServer();

async function listRecipientIds(store) {
  const where = { type: 'system', targetType: 'store', targetId: store.id };
  return (await Notification.findAll({ where })).map(({ userId }) => userId);
}

describe('store assigned', () => {
  it("notifies a new store's engineer", async () => {
    const engineerId = (await createUser('engineer')).id;
    const body = {
      clientId: (await createClient()).id,
      name: 'West Lake',
      address: '18 Lake Road',
      engineerId,
    };

    const response = await requestAs(await createUser('business'))
      .post('/stores')
      .send(body);

    expect(await listRecipientIds(response.body)).toEqual([engineerId]);
  });

  it('notifies only the new engineer of a reassignment', async () => {
    const { store } = await createAssignedStore();
    const engineerId = (await createUser('engineer')).id;

    await patchStore(store, { engineerId });

    expect(await listRecipientIds(store)).toEqual([engineerId]);
  });

  it('notifies nobody of an edit that keeps the engineer', async () => {
    const { engineer, store } = await createAssignedStore();

    await patchStore(store, { name: 'New', engineerId: engineer.id });

    expect(await listRecipientIds(store)).toEqual([]);
  });
});

describe('stage reached', () => {
  it.each([
    [1, 'advance'],
    [5, 'return'],
  ])('notifies the engineer when business leaves stage %i by %s', async (stage, direction) => {
    const { engineer, store } = await createAssignedStore({ stage });

    await postStageChange(await createUser('business'), store, { direction });

    expect(await listRecipientIds(store)).toEqual([engineer.id]);
  });

  it("notifies the client's owner when business acts next", async () => {
    const client = await createClient();
    const { engineer, store } = await createAssignedStore({ stage: 4, clientId: client.id });

    await postStageChange(engineer, store);

    expect(await listRecipientIds(store)).toEqual([client.ownerId]);
  });

  it('notifies nobody when the actor also acts next', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 3 });

    await postStageChange(engineer, store).expect(200);

    expect(await listRecipientIds(store)).toEqual([]);
  });

  it('notifies nobody when the store has no engineer to act next', async () => {
    const store = await createStore();

    await postStageChange(await createUser('business'), store).expect(200);

    expect(await listRecipientIds(store)).toEqual([]);
  });
});
