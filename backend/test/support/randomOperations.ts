import fc from 'fast-check';
import { expect } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { generateBills, postBillAction, postPayment, voidPayment } from './billing.ts';
import { createContract, createPartner } from './factories.ts';
import { requestAs } from './server.ts';

export const MONTHS = ['2026-01', '2026-02', '2026-03', '2026-04'];
const reason = 'Correction';

export const contractArbitrary = fc.record({
  cycle: fc.constantFrom('monthly', 'quarterly'),
  clientFeeCents: fc.integer({ min: 1, max: 10_000_000_000 }),
  payableCents: fc.integer({ min: 0, max: 10_000_000_000 }),
  partnerSharePct: fc.nat(10_000).map((basisPoints) => basisPoints / 100),
});

async function pickRow(model, index) {
  const rows = await model.findAll({ order: ['id'], raw: true });
  return rows[index % rows.length];
}

/** Each operation returns its response, which may be a refusal. */
export const OPERATIONS = {
  generateBills: (user, { month }) => generateBills(user, month),
  payBill: async (user, { index, date, pct }) => {
    const bill = await pickRow(Bill, index);
    const amountCents = Math.ceil((bill.amountCents * pct) / 100);
    return postPayment(user, bill, { amountCents, paidOn: date });
  },
  settleBill: async (user, { index, date }) =>
    postBillAction(user, await pickRow(Bill, index), 'settle', { paidOn: date }),
  voidBill: async (user, { index }) =>
    postBillAction(user, await pickRow(Bill, index), 'void', { reason }),
  writeOffBill: async (user, { index }) =>
    postBillAction(user, await pickRow(Bill, index), 'write-off', { reason }),
  undoWriteOff: async (user, { index }) =>
    postBillAction(user, await pickRow(Bill, index), 'write-off/undo'),
  voidPayment: async (user, { index }) => voidPayment(user, await pickRow(Payment, index)),
  payBatch: async (user, { date }) => {
    const { body } = await requestAs(user).get('/payments/batch/bills?kind=payable');
    const allocations = body.bills
      .slice(0, 2)
      .map(({ id, updatedAt }) => ({ billId: id, updatedAt, amountCents: 1 }));
    return requestAs(user).post('/payments/batch').send({ paidOn: date, allocations });
  },
  createManualBill: async (user, { index, month, date, pct }) => {
    const contractId = (await pickRow(Contract, index)).id;
    return requestAs(user).post('/bills').send({
      contractId,
      kind: 'receivable',
      periodMonth: month,
      amountCents: pct,
      dueDate: date,
    });
  },
  repriceContract: async (user, { index, pct }) => {
    const { id, updatedAt } = await pickRow(Contract, index);
    return requestAs(user).patch(`/contracts/${id}`).send({ updatedAt, clientFeeCents: pct });
  },
  voidContract: async (user, { index }) => {
    const { id, updatedAt } = await pickRow(Contract, index);
    return requestAs(user).post(`/contracts/${id}/void`).send({ updatedAt, reason });
  },
  endContract: async (user, { index, date }) => {
    const { id, updatedAt } = await pickRow(Contract, index);
    return requestAs(user).post(`/contracts/${id}/end`).send({ updatedAt, endDate: date, reason });
  },
};

export const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(1_000),
  month: fc.constantFrom(...MONTHS),
  // From 1 January to today, 15 March.
  date: fc.nat(73).map((dayCount) => addDaysToDate('2026-01-01', dayCount)),
  pct: fc.integer({ min: 1, max: 100 }),
});

/** Starts with bills and a payment, so that every operation has a row to pick. */
export async function createCompany(user, contracts) {
  const partnerId = (await createPartner()).id;
  for (const terms of contracts) await createContract({ ...terms, partnerId });
  await generateBills(user, '2026-01');
  await postPayment(user, await pickRow(Bill, 0), { amountCents: 1 }).expect(200);
}

/** Sends `operations` in order and returns the names of the accepted ones. */
export async function runOperations(user, operations) {
  const acceptedNames = [];
  for (const operation of operations) {
    const { ok, status } = await OPERATIONS[operation.name](user, operation);
    if (ok) acceptedNames.push(operation.name);
    else expect(status).toBe(422);
  }
  return acceptedNames;
}
