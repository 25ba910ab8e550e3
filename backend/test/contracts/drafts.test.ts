import { describe, expect, it } from 'vitest';
import {
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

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
});

describe('POST /contracts/:id/activate', () => {
  it('signs a prospect client', async () => {
    const user = await createUser('finance');
    const { id, clientId, updatedAt } = (await postContract()).body;

    await requestAs(user).post(`/contracts/${id}/activate`).send({ updatedAt }).expect(200);

    expect((await requestAs(user).get(`/clients/${clientId}`)).body.status).toBe('signed');
  });
});
