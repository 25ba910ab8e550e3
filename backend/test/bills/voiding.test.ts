import { expect, it } from 'vitest';
import {
  generateBills,
  getBill,
  insertClosedPeriod,
  listBills,
  postBillAction,
  postPayment,
  voidPayment,
} from '../support/billing.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function voidBill(bill, reason = 'Wrong amount') {
  return (await postBillAction(await createUser('admin'), bill, 'void', { reason })).body;
}

it('voids an unpaid bill', async () => {
  expect(await voidBill(await createBill())).toMatchObject({ status: 'voided', balanceCents: 0 });
});

it('requires a reason', async () => {
  expect((await voidBill(await createBill(), ' ')).errors).toEqual([
    { field: 'reason', code: 'required' },
  ]);
});

it.each([
  ['bill_has_payments', { paidCents: 1 }],
  ['bill_has_write_off', { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-10' }],
  ['bill_voided', { voided: true }],
])('answers %s for a bill with %j', async (code, values) => {
  expect(await voidBill(await createBill(values))).toMatchObject({ status: 422, code });
});

it('refuses a bill of a closed period', async () => {
  await insertClosedPeriod('2026-02');

  expect((await voidBill(await createBill({ periodMonth: '2026-02' }))).code).toBe('month_closed');
});

it("lists each step from generation to void in the bill's history", async () => {
  const user = await createUser('admin');
  await createContract();
  await generateBills(user, '2026-03');
  const [bill] = (await listBills(user)).items;
  const { payments } = (await postPayment(user, bill, { amountCents: 100 })).body;
  await voidPayment(user, payments[0]);
  await voidBill(await getBill(user, bill));

  const { body } = await requestAs(user).get(`/bills/${bill.id}/history`);

  expect(body.items).toMatchObject([
    { action: 'voided', reason: 'Wrong amount' },
    { action: 'payment_voided', reason: 'Entered twice', newValues: { paidCents: 0 } },
    { action: 'payment_recorded', newValues: { paidCents: 100 } },
    { action: 'generated', actorName: user.displayName },
  ]);
});
