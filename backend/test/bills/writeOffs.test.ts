import { describe, expect, it } from 'vitest';
import {
  getReport,
  insertClosedPeriod,
  listBills,
  postBillAction,
  postPayment,
  voidPayment,
} from '../support/billing.ts';
import { createBill, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function writeOffBill(bill) {
  const user = await createUser('admin');
  return (await postBillAction(user, bill, 'write-off', { reason: 'Client defaulted' })).body;
}

async function undoWriteOff(bill) {
  return (await postBillAction(await createUser('admin'), bill, 'write-off/undo')).body;
}

/** A bill of 10,000.00 with 4,000.00 paid and the rest written off. */
async function createWrittenOffBill() {
  return writeOffBill(await createBill({ paidCents: 400_000 }));
}

describe('a write-off', () => {
  it('covers the balance and is dated today', async () => {
    expect(await createWrittenOffBill()).toMatchObject({
      status: 'written_off',
      paidCents: 400_000,
      writtenOffCents: 600_000,
      writtenOffOn: '2026-03-15',
    });
  });

  it('leaves the outstanding total', async () => {
    await createWrittenOffBill();

    expect((await listBills(await createUser('finance'))).outstandingCents).toBe(0);
  });

  it('does not change the cash report', async () => {
    const user = await createUser('finance');
    const bill = await createBill({ paidCents: 400_000 });
    const reportBefore = await getReport(user, '2026-03');

    await writeOffBill(bill);

    expect(await getReport(user, '2026-03')).toEqual(reportBefore);
  });

  it('blocks further payments', async () => {
    const bill = await createWrittenOffBill();

    const response = await postPayment(await createUser('finance'), bill, { amountCents: 1 });

    expect(response.body.code).toBe('bill_written_off');
  });

  it("blocks voiding the bill's payments", async () => {
    const { payments } = await createWrittenOffBill();

    const response = await voidPayment(await createUser('admin'), payments[0]);

    expect(response.body.code).toBe('bill_written_off');
  });

  it('is allowed on a bill of a closed period', async () => {
    await insertClosedPeriod('2026-02');

    expect((await writeOffBill(await createBill({ periodMonth: '2026-01' }))).status).toBe(
      'written_off',
    );
  });

  it('is refused if a payment arrived after the bill was loaded', async () => {
    const bill = await createBill();
    await postPayment(await createUser('finance'), bill, { amountCents: 1 });

    expect((await writeOffBill(bill)).code).toBe('stale_record');
  });

  it.each([
    ['bill_settled', { paidCents: 1_000_000 }],
    ['bill_voided', { voided: true }],
    ['bill_written_off', { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-10' }],
  ])('is refused with %s for a bill with %j', async (code, values) => {
    expect(await writeOffBill(await createBill(values))).toMatchObject({ status: 422, code });
  });
});

describe('undoing a write-off', () => {
  it('restores the balance', async () => {
    expect(await undoWriteOff(await createWrittenOffBill())).toMatchObject({
      status: 'partial',
      balanceCents: 600_000,
      writtenOffOn: null,
    });
  });

  it('keeps both steps in the history', async () => {
    const { id } = await undoWriteOff(await createWrittenOffBill());

    const { body } = await requestAs(await createUser('finance')).get(`/bills/${id}/history`);

    expect(body.items).toMatchObject([
      { action: 'write_off_undone' },
      { action: 'written_off', reason: 'Client defaulted' },
    ]);
  });

  it('is refused once the month of the write-off is closed', async () => {
    const bill = await createBill({ writtenOffCents: 1_000_000, writtenOffOn: '2026-02-28' });
    await insertClosedPeriod('2026-02');

    expect((await undoWriteOff(bill)).code).toBe('month_closed');
  });

  it('is refused for a bill without one', async () => {
    expect((await undoWriteOff(await createBill())).code).toBe('bill_not_written_off');
  });
});
