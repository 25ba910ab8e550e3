import { describe, expect, it } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { createClient, createContract, createPartner, createStore } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { createChild, patchContract } from './support.ts';

setUpTestServer();

describe('PATCH /contracts/:id', () => {
  it('changes only the given terms of a draft', async () => {
    const draft = await createContract({ status: 'draft', paymentTermDays: 30 });

    const response = await patchContract(draft, { clientFeeCents: 1_200_000 }, 'business');

    expect(response.body).toMatchObject({
      status: 'draft',
      clientFeeCents: 1_200_000,
      paymentTermDays: 30,
    });
  });

  it('rejects a stale updatedAt', async () => {
    const contract = await createContract();
    await patchContract(contract, { number: 'HT-1' });

    expect((await patchContract(contract, { number: 'HT-2' })).status).toBe(409);
  });

  it.each(['business', 'finance'])('forbids %s to edit an active contract', async (role) => {
    expect((await patchContract(await createContract(), { number: 'HT-1' }, role)).status).toBe(
      403,
    );
  });

  it('rejects a voided contract', async () => {
    const contract = await createContract({ status: 'voided' });

    expect((await patchContract(contract, { number: 'HT-1' })).body.code).toBe('contract_voided');
  });

  it('lets an administrator change every term of an active contract without bills', async () => {
    const store = await createStore();
    const changes = {
      clientId: store.clientId,
      storeId: store.id,
      partnerId: (await createPartner()).id,
      startDate: '2026-02-01',
      endDate: '2026-07-31',
      cycle: 'quarterly',
      clientFeeCents: 3_000_000,
    };

    expect((await patchContract(await createContract(), changes)).body).toMatchObject(changes);
  });

  it.each([
    ['active', 'signed'],
    ['draft', 'prospect'],
  ])(
    'moving a contract that is %s to a prospect leaves the client %s',
    async (status, expectedStatus) => {
      const { id } = await createClient();

      await patchContract(await createContract({ status }), { clientId: id });

      expect(await Client.findByPk(id)).toMatchObject({ status: expectedStatus });
    },
  );

  it('rejects a terminated client', async () => {
    const { id } = await createClient({ status: 'terminated' });
    const draft = await createContract({ status: 'draft' });

    expect((await patchContract(draft, { clientId: id })).body.code).toBe('client_terminated');
  });

  it("rejects a new client while the old client's store stays", async () => {
    const { id, clientId } = await createStore();
    const contract = await createContract({ clientId, storeId: id });

    const response = await patchContract(contract, { clientId: (await createClient()).id });

    expect(response.body.code).toBe('store_of_other_client');
  });

  it("rejects another contract's number", async () => {
    const { number } = await createContract();

    expect((await patchContract(await createContract(), { number })).body.code).toBe(
      'duplicate_contract_number',
    );
  });

  it('accepts its own number in another case', async () => {
    const contract = await createContract({ number: 'ht-1' });

    expect((await patchContract(contract, { number: 'HT-1' })).body.number).toBe('HT-1');
  });

  it('rejects a start date on the stored end date', async () => {
    const response = await patchContract(await createContract(), { startDate: '2026-12-31' });

    expect(response.body.code).toBe('end_not_after_start');
  });
});

describe('editing a parent or a child', () => {
  it.each(['startDate', 'endDate'])(
    'rejects a parent %s that leaves a child outside',
    async (field) => {
      const parent = await createContract();
      await createChild(parent);

      const response = await patchContract(parent, { [field]: '2026-06-01' });

      expect(response.body.errors).toMatchObject([{ field, code: 'child_outside_term' }]);
    },
  );

  it("ignores a voided child's dates", async () => {
    const parent = await createContract();
    await createChild(parent, { status: 'voided' });

    expect((await patchContract(parent, { endDate: '2026-06-01' })).status).toBe(200);
  });

  it("rejects a child's end date after its parent's", async () => {
    const child = await createChild(await createContract());

    expect((await patchContract(child, { endDate: '2027-01-01' })).body.code).toBe(
      'outside_parent_term',
    );
  });

  it('rejects another client for a parent', async () => {
    const parent = await createContract();
    await createChild(parent);

    const response = await patchContract(parent, { clientId: (await createClient()).id });

    expect(response.body.errors).toMatchObject([
      { field: 'clientId', code: 'contract_has_children' },
    ]);
  });

  it('rejects a parent for a parent', async () => {
    const parent = await createContract();
    await createChild(parent);
    const { id } = await createContract({ clientId: parent.clientId });

    const response = await patchContract(parent, { parentId: id });

    expect(response.body.errors).toMatchObject([
      { field: 'parentId', code: 'contract_has_children' },
    ]);
  });

  it('rejects the contract as its own parent', async () => {
    const contract = await createContract();

    expect((await patchContract(contract, { parentId: contract.id })).body.code).toBe(
      'parent_is_self',
    );
  });

  it('unlinks a child', async () => {
    const child = await createChild(await createContract());

    expect((await patchContract(child, { parentId: null })).body.parentId).toBeNull();
  });
});

describe('editing the end date on 2026-03-15', () => {
  const ENDED_VALUES = { status: 'ended', endDate: '2026-02-28' };

  it.each([
    ['2026-03-14', 'ended'],
    ['2026-03-15', 'active'],
  ])('extending an ended contract to %s leaves it %s', async (endDate, expectedStatus) => {
    const contract = await createContract(ENDED_VALUES);

    expect((await patchContract(contract, { endDate })).body.status).toBe(expectedStatus);
  });

  it('ends an active contract whose new end date has passed', async () => {
    expect(
      (await patchContract(await createContract(), { endDate: '2026-03-14' })).body.status,
    ).toBe('ended');
  });

  it('does not reactivate a contract that was ended today if its end date stays', async () => {
    const contract = await createContract({ status: 'ended', endDate: '2026-03-15' });

    const response = await patchContract(contract, { number: 'HT-1', endDate: '2026-03-15' });

    expect(response.body.status).toBe('ended');
  });

  it('rejects reactivation for a terminated client', async () => {
    const { id } = await createClient({ status: 'terminated' });
    const contract = await createContract({ ...ENDED_VALUES, clientId: id });

    expect((await patchContract(contract, { endDate: '2026-12-31' })).body.code).toBe(
      'client_terminated',
    );
  });

  it('rejects reactivation on an archived store', async () => {
    const { id, clientId } = await createStore({ archived: true });
    const contract = await createContract({ ...ENDED_VALUES, clientId, storeId: id });

    expect((await patchContract(contract, { endDate: '2026-12-31' })).body.code).toBe(
      'store_archived',
    );
  });
});
