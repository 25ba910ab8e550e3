import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { BILL_KINDS } from '../../src/domain/enums.ts';
import {
  exportBills,
  generateBills,
  getReport,
  listBills,
  postBillAction,
  postPayment,
  voidPayment,
} from '../support/billing.ts';
import { createContract, createPartner, createUser } from '../support/factories.ts';
import { requestAs, resetTestState, setUpTestServer } from '../support/server.ts';

setUpTestServer();

const MONTHS = ['2026-01', '2026-02', '2026-03', '2026-04'];
const reason = 'Correction';

const contractArbitrary = fc.record({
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
const OPERATIONS = {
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
  endContract: async (user, { index, date }) => {
    const { id, updatedAt } = await pickRow(Contract, index);
    return requestAs(user).post(`/contracts/${id}/end`).send({ updatedAt, endDate: date, reason });
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(1_000),
  month: fc.constantFrom(...MONTHS),
  // From 1 January to today, 15 March.
  date: fc.nat(73).map((dayCount) => addDaysToDate('2026-01-01', dayCount)),
  pct: fc.integer({ min: 1, max: 100 }),
});

/** Starts with bills and a payment, so that every operation has a row to pick. */
async function createCompany(user, contracts) {
  const partnerId = (await createPartner()).id;
  for (const terms of contracts) await createContract({ ...terms, partnerId });
  await generateBills(user, '2026-01');
  await postPayment(user, await pickRow(Bill, 0), { amountCents: 1 }).expect(200);
}

function sumValues(rows, getValue = (row) => row.amountCents) {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

function sumCsvColumn(rows, header) {
  return sumValues(rows, (row) => Number(row[header].replace('.', '')));
}

/** Returns every bill with its non-voided `payments`. */
async function readLedger() {
  const bills = await Bill.findAll({ raw: true });
  const payments = await Payment.findAll({ where: { voided: false }, raw: true });
  return bills.map((bill) => ({
    ...bill,
    payments: payments.filter(({ billId }) => billId === bill.id),
  }));
}

async function expectTabAndCsvToMatch(user, ledger, kind) {
  const bills = ledger.filter((bill) => bill.kind === kind && !bill.voided);
  const amountCents = sumValues(bills);
  const paidCents = sumValues(bills.flatMap(({ payments }) => payments));
  const outstandingCents =
    amountCents - paidCents - sumValues(bills, (bill) => bill.writtenOffCents);

  expect(await listBills(user, { kind, limit: 1 })).toMatchObject({
    totals: { amountCents, paidCents },
    outstandingCents,
  });
  const rows = await exportBills(user, { kind });
  expect(sumCsvColumn(rows, 'Paid')).toBe(paidCents);
  expect(sumCsvColumn(rows, 'Outstanding')).toBe(outstandingCents);
}

async function expectReportToMatch(user, ledger, month) {
  const sumPayments = (bills) =>
    sumValues(
      bills.flatMap(({ payments }) => payments).filter(({ paidOn }) => paidOn.startsWith(month)),
    );
  const incomeCents = sumPayments(ledger.filter(({ kind }) => kind === 'receivable'));
  const expenseCents = sumPayments(ledger.filter(({ kind }) => kind !== 'receivable'));
  const figures = { incomeCents, expenseCents, profitCents: incomeCents - expenseCents };

  expect(await getReport(user, month)).toMatchObject(figures);
  expect((await listBills(user, { paidMonth: month })).paidMonthFigures).toEqual(figures);
}

it(
  'keeps bills, totals, CSV and reports equal to the payments after random operations',
  { timeout: 180_000 },
  async () => {
    const acceptedOperationNames = new Set();
    const property = fc.asyncProperty(
      fc.array(contractArbitrary, { minLength: 2, maxLength: 4 }),
      fc.array(operationArbitrary, { minLength: 40, maxLength: 60 }),
      async (contracts, operations) => {
        const user = await createUser('admin');
        await createCompany(user, contracts);

        for (const operation of operations) {
          const { status } = await OPERATIONS[operation.name](user, operation);
          expect([200, 422]).toContain(status);
          if (status === 200) acceptedOperationNames.add(operation.name);
        }

        const ledger = await readLedger();
        for (const bill of ledger) expect(bill.paidCents).toBe(sumValues(bill.payments));
        for (const kind of BILL_KINDS) await expectTabAndCsvToMatch(user, ledger, kind);
        for (const month of MONTHS) await expectReportToMatch(user, ledger, month);
      },
    );

    await fc.assert(property.beforeEach(resetTestState), { seed: 20260315, numRuns: 10 });

    expect(acceptedOperationNames).toEqual(new Set(Object.keys(OPERATIONS)));
  },
);
