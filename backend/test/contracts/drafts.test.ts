import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Notification } from '../../src/db/models/Notification.ts';
import {
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { createChild, getContract, postActivate } from './support.ts';

setUpTestServer();

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';
const TERMS = {
  number: 'HT-001',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  cycle: 'monthly',
  clientFeeCents: 1_000_000,
  payableCents: 600_000,
  partnerSharePct: 25,
};

async function postContract(body = {}) {
  const clientId = body.clientId ?? (await createClient()).id;
  return requestAs(await createUser('business'))
    .post('/contracts')
    .send({ ...TERMS, clientId, ...body });
}

describe('POST /contracts', () => {
  it('creates a draft with its profit', async () => {
    expect((await postContract()).body).toMatchObject({
      status: 'draft',
      profit: {
        cycleCount: 12,
        partnerShareCents: 100_000,
        profitPerCycleCents: 300_000,
        termProfitCents: 3_600_000,
      },
    });
  });

  it('rejects a number that differs from an existing one only in case and spaces', async () => {
    await createContract({ number: 'HT-001' });

    expect((await postContract({ number: 'ht-001 ' })).body.errors).toEqual([
      { field: 'number', code: 'duplicate_contract_number' },
    ]);
  });

  it("links the store's partner by default", async () => {
    const store = await createStore({ partnerId: (await createPartner()).id });

    expect(
      (await postContract({ clientId: store.clientId, storeId: store.id })).body.partnerId,
    ).toBe(store.partnerId);
  });

  it("links no partner if partnerId is null, despite the store's partner", async () => {
    const { id, clientId } = await createStore({ partnerId: (await createPartner()).id });

    const response = await postContract({ clientId, storeId: id, partnerId: null });

    expect(response.body.partnerId).toBeNull();
  });

  it('accepts only one of two concurrent drafts with the same number', async () => {
    const responses = await Promise.all([postContract(), postContract()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('accepts a negative profit', async () => {
    const response = await postContract({ clientFeeCents: 50_000, payableCents: 80_000 });

    expect(response.body.profit).toMatchObject({
      partnerShareCents: 0,
      profitPerCycleCents: -30_000,
    });
  });

  it('notifies finance', async () => {
    const user = await createUser('finance');

    const { id } = (await postContract()).body;

    expect(await Notification.findAll({ raw: true })).toMatchObject([
      { userId: user.id, targetId: id },
    ]);
  });

  it.each([
    ['endDate', '2026-01-01', 'end_not_after_start'],
    ['clientFeeCents', -1, 'too_small'],
    ['payableCents', 10_000_000_001, 'too_large'],
    ['partnerSharePct', 100.01, 'too_large'],
    ['partnerSharePct', 33.333, 'too_many_decimals'],
    ['paymentTermDays', 181, 'too_large'],
    ['clientId', UNKNOWN_ID, 'unknown_reference'],
    ['storeId', UNKNOWN_ID, 'unknown_reference'],
    ['parentId', UNKNOWN_ID, 'unknown_reference'],
    ['partnerId', UNKNOWN_ID, 'unknown_reference'],
  ])('rejects %s %s as %s', async (field, value, code) => {
    expect((await postContract({ [field]: value })).body.errors).toMatchObject([{ field, code }]);
  });

  it('rejects a terminated client', async () => {
    const { id } = await createClient({ status: 'terminated' });

    expect((await postContract({ clientId: id })).body.code).toBe('client_terminated');
  });

  it("rejects another client's store", async () => {
    const { id } = await createStore();

    expect((await postContract({ storeId: id })).body.code).toBe('store_of_other_client');
  });

  it('rejects an archived store', async () => {
    const { id, clientId } = await createStore({ archived: true });

    expect((await postContract({ clientId, storeId: id })).body.code).toBe('store_archived');
  });
});

describe('POST /contracts with a parent', () => {
  function postChild(parent, body = {}) {
    return postContract({ clientId: parent.clientId, parentId: parent.id, ...body });
  }

  it("accepts a child with exactly its parent's dates", async () => {
    const parent = await createContract();

    expect((await postChild(parent)).body.parentNumber).toBe(parent.number);
  });

  it.each([
    ['startDate', '2025-12-31'],
    ['endDate', '2027-01-01'],
  ])("rejects the %s %s, outside the parent's term", async (field, date) => {
    const response = await postChild(await createContract(), { [field]: date });

    expect(response.body.errors).toMatchObject([{ field, code: 'outside_parent_term' }]);
  });

  it("rejects another client's contract as the parent", async () => {
    const { id } = await createContract();

    expect((await postContract({ parentId: id })).body.code).toBe('parent_of_other_client');
  });

  it('rejects a child as the parent', async () => {
    const child = await createChild(await createContract());

    expect((await postChild(child)).body.code).toBe('parent_is_child');
  });

  it('rejects a voided parent', async () => {
    const parent = await createContract({ status: 'voided' });

    expect((await postChild(parent)).body.code).toBe('parent_voided');
  });
});

describe('POST /contracts/:id/activate', () => {
  it('signs a prospect client', async () => {
    const user = await createUser('finance');
    const { id, clientId, updatedAt } = (await postContract()).body;

    await requestAs(user).post(`/contracts/${id}/activate`).send({ updatedAt }).expect(200);

    expect((await requestAs(user).get(`/clients/${clientId}`)).body.status).toBe('signed');
  });

  it('activates a draft whose dates have passed', async () => {
    const draft = await createContract({ status: 'draft', endDate: '2026-02-28' });

    expect((await postActivate(draft)).body.status).toBe('active');
  });

  it.each(['active', 'ended', 'voided'])('rejects a contract that is %s', async (status) => {
    expect((await postActivate(await createContract({ status }))).body.code).toBe(
      'contract_not_draft',
    );
  });

  it('rejects a draft of a terminated client', async () => {
    const { id } = await createClient({ status: 'terminated' });
    const draft = await createContract({ status: 'draft', clientId: id });

    expect((await postActivate(draft)).body.code).toBe('client_terminated');
  });

  it('rejects a draft of an archived store', async () => {
    const { id, clientId } = await createStore({ archived: true });
    const draft = await createContract({ status: 'draft', clientId, storeId: id });

    expect((await postActivate(draft)).body.code).toBe('store_archived');
  });

  it('forbids business', async () => {
    const draft = await createContract({ status: 'draft' });

    expect((await postActivate(draft, 'business')).status).toBe(403);
  });
});

describe('DELETE /contracts/:id', () => {
  async function deleteContract({ id }, user?) {
    return requestAs(user ?? (await createUser('admin'))).delete(`/contracts/${id}`);
  }

  it('lets the creator delete a draft', async () => {
    const user = await createUser('business');
    const draft = await createContract({ status: 'draft', createdBy: user.id });

    expect((await deleteContract(draft, user)).status).toBe(204);
    expect((await getContract(draft)).code).toBe('not_found');
  });

  it('forbids another business user', async () => {
    const draft = await createContract({ status: 'draft' });

    expect((await deleteContract(draft, await createUser('business'))).status).toBe(403);
  });

  it("records the draft's terms in an audit event", async () => {
    const draft = await createContract({ status: 'draft', ...TERMS });

    await deleteContract(draft);

    expect(await AuditEvent.findAll({ raw: true })).toMatchObject([
      { recordId: draft.id, action: 'deleted', oldValues: TERMS },
    ]);
  });

  it('removes the notifications that open the draft', async () => {
    await createUser('finance');

    await deleteContract((await postContract()).body);

    expect(await Notification.count()).toBe(0);
  });

  it('rejects an active contract', async () => {
    expect((await deleteContract(await createContract())).body.code).toBe('contract_not_draft');
  });

  it('rejects a draft with a child', async () => {
    const draft = await createContract({ status: 'draft' });
    await createChild(draft, { status: 'draft' });

    expect((await deleteContract(draft)).body.code).toBe('contract_has_children');
  });
});
