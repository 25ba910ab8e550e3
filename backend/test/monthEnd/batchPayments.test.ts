import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertRows } from '../../src/db/bulkInsert.ts';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { listMonths } from '../../src/domain/calendar.ts';
import { getBill, insertClosedPeriod } from '../support/billing.ts';
import { createBill, createClient, createContract, createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

function allocateAmount({ id, updatedAt }, amountCents = 1_000_000) {
  return { billId: id, amountCents, updatedAt };
}

function postBatch(user, allocations, paidOn = '2026-03-15') {
  return requestAs(user).post('/payments/batch').send({ paidOn, reference: 'T-1', allocations });
}

async function createClientBills() {
  const { id: clientId } = await createClient();
  return [
    await createBill({ clientId, periodMonth: '2026-03' }),
    await createBill({ clientId, periodMonth: '2026-01' }),
  ];
}

it('records one payment on each allocated bill', async () => {
  const user = await createUser('finance');
  const [first, second] = await createClientBills();

  await postBatch(user, [allocateAmount(first), allocateAmount(second, 250)]).expect(201, {
    paymentCount: 2,
    amountCents: 1_000_250,
  });

  expect([(await getBill(user, first)).paidCents, (await getBill(user, second)).paidCents]).toEqual(
    [1_000_000, 250],
  );
});

it.each([
  ['overpayment', (_first, second) => allocateAmount(second, 1_000_001)],
  ['duplicate_allocation', (first) => allocateAmount(first, 1)],
  ['mixed_counterparties', async () => allocateAmount(await createBill())],
  [
    'mixed_counterparties',
    async ({ clientId }) => allocateAmount(await createBill({ clientId, kind: 'payable' })),
  ],
  [
    'bill_voided',
    async ({ clientId }) => allocateAmount(await createBill({ clientId, voided: true })),
  ],
  ['unknown_reference', (first) => allocateAmount({ ...first, id: first.clientId })],
])('records nothing and names the bill on %s', async (code, createInvalidAllocation) => {
  const [first, second] = await createClientBills();
  const invalidAllocation = await createInvalidAllocation(first, second);

  const response = await postBatch(await createUser('finance'), [
    allocateAmount(first, 1),
    invalidAllocation,
  ]);

  expect(response.body.errors).toMatchObject([
    { field: 'allocations.1', code, params: { billId: invalidAllocation.billId } },
  ]);
  expect(await Payment.count()).toBe(0);
});

it('pays the payables of different clients together', async () => {
  const bills = [await createBill({ kind: 'payable' }), await createBill({ kind: 'payable' })];

  const response = await postBatch(
    await createUser('finance'),
    bills.map((bill) => allocateAmount(bill)),
  );

  expect(response.status).toBe(201);
});

it('accepts one of two concurrent batches on the same bills', async () => {
  const user = await createUser('finance');
  const allocations = (await createClientBills()).map((bill) => allocateAmount(bill, 1));

  const responses = await Promise.all([
    postBatch(user, allocations),
    postBatch(user, allocations.toReversed()),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('records a repeated batch once', async () => {
  const user = await createUser('finance');
  const allocations = (await createClientBills()).map((bill) => allocateAmount(bill, 1));
  await postBatch(user, allocations).set('Idempotency-Key', 'key-1').expect(201);

  await postBatch(user, allocations).set('Idempotency-Key', 'key-1').expect(201);

  expect(await Payment.count()).toBe(2);
});

it('rejects a date in a closed month', async () => {
  await insertClosedPeriod('2026-02');

  const response = await postBatch(
    await createUser('finance'),
    [allocateAmount(await createBill())],
    '2026-02-28',
  );

  expect(response.body.code).toBe('month_closed');
});

it('pays and audits 5,000 bills in one request', async () => {
  const bills = [];
  for (let index = 0; index < 50; index += 1) {
    const template = await createBill({ kind: 'payable' });
    for (const periodMonth of listMonths('2017-01', '2025-04')) {
      bills.push({ ...template, id: randomUUID(), periodMonth });
    }
  }
  await insertRows(Bill, bills);
  const allocations = bills.map((bill) => allocateAmount(bill));

  await postBatch(await createUser('finance'), allocations).expect(201);

  expect(await Bill.count({ where: { paidCents: 1_000_000 } })).toBe(5_000);
  expect(await AuditEvent.count({ where: { action: 'payment_recorded' } })).toBe(5_000);
});

it('names the limit of 5,000 bills', async () => {
  const allocations = Array(5_001).fill(allocateAmount(await createBill()));

  const response = await postBatch(await createUser('finance'), allocations);

  expect(response.body.errors).toEqual([
    { field: 'allocations', code: 'too_many_items', params: { limit: 5_000 } },
  ]);
});

it('notifies finance once, of the whole batch', async () => {
  const user = await createUser('finance');

  await postBatch(
    user,
    (await createClientBills()).map((bill) => allocateAmount(bill)),
  );

  expect((await getNotificationPage(user)).items).toMatchObject([
    { title: 'Received ¥20,000.00', targetType: 'bill_list' },
  ]);
});

it("notifies a contract's creator once, of that creator's part", async () => {
  const creator = await createUser('business');
  const { id: contractId, clientId } = await createContract({ createdBy: creator.id });
  const bills = [
    await createBill({ contractId }),
    await createBill({ contractId, periodMonth: '2026-02' }),
    await createBill({ clientId }),
  ];

  await postBatch(
    await createUser('finance'),
    bills.map((bill) => allocateAmount(bill)),
  );

  expect((await getNotificationPage(creator)).items).toMatchObject([
    { title: 'Received ¥20,000.00' },
  ]);
});

it("lists a client's unpaid bills oldest first", async () => {
  const [marchBill, januaryBill] = await createClientBills();
  const { clientId } = marchBill;
  await createBill({ clientId, paidCents: 1_000_000 });

  const response = await requestAs(await createUser('finance'))
    .get('/payments/batch/bills')
    .query({ kind: 'receivable', clientId });

  expect(response.body).toMatchObject({
    outstandingCents: 2_000_000,
    bills: [{ id: januaryBill.id }, { id: marchBill.id }],
  });
});
