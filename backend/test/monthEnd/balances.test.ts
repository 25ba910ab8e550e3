import { expect, it } from 'vitest';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { createBill, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function listBalances(query = {}) {
  return (
    await requestAs(await createUser('finance'))
      .get('/balances')
      .query({ kind: 'receivable', ...query })
      .expect(200)
  ).body;
}

it.each([
  [0, 'notDueCents'],
  [1, 'days1To30Cents'],
  [30, 'days1To30Cents'],
  [31, 'days31To60Cents'],
  [60, 'days31To60Cents'],
  [61, 'days61To90Cents'],
  [90, 'days61To90Cents'],
  [91, 'over90DaysCents'],
])('counts a balance that is %i days overdue in %s', async (dayCount, field) => {
  await createBill({ dueDate: addDaysToDate('2026-03-15', -dayCount), paidCents: 400_000 });

  expect((await listBalances()).items[0].aging[field]).toBe(600_000);
});

it('pages from the largest overdue amount to the smallest', async () => {
  const notDueBill = await createBill({ amountCents: 900 });
  const overdueBill = await createBill({ amountCents: 100, periodMonth: '2026-01' });

  const firstPage = await listBalances({ limit: 1 });
  const secondPage = await listBalances({ limit: 1, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { counterpartyId: overdueBill.clientId },
    { counterpartyId: notDueBill.clientId },
  ]);
});

it('groups the payables of all clients under the operating company', async () => {
  await createBill({ kind: 'payable' });
  await createBill({ kind: 'payable' });

  expect((await listBalances({ kind: 'payable' })).items).toMatchObject([
    { counterpartyId: null, name: 'Operating company', outstandingCents: 2_000_000 },
  ]);
});

it.each([
  { voided: true },
  { paidCents: 1_000_000 },
  { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-15' },
])('leaves out a bill with %o', async (values) => {
  await createBill(values);

  expect((await listBalances()).items).toEqual([]);
});
