import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { BILL_KINDS } from '../../src/domain/enums.ts';
import { exportBills, getReport, listBills } from '../support/billing.ts';
import { createUser } from '../support/factories.ts';
import {
  contractArbitrary,
  createCompany,
  MONTHS,
  operationArbitrary,
  OPERATIONS,
  runOperations,
} from '../support/randomOperations.ts';
import { resetTestState, setUpTestServer } from '../support/server.ts';

setUpTestServer();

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
    const acceptedOperationNames = [];
    const property = fc.asyncProperty(
      fc.array(contractArbitrary, { minLength: 2, maxLength: 4 }),
      fc.array(operationArbitrary, { minLength: 40, maxLength: 60 }),
      async (contracts, operations) => {
        const user = await createUser('admin');
        await createCompany(user, contracts);

        acceptedOperationNames.push(...(await runOperations(user, operations)));

        const ledger = await readLedger();
        for (const bill of ledger) expect(bill.paidCents).toBe(sumValues(bill.payments));
        for (const kind of BILL_KINDS) await expectTabAndCsvToMatch(user, ledger, kind);
        for (const month of MONTHS) await expectReportToMatch(user, ledger, month);
      },
    );

    await fc.assert(property.beforeEach(resetTestState), { seed: 20260315, numRuns: 10 });

    expect(new Set(acceptedOperationNames)).toEqual(new Set(Object.keys(OPERATIONS)));
  },
);
