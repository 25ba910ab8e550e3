import { describe, expect, it } from 'vitest';
import { exportBills, generateBills, getBill, listBills, voidPayment } from '../support/billing.ts';
import {
  createBill,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** Generates March for a contract of the returned user's partner and one of another partner. */
async function createPartnerUserWithBills() {
  const user = await createUser('partner');
  await createContract({ number: 'OWN', partnerId: user.partnerId });
  await createContract({ number: 'OTHER', partnerId: (await createPartner()).id });
  await generateBills(await createUser('finance'), '2026-03');
  return user;
}

it('forbids a business user to list bills without a contractId', async () => {
  expect((await requestAs(await createUser('business')).get('/bills')).status).toBe(403);
});

it("lets a business user list one contract's bills", async () => {
  const { id, contractId } = await createBill();

  expect((await listBills(await createUser('business'), { contractId })).items).toMatchObject([
    { id },
  ]);
});

describe('receivableStatus', () => {
  it.each([
    ['finance', 'partial'],
    ['business', undefined],
    ['partner', undefined],
  ])('of a share bill is, for a %s user, %s', async (role, expectedStatus) => {
    const user = await createUser(role);
    const partnerId = user.partnerId ?? (await createPartner()).id;
    const share = await createBill({ kind: 'partner_share', partnerId });
    await createBill({ contractId: share.contractId, paidCents: 1 });

    expect((await getBill(user, share)).receivableStatus).toBe(expectedStatus);
  });

  it('ignores voided receivables and those of other periods', async () => {
    const share = await createBill({
      kind: 'partner_share',
      partnerId: (await createPartner()).id,
    });
    await createBill({ contractId: share.contractId, voided: true });
    await createBill({ contractId: share.contractId, periodMonth: '2026-02' });

    expect((await getBill(await createUser('finance'), share)).receivableStatus).toBeNull();
  });
});

describe('a partner', () => {
  it('lists and totals only its own share bills', async () => {
    expect(await listBills(await createPartnerUserWithBills())).toMatchObject({
      items: [{ contractNumber: 'OWN', kind: 'partner_share' }],
      totals: { amountCents: 100_000 },
    });
  });

  it('exports only its own share bills', async () => {
    expect(await exportBills(await createPartnerUserWithBills())).toMatchObject([
      { 'Contract number': 'OWN', Kind: 'Partner share' },
    ]);
  });

  it("gets none of the company's income through paidMonth", async () => {
    const user = await createUser('partner');
    const { id } = await createContract({ partnerId: user.partnerId });
    await createBill({ contractId: id, paidCents: 500 });

    expect((await listBills(user, { paidMonth: '2026-03' })).paidMonthFigures.incomeCents).toBe(0);
  });

  it.each(['', '/history'])("gets 404 for another partner's /bills/:id%s", async (suffix) => {
    const bill = await createBill({ kind: 'partner_share', partnerId: (await createPartner()).id });

    const response = await requestAs(await createUser('partner')).get(`/bills/${bill.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('cannot search by the name of a store that another partner now has', async () => {
    const user = await createUser('partner');
    const store = await createStore({ name: 'Harbor', partnerId: (await createPartner()).id });
    const { id } = await createContract({
      clientId: store.clientId,
      storeId: store.id,
      partnerId: user.partnerId,
    });
    await createBill({ contractId: id, kind: 'partner_share' });

    expect((await listBills(user, { search: 'Harbor' })).items).toEqual([]);
  });

  it("sees the generation event without the company's bill count", async () => {
    const user = await createPartnerUserWithBills();
    const [bill] = (await listBills(user)).items;

    const { body } = await requestAs(user).get(`/bills/${bill.id}/history`);

    expect(body.items).toEqual([expect.objectContaining({ action: 'generated', newValues: {} })]);
  });

  it.each(['', '/history'])('gets no void reason from /bills/:id%s', async (suffix) => {
    const user = await createUser('partner');
    const bill = await createBill({
      kind: 'partner_share',
      partnerId: user.partnerId,
      paidCents: 1,
    });
    const [payment] = (await getBill(user, bill)).payments;
    await voidPayment(await createUser('admin'), payment, 'Belongs to Westgate').expect(200);

    const { text } = await requestAs(user).get(`/bills/${bill.id}${suffix}`).expect(200);

    expect(text).not.toContain('Westgate');
  });
});
