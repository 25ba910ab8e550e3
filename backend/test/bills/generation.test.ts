import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDaysToDate, getMonthOfDate, listMonths } from '../../src/domain/calendar.ts';
import { generateBills, insertClosedPeriod, listBills } from '../support/billing.ts';
import { createBill, createContract, createPartner, createUser } from '../support/factories.ts';
import { clock, requestAs, resetTestState, setUpTestServer } from '../support/server.ts';

setUpTestServer();

it('creates a receivable, a payable and a share bill for a contract with a partner', async () => {
  const user = await createUser('finance');
  await createContract({ partnerId: (await createPartner()).id });

  await generateBills(user, '2026-03');

  expect((await requestAs(user).get('/bills')).body.items).toMatchObject([
    { kind: 'partner_share', amountCents: 100_000, dueDate: '2026-03-31' },
    { kind: 'payable', amountCents: 600_000, dueDate: '2026-03-31' },
    { kind: 'receivable', amountCents: 1_000_000, dueDate: '2026-03-31' },
  ]);
});

it.each([
  ['draft', 0],
  ['active', 2],
  ['ended', 2],
  ['voided', 0],
])('creates, for a %s contract without a partner, %i bills', async (status, createdCount) => {
  await createContract({ status });

  expect((await generateBills(await createUser('finance'), '2026-03')).body).toEqual({
    createdCount,
  });
});

it('creates each bill once in 10 simultaneous generations', async () => {
  const user = await createUser('finance');
  await createContract();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => generateBills(user, '2026-03')),
  );

  expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([...Array(9).fill(0), 2]);
});

it("creates August's bills once when August is generated in September", async () => {
  clock.setNow('2026-09-10T02:00:00Z');
  const user = await createUser('finance');
  await createContract();

  await generateBills(user, '2026-08');
  await generateBills(user, '2026-08');

  expect((await listBills(user)).items).toMatchObject([
    { kind: 'payable', periodMonth: '2026-08', dueDate: '2026-08-31' },
    { kind: 'receivable', periodMonth: '2026-08', dueDate: '2026-08-31' },
  ]);
});

it('refuses a closed month', async () => {
  await insertClosedPeriod('2026-02');

  const response = await generateBills(await createUser('finance'), '2026-02');

  expect(response.body.code).toBe('month_closed');
});

it('does not recreate a voided bill', async () => {
  const user = await createUser('finance');
  await createBill({ voided: true });

  await generateBills(user, '2026-03');

  expect((await requestAs(user).get('/bills?kind=receivable')).body.items).toMatchObject([
    { status: 'voided' },
  ]);
});

it.each([
  ['2027-03', 200],
  ['2027-04', 422],
])('answers a generation of %s in March 2026 with %i', async (month, status) => {
  expect((await generateBills(await createUser('finance'), month)).status).toBe(status);
});

it('generates bills over a whole term that add up to the profit preview', async () => {
  const cents = fc.integer({ min: 0, max: 10_000_000_000 });
  const contracts = fc.record({
    startDate: fc.nat(365).map((dayCount) => addDaysToDate('2024-01-01', dayCount)),
    termDays: fc.integer({ min: 1, max: 500 }),
    cycle: fc.constantFrom('monthly', 'quarterly'),
    clientFeeCents: cents,
    payableCents: cents,
    partnerSharePct: fc.nat(10_000).map((basisPoints) => basisPoints / 100),
  });

  const property = fc.asyncProperty(contracts, async ({ termDays, ...terms }) => {
    const user = await createUser('finance');
    const endDate = addDaysToDate(terms.startDate, termDays);
    const { id } = await createContract({
      ...terms,
      endDate,
      partnerId: (await createPartner()).id,
    });
    const sumBills = async (kind) =>
      (await requestAs(user).get('/bills').query({ kind })).body.totals.amountCents;

    for (const month of listMonths(getMonthOfDate(terms.startDate), getMonthOfDate(endDate))) {
      await generateBills(user, month).expect(200);
    }

    const billedProfitCents =
      (await sumBills('receivable')) -
      (await sumBills('payable')) -
      (await sumBills('partner_share'));
    expect(billedProfitCents).toBe(
      (await requestAs(user).get(`/contracts/${id}`)).body.profit.termProfitCents,
    );
  });
  await fc.assert(property.beforeEach(resetTestState), { seed: 20260315, numRuns: 30 });
});
