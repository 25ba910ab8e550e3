import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  getBill,
  getReport,
  insertClosedPeriod,
  postPayment,
  voidPayment,
} from '../support/billing.ts';
import { createBill, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function createPaidBill(values = {}) {
  const user = await createUser('admin');
  const bill = await getBill(user, await createBill({ paidCents: 400_000, ...values }));
  return { user, bill, payment: bill.payments[0] };
}

it('keeps a voided payment on the bill and restores the balance', async () => {
  const { user, bill, payment } = await createPaidBill();

  await voidPayment(user, payment, 'Bounced').expect(200);

  expect(await getBill(user, bill)).toMatchObject({
    status: 'open',
    paidCents: 0,
    payments: [{ amountCents: 400_000, voided: true, voidReason: 'Bounced' }],
  });
});

it('removes a voided payment from the report', async () => {
  const { user, payment } = await createPaidBill();

  await voidPayment(user, payment);

  expect((await getReport(user, '2026-03')).incomeCents).toBe(0);
});

it('subtracts a payment once in simultaneous voids', async () => {
  const { user, bill, payment } = await createPaidBill();
  await postPayment(user, bill, { amountCents: 500_000 });

  const responses = await Promise.all([voidPayment(user, payment), voidPayment(user, payment)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await getBill(user, bill)).paidCents).toBe(500_000);
});

it('requires a reason', async () => {
  const { user, payment } = await createPaidBill();

  expect((await voidPayment(user, payment, '')).body.errors).toEqual([
    { field: 'reason', code: 'required' },
  ]);
});

it('refuses a payment dated in a closed month', async () => {
  const { user, payment } = await createPaidBill({ paidOn: '2026-02-28' });
  await insertClosedPeriod('2026-02');

  expect((await voidPayment(user, payment)).body.code).toBe('month_closed');
});

it("voids an open month's payment on a bill of a closed period", async () => {
  const { user, payment } = await createPaidBill({ periodMonth: '2026-02', paidOn: '2026-03-01' });
  await insertClosedPeriod('2026-02');

  expect((await voidPayment(user, payment)).body).toMatchObject({ id: payment.id, voided: true });
});

it('answers 404 for an unknown payment', async () => {
  expect((await voidPayment(await createUser('admin'), { id: randomUUID() })).status).toBe(404);
});
