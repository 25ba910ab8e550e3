import { expect, it } from 'vitest';
import { getReport, postPayment } from '../support/billing.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

function closeMonth(user, month) {
  return requestAs(user).post(`/periods/${month}/close`);
}

function reopenMonth(user, month) {
  return requestAs(user).post(`/periods/${month}/reopen`).send({ reason: 'A late bank entry' });
}

it('does not close the current month', async () => {
  expect((await closeMonth(await createUser('finance'), '2026-03')).body.code).toBe(
    'month_not_past',
  );
});

it.each([
  ['2026-01-31', 422],
  ['2026-02-28', 422],
  ['2026-03-01', 200],
])(
  "answers a payment of February's bill dated %s, after February is closed, with %i",
  async (paidOn, status) => {
    const user = await createUser('finance');
    const bill = await createBill({ periodMonth: '2026-02' });
    await closeMonth(user, '2026-02').expect(204);

    expect((await postPayment(user, bill, { amountCents: 1, paidOn })).status).toBe(status);
  },
);

it('does not reopen a month by closing an earlier one', async () => {
  const user = await createUser('finance');
  await closeMonth(user, '2026-02');

  expect((await closeMonth(user, '2026-01')).body.code).toBe('month_closed');
});

it('reopens a month together with the later ones', async () => {
  const user = await createUser('admin');
  await closeMonth(user, '2026-02');

  await reopenMonth(user, '2026-01').expect(204);

  expect((await requestAs(user).get('/periods')).body).toEqual({ closedThroughMonth: '2025-12' });
});

it('does not reopen an open month', async () => {
  expect((await reopenMonth(await createUser('admin'), '2026-01')).body.code).toBe(
    'month_not_closed',
  );
});

it('lists the unbilled cycles in the checklist', async () => {
  await createContract();

  const response = await requestAs(await createUser('finance')).get('/periods/2026-01/checklist');

  expect(response.body.unbilledMonths).toEqual([{ month: '2026-01', cycleCount: 1 }]);
});

it('commits no concurrent payment into the month after the close has answered', async () => {
  const user = await createUser('finance');
  const bills = await Promise.all(Array.from({ length: 40 }, () => createBill()));
  const payments = bills.map(async (bill) =>
    postPayment(user, bill, { amountCents: 1, paidOn: '2026-02-10' }),
  );

  await closeMonth(user, '2026-02').expect(204);
  const reportAtClose = await getReport(user, '2026-02');

  const acceptedPayments = (await Promise.all(payments)).filter(({ ok }) => ok);
  expect(reportAtClose.incomeCents).toBe(acceptedPayments.length);
});
