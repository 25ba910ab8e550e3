import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDaysToDate, listMonths } from '../../src/domain/calendar.ts';
import { generateBills, listBills } from '../support/billing.ts';
import { createContract, createPartner, createUser } from '../support/factories.ts';
import { requestAs, resetTestState, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function getForecastMonths() {
  return (await requestAs(await createUser('finance')).get('/reports/forecast')).body.months;
}

it('lists the 12 months from next month', async () => {
  expect((await getForecastMonths()).map(({ month }) => month)).toEqual(
    listMonths('2026-04', '2027-03'),
  );
});

it('counts a share as expense only where a partner is linked', async () => {
  await createContract({ partnerId: (await createPartner()).id });
  await createContract();

  expect((await getForecastMonths())[0]).toEqual({
    month: '2026-04',
    incomeCents: 2_000_000,
    expenseCents: 1_300_000,
    profitCents: 700_000,
  });
});

it('equals the bills that are later generated', async () => {
  const cents = fc.integer({ min: 0, max: 10_000_000_000 });
  const contractArbitrary = fc.record({
    startDate: fc.nat(500).map((dayCount) => addDaysToDate('2025-10-01', dayCount)),
    termDays: fc.integer({ min: 1, max: 700 }),
    cycle: fc.constantFrom('monthly', 'quarterly'),
    status: fc.constantFrom('active', 'active', 'draft', 'voided'),
    firstBillingMonth: fc.constantFrom(null, '2026-06'),
    hasPartner: fc.boolean(),
    clientFeeCents: cents,
    payableCents: cents,
    partnerSharePct: fc.nat(10_000).map((basisPoints) => basisPoints / 100),
  });

  const property = fc.asyncProperty(
    fc.array(contractArbitrary, { minLength: 4 }),
    async (contracts) => {
      const [user, partner] = [await createUser('finance'), await createPartner()];
      for (const { termDays, hasPartner, ...terms } of contracts) {
        const endDate = addDaysToDate(terms.startDate, termDays);
        await createContract({ ...terms, endDate, partnerId: hasPartner ? partner.id : null });
      }

      for (const { month, ...forecast } of await getForecastMonths()) {
        await generateBills(user, month).expect(200);
        const income = await listBills(user, { periodMonth: month, cashFlow: 'income' });
        const expense = await listBills(user, { periodMonth: month, cashFlow: 'expense' });
        expect(forecast).toEqual({
          incomeCents: income.totals.amountCents,
          expenseCents: expense.totals.amountCents,
          profitCents: income.totals.amountCents - expense.totals.amountCents,
        });
      }
    },
  );
  await fc.assert(property.beforeEach(resetTestState), { seed: 20260315, numRuns: 10 });
});
