import { describe, expect, it } from 'vitest';
import { getBill, getReport, listBills, postPayment, voidPayment } from '../support/billing.ts';
import {
  createBill,
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { clock, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function listBillIds(query) {
  return (await listBills(await createUser('finance'), query)).items.map(({ id }) => id);
}

describe('status', () => {
  it.each([
    ['2026-03-31T15:59:00Z', 'open'],
    ['2026-03-31T16:00:00Z', 'overdue'],
  ])('of a bill due on 2026-03-31 at %s is %s', async (now, status) => {
    const bill = await createBill({ dueDate: '2026-03-31' });
    clock.setNow(now);

    expect(await getBill(await createUser('finance'), bill)).toMatchObject({ status });
  });

  it.each([
    ['voided', { voided: true, amountCents: 0 }],
    ['settled', { amountCents: 0 }],
    ['settled', { paidCents: 1_000_000, dueDate: '2026-03-01' }],
    ['overdue', { paidCents: 1, dueDate: '2026-03-14' }],
    ['partial', { paidCents: 1, dueDate: '2026-03-15' }],
  ])('filter %s matches a bill with %j', async (status, values) => {
    await createBill();
    const bill = await createBill(values);

    expect(await listBillIds({ status })).toEqual([bill.id]);
  });
});

describe('filters', () => {
  it('includes both ends of a due date range', async () => {
    await createBill({ dueDate: '2026-03-30' });
    await createBill({ dueDate: '2026-04-01' });
    const bill = await createBill({ dueDate: '2026-03-31' });

    expect(await listBillIds({ dueDateFrom: '2026-03-31', dueDateTo: '2026-03-31' })).toEqual([
      bill.id,
    ]);
  });

  it('lists payables and partner shares as expense', async () => {
    await createBill({ kind: 'receivable' });
    const payable = await createBill({ kind: 'payable' });
    const share = await createBill({
      kind: 'partner_share',
      partnerId: (await createPartner()).id,
    });

    expect(await listBillIds({ cashFlow: 'expense' })).toEqual([share.id, payable.id]);
  });

  it.each(['ht_9', '百味', '100%', '$east'])('finds a bill by the search %s', async (search) => {
    await createBill();
    const clientId = (await createClient({ name: '百味茶饮' })).id;
    const contract = await createContract({
      number: 'HT_9',
      clientId,
      storeId: (await createStore({ clientId, name: '100% Juice' })).id,
      partnerId: (await createPartner({ name: 'The $East Fund' })).id,
    });
    const bill = await createBill({ contractId: contract.id, kind: 'partner_share' });

    expect(await listBillIds({ search })).toEqual([bill.id]);
  });
});

describe('paging', () => {
  it('continues with the earlier period after the cursor', async () => {
    await createBill({ periodMonth: '2026-03' });
    const earlierBill = await createBill({ periodMonth: '2026-02' });
    const { nextCursor } = await listBills(await createUser('finance'), { limit: 1 });

    expect(await listBillIds({ cursor: nextCursor })).toEqual([earlierBill.id]);
  });

  it('totals the whole filter without its voided bills', async () => {
    await createBill({ amountCents: 700, paidCents: 200 });
    await createBill({ amountCents: 300 });
    await createBill({ amountCents: 900, voided: true });

    expect(await listBills(await createUser('finance'), { limit: 1 })).toMatchObject({
      totals: { amountCents: 1_000, paidCents: 200 },
      outstandingCents: 800,
    });
  });
});

describe('paidMonth', () => {
  it("gives each bill only that month's payments", async () => {
    const user = await createUser('finance');
    const bill = await createBill({ paidCents: 100, paidOn: '2026-02-28' });
    await postPayment(user, bill, { amountCents: 200, paidOn: '2026-03-01' });
    await postPayment(user, await getBill(user, bill), { amountCents: 400 });

    expect((await listBills(user, { paidMonth: '2026-03' })).items).toMatchObject([
      { monthPaidCents: 600, monthPayments: [{ amountCents: 200 }, { amountCents: 400 }] },
    ]);
  });

  it('leaves out a bill whose payment was voided', async () => {
    const user = await createUser('admin');
    const { payments } = await getBill(user, await createBill({ paidCents: 100 }));
    await voidPayment(user, payments[0]);

    expect(await listBillIds({ paidMonth: '2026-03' })).toEqual([]);
  });

  it("adds up to the report's figures on every page", async () => {
    const user = await createUser('finance');
    await createBill({ periodMonth: '2026-01', paidCents: 500 });
    await createBill({ kind: 'payable', paidCents: 800 });
    await createBill({ paidCents: 7, paidOn: '2026-02-28' });

    const { paidMonthFigures } = await listBills(user, { paidMonth: '2026-03', limit: 1 });

    expect(paidMonthFigures).toEqual({ incomeCents: 500, expenseCents: 800, profitCents: -300 });
    expect(await getReport(user, '2026-03')).toMatchObject(paidMonthFigures);
  });
});
