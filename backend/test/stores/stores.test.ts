import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import {
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, patchStore } from './support.ts';

setUpTestServer();

async function listStoreNames(user, query = {}) {
  const response = await requestAs(user).get('/stores').query(query);
  return response.body.items.map(({ name }) => name);
}

describe('GET /stores', () => {
  it.each([
    [{}, ['East Station', 'West Lake']],
    [{ stage: 3 }, ['West Lake']],
    [{ search: 'east' }, ['East Station']],
    [{ archived: true }, ['Old Town']],
  ])('filters by %j', async (query, expectedNames) => {
    await createStore({ name: 'West Lake', stage: 3 });
    await createStore({ name: 'East Station' });
    await createStore({ name: 'Old Town', archived: true });

    expect(await listStoreNames(await createUser('business'), query)).toEqual(expectedNames);
  });

  it("lists only an engineer's own stores", async () => {
    const { engineer, store } = await createAssignedStore();
    await createAssignedStore({ clientId: store.clientId });

    expect(await listStoreNames(engineer)).toEqual([store.name]);
  });
});

describe('PATCH /stores/:id', () => {
  it('writes the old and new values to the audit history', async () => {
    const store = await createStore({ name: 'Old' });

    await patchStore(store, { name: 'New' });

    expect(await AuditEvent.findAll({ where: { recordId: store.id } })).toMatchObject([
      { action: 'updated', oldValues: { name: 'Old' }, newValues: { name: 'New' } },
    ]);
  });

  it('rejects a stale updatedAt', async () => {
    const store = await createStore();
    await patchStore(store, { name: 'First' });

    const response = await patchStore(store, { name: 'Second' });

    expect(response.status).toBe(409);
  });

  it('rejects another client', async () => {
    const response = await patchStore(await createStore(), { clientId: (await createClient()).id });

    expect(response.body).toMatchObject({ status: 422, code: 'store_client_fixed' });
  });

  it('lets an empty address stay empty', async () => {
    const response = await patchStore(await createStore({ address: '' }), {
      name: 'New',
      address: '',
    });

    expect(response.body).toMatchObject({ name: 'New', address: '' });
  });

  it('rejects clearing an address', async () => {
    const response = await patchStore(await createStore(), { address: ' ' });

    expect(response.body.errors).toMatchObject([{ field: 'address', code: 'required' }]);
  });
});

describe('reassignment', () => {
  it.each([
    ['finance', true],
    ['engineer', false],
  ])('rejects a user with role %s and active %s as the engineer', async (role, active) => {
    const user = await createUser(role, { active });

    const response = await patchStore(await createStore(), { engineerId: user.id });

    expect(response.body.code).toBe('invalid_engineer');
  });

  it('accepts a disabled engineer who is already assigned', async () => {
    const engineerId = (await createUser('engineer', { active: false })).id;

    const response = await patchStore(await createStore({ engineerId }), {
      name: 'New',
      engineerId,
    });

    expect(response.status).toBe(200);
  });

  it.each(['', '/stages', '/comments', '/timeline'])(
    'hides /stores/:id%s from the former engineer',
    async (suffix) => {
      const { engineer, store } = await createAssignedStore();

      await patchStore(store, { engineerId: null });

      expect((await requestAs(engineer).get(`/stores/${store.id}${suffix}`)).status).toBe(404);
    },
  );

  it("leaves the store's contracts with their partner", async () => {
    const partnerId = (await createPartner()).id;
    const store = await createStore({ partnerId });
    const contract = await createContract({
      clientId: store.clientId,
      storeId: store.id,
      partnerId,
    });

    await patchStore(store, { partnerId: (await createPartner()).id });

    expect(await Contract.findByPk(contract.id)).toMatchObject({ partnerId });
  });
});

describe('archiving', () => {
  it.each(['draft', 'ended', 'voided'])('archives a store whose contract is %s', async (status) => {
    const store = await createStore();
    await createContract({ clientId: store.clientId, storeId: store.id, status });

    expect((await patchStore(store, { archived: true })).body.archived).toBe(true);
  });

  it('rejects a store with an active contract', async () => {
    const store = await createStore();
    await createContract({ clientId: store.clientId, storeId: store.id });

    const response = await patchStore(store, { archived: true });

    expect(response.body).toMatchObject({ status: 422, code: 'store_has_active_contracts' });
  });

  it('rejects an edit of an archived store', async () => {
    const response = await patchStore(await createStore({ archived: true }), { name: 'New' });

    expect(response.body.code).toBe('store_archived');
  });

  it('restores an archived store', async () => {
    const response = await patchStore(await createStore({ archived: true }), { archived: false });

    expect(response.body.archived).toBe(false);
  });
});
