import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { recordPayments } from '../../src/modules/payments/ledger.ts';
import { closeMonth } from '../../src/modules/periods/service.ts';
import { generateBills, getReport, postBillAction, postPayment } from '../support/billing.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { sendDuringWrite } from '../support/transactions.ts';

setUpTestServer();

function postClose(user, month) {
  return requestAs(user).post(`/periods/${month}/close`);
}

function postReopen(user, month) {
  return requestAs(user).post(`/periods/${month}/reopen`).send({ reason: 'A late bank entry' });
}

it('does not close the current month', async () => {
  expect((await postClose(await createUser('finance'), '2026-03')).body.code).toBe(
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
    await postClose(user, '2026-02').expect(204);

    expect((await postPayment(user, bill, { amountCents: 1, paidOn })).status).toBe(status);
  },
);

it('does not reopen a month by closing an earlier one', async () => {
  const user = await createUser('finance');
  await postClose(user, '2026-02');

  expect((await postClose(user, '2026-01')).body.code).toBe('month_closed');
});

it('reopens a month together with the later ones', async () => {
  const user = await createUser('admin');
  await postClose(user, '2026-02');

  await postReopen(user, '2026-01').expect(204);

  expect((await requestAs(user).get('/periods')).body).toEqual({ closedThroughMonth: '2025-12' });
});

it('does not reopen an open month', async () => {
  expect((await postReopen(await createUser('admin'), '2026-01')).body.code).toBe(
    'month_not_closed',
  );
});

it('lists the unbilled cycles in the checklist', async () => {
  await createContract();

  const response = await requestAs(await createUser('finance')).get('/periods/2026-01/checklist');

  expect(response.body.unbilledMonths).toEqual([{ month: '2026-01', cycleCount: 1 }]);
});

it('audits a close and a reopening with its reason', async () => {
  const user = await createUser('admin');

  await postClose(user, '2026-02');
  await postReopen(user, '2026-02');

  expect(await AuditEvent.findAll({ order: ['id'], raw: true })).toMatchObject([
    { action: 'closed', actorId: user.id, newValues: { closedThroughMonth: '2026-02' } },
    { action: 'reopened', reason: 'A late bank entry' },
  ]);
});

describe('a concurrent close', () => {
  it('waits for a payment that is in progress', async () => {
    const [user, bill] = [await createUser('finance'), await createBill()];

    const reportAtClose = await sendDuringWrite(
      (context) => recordPayments(context, [{ bill, amountCents: 1 }], { paidOn: '2026-02-10' }),
      async () => {
        await postClose(user, '2026-02').expect(204);
        return getReport(user, '2026-02');
      },
    );

    expect(reportAtClose.incomeCents).toBe(1);
  });

  it.each([
    ['payment', (user, bill) => postPayment(user, bill, { amountCents: 1, paidOn: '2026-02-10' })],
    ['void', (user, bill) => postBillAction(user, bill, 'void', { reason: 'Wrong amount' })],
    ['generation', (user) => generateBills(user, '2026-02')],
  ])('refuses a %s that started before the close committed', async (_name, sendRequest) => {
    const user = await createUser('admin');
    const bill = await createBill({ periodMonth: '2026-02' });

    const response = await sendDuringWrite(
      (context) => closeMonth(context, '2026-02'),
      () => sendRequest(user, bill),
    );

    expect(response.body.code).toBe('month_closed');
  });
});
