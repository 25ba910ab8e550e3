import { describe, expect, it } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import {
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import {
  createBilledContract,
  createChild,
  getContract,
  patchContract,
  postActivate,
  postEnd,
  postRenew,
} from './support.ts';

setUpTestServer();

async function getPage(path, query = {}, user?) {
  return (
    await requestAs(user ?? (await createUser('finance')))
      .get(path)
      .query(query)
  ).body;
}

async function listNumbers(query, user?) {
  return (await getPage('/contracts', query, user)).items.map(({ number }) => number);
}

describe('GET /contracts', () => {
  it('filters by status', async () => {
    await createContract();
    const { number } = await createContract({ status: 'draft' });

    expect(await listNumbers({ status: 'draft' })).toEqual([number]);
  });

  it.each(['ht-9', '百味', 'harbor'])('finds %s in the number, client or store', async (search) => {
    const client = await createClient({ name: '百味茶饮' });
    const store = await createStore({ clientId: client.id, name: 'Harbor Road' });
    await createContract({ number: 'HT-9', clientId: client.id, storeId: store.id });
    await createContract();

    expect(await listNumbers({ search })).toEqual(['HT-9']);
  });
});

describe('GET /contracts?expiring=true on 2026-03-15', () => {
  it('lists the active contracts that end within 30 days, earliest first', async () => {
    await createContract({ number: 'TODAY', endDate: '2026-03-15' });
    await createContract({ number: 'DAY-30', endDate: '2026-04-14' });
    await createContract({ number: 'DAY-31', endDate: '2026-04-15' });
    await createContract({ number: 'DRAFT', endDate: '2026-03-31', status: 'draft' });

    expect(await listNumbers({ expiring: true })).toEqual(['TODAY', 'DAY-30']);
  });

  it('leaves out a renewed contract', async () => {
    await postRenew(await createContract({ endDate: '2026-03-31' }));

    expect(await listNumbers({ expiring: true })).toEqual([]);
  });

  it('continues from a cursor', async () => {
    const { number } = await createContract({ endDate: '2026-03-31' });
    await createContract({ endDate: '2026-03-20' });
    const { nextCursor } = await getPage('/contracts', { expiring: true, limit: 1 });

    expect(await listNumbers({ expiring: true, cursor: nextCursor })).toEqual([number]);
  });
});

describe('GET /contracts/:id', () => {
  it('adds the whole-term amounts of the non-voided children to the totals', async () => {
    const parent = await createContract();
    await createChild(parent, {
      cycle: 'quarterly',
      clientFeeCents: 645,
      payableCents: 0,
      partnerSharePct: 30,
    });
    await createChild(parent, { status: 'voided' });

    expect((await getContract(parent)).totals).toEqual({
      clientFeeCents: 12 * 1_000_000 + 4 * 645,
      payableCents: 12 * 600_000,
      partnerShareCents: 12 * 100_000 + 4 * 194,
      profitCents: 12 * 300_000 + 4 * 451,
    });
  });

  it('gives each cycle of the schedule its billing status', async () => {
    const contract = await createBilledContract('2026-02', { endDate: '2026-04-30' });
    await Bill.update({ voided: true }, { where: { periodMonth: '2026-02' } });

    expect((await getContract(contract)).schedule).toMatchObject([
      { periodMonth: '2026-01', status: 'billed' },
      { periodMonth: '2026-02', status: 'voided' },
      { periodMonth: '2026-03', status: 'unbilled' },
      { periodMonth: '2026-04', status: 'planned' },
    ]);
  });

  it("keeps a billed cycle's due date after the payment term changes", async () => {
    const contract = await createBilledContract('2026-03', {
      startDate: '2026-03-01',
      endDate: '2026-04-30',
    });

    const response = await patchContract(contract, { paymentTermDays: 10 });

    expect(response.body.schedule).toMatchObject([
      { dueDate: '2026-03-31' },
      { dueDate: '2026-05-10' },
    ]);
  });

  it('names the fields that bills lock', async () => {
    const contract = await createBilledContract('2026-01', { partnerId: null });

    expect((await getContract(contract)).lockedFields).toEqual([
      'clientId',
      'storeId',
      'startDate',
      'cycle',
    ]);
  });
});

describe('GET /contracts/:id/history', () => {
  it('lists changes with their values and reasons, newest first', async () => {
    const contract = (await patchContract(await createContract(), { partnerSharePct: 30 })).body;
    await postEnd(contract);

    expect((await getPage(`/contracts/${contract.id}/history`)).items).toMatchObject([
      { newValues: { status: 'ended', endDate: '2026-03-15' }, reason: 'Store closed' },
      { oldValues: { partnerSharePct: 25 }, newValues: { partnerSharePct: 30 } },
    ]);
  });
});

describe('a partner', () => {
  async function createPartnerContract(values = {}) {
    const user = await createUser('partner');
    return { user, contract: await createContract({ partnerId: user.partnerId, ...values }) };
  }

  it('gets no company profit', async () => {
    const { user, contract } = await createPartnerContract();

    const { profit, totals } = await getContract(contract, user);

    expect(profit).toEqual({ cycleCount: 12, partnerShareCents: 100_000 });
    expect(totals).not.toHaveProperty('profitCents');
  });

  it.each(['', '/history'])("gets 404 for another partner's /contracts/:id%s", async (suffix) => {
    const { contract } = await createPartnerContract();

    const response = await requestAs(await createUser('partner')).get(
      `/contracts/${contract.id}${suffix}`,
    );

    expect(response.status).toBe(404);
  });

  it("gets neither another partner's child nor its amounts", async () => {
    const { user, contract } = await createPartnerContract();
    await createChild(contract, { partnerId: (await createPartner()).id });

    expect(await getContract(contract, user)).toMatchObject({
      children: [],
      totals: { clientFeeCents: 12_000_000 },
    });
  });

  it("gets no link to another partner's parent", async () => {
    const { id, clientId } = await createContract({
      partnerId: (await createPartner()).id,
      endDate: '2027-12-31',
    });
    const { user, contract } = await createPartnerContract({ clientId, parentId: id });

    expect(await getContract(contract, user)).toMatchObject({
      parentId: null,
      renewalDefaults: { parentId: null },
    });
  });

  it("gets no link to another partner's renewal", async () => {
    const { user, contract } = await createPartnerContract();
    await postRenew(contract, { partnerId: (await createPartner()).id });

    expect(await getContract(contract, user)).toMatchObject({
      renewalId: null,
      renewalNumber: null,
    });
  });

  it("gets no link to another partner's original", async () => {
    const { id } = await createContract({ partnerId: (await createPartner()).id });
    const { user, contract } = await createPartnerContract({ renewedFromId: id });

    expect(await getContract(contract, user)).toMatchObject({
      renewedFromId: null,
      renewedFromNumber: null,
    });
  });

  it('gets only the statuses in the history', async () => {
    const { user, contract } = await createPartnerContract({
      status: 'draft',
      partnerId: (await createPartner()).id,
    });
    const draft = (await patchContract(contract, { partnerId: user.partnerId })).body;
    await postEnd((await postActivate(draft)).body, { reason: 'Moved to Westgate' });

    const { items } = await getPage(`/contracts/${contract.id}/history`, {}, user);

    expect(items.map(({ oldValues, newValues, reason }) => [oldValues, newValues, reason])).toEqual(
      [
        [{ status: 'active' }, { status: 'ended' }, null],
        [{ status: 'draft' }, { status: 'active' }, null],
      ],
    );
  });
});
