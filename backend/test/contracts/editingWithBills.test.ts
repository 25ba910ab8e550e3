import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { generateBills } from '../../src/modules/bills/generation.ts';
import { createBill, createClient, createPartner, createStore } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { sendDuringWrite } from '../support/transactions.ts';
import { createBilledContract, listBillRows, patchContract, requestAsRole } from './support.ts';

setUpTestServer();

const NEW_FEE = { clientFeeCents: 1_200_002 };

describe('editing a contract with bills', () => {
  it.each([
    ['clientId', async () => (await createClient()).id, 'locked_by_bills'],
    ['storeId', async ({ clientId }) => (await createStore({ clientId })).id, 'locked_by_bills'],
    ['startDate', () => '2026-01-02', 'locked_by_bills'],
    ['cycle', () => 'quarterly', 'locked_by_bills'],
    ['partnerId', () => null, 'locked_by_share_bills'],
    ['endDate', () => '2026-12-30', 'end_date_shortened'],
  ])('rejects a change of %s', async (field, getValue, code) => {
    const contract = await createBilledContract('2026-01');

    const response = await patchContract(contract, { [field]: await getValue(contract) });

    expect(response.body.errors).toEqual([{ field, code }]);
  });

  it('rejects an extension into a month that has a manual bill', async () => {
    const contract = await createBilledContract('2026-01');
    await createBill({ contractId: contract.id, periodMonth: '2027-01' });

    const response = await patchContract(contract, { endDate: '2027-06-30' });

    expect(response.body.code).toBe('manual_bill_in_extension');
  });

  it('accepts unchanged values of the locked fields and the amounts', async () => {
    const contract = await createBilledContract('2026-01');

    expect((await patchContract(contract, { ...contract, number: 'HT-1' })).body.number).toBe(
      'HT-1',
    );
  });

  it('accepts a later end date', async () => {
    const contract = await createBilledContract('2026-01');

    expect((await patchContract(contract, { endDate: '2027-01-31' })).body.profit.cycleCount).toBe(
      13,
    );
  });

  it('accepts another partner once every share bill is voided', async () => {
    const contract = await createBilledContract('2026-01');
    await Bill.update({ voided: true }, { where: { kind: 'partner_share' } });
    const { id } = await createPartner();

    expect((await patchContract(contract, { partnerId: id })).body.partnerId).toBe(id);
  });
});

describe('changing the amounts in 2026-03', () => {
  it.each(['clientFeeCents', 'payableCents', 'partnerSharePct', 'paymentTermDays'])(
    'rejects a new %s while the current cycle is unbilled',
    async (field) => {
      const response = await patchContract(await createBilledContract('2026-02'), { [field]: 30 });

      expect(response.body).toMatchObject({ code: 'unbilled_cycle', params: { month: '2026-03' } });
    },
  );

  it('is rejected while an earlier cycle is unbilled', async () => {
    const contract = await createBilledContract('2026-03');
    await Bill.destroy({ where: { periodMonth: '2026-02' } });

    expect((await patchContract(contract, NEW_FEE)).body.params).toEqual({ month: '2026-02' });
  });

  it('is rejected together with an extension that adds a past cycle', async () => {
    const contract = await createBilledContract('2026-01', {
      status: 'ended',
      endDate: '2026-01-31',
    });

    const response = await patchContract(contract, { ...NEW_FEE, endDate: '2026-12-31' });

    expect(response.body.code).toBe('unbilled_cycle');
  });

  it('is rejected together with a first partner, whose past shares are unbilled', async () => {
    const contract = await createBilledContract('2026-03', { partnerId: null });

    const response = await patchContract(contract, {
      ...NEW_FEE,
      partnerId: (await createPartner()).id,
    });

    expect(response.body.code).toBe('unbilled_cycle');
  });

  it('needs no bills before the first billing month of an imported contract', async () => {
    const contract = await createBilledContract('2026-03', { firstBillingMonth: '2026-03' });

    expect((await patchContract(contract, NEW_FEE)).status).toBe(200);
  });

  it('leaves the bills of the current and earlier months unchanged', async () => {
    const contract = await createBilledContract('2026-03');
    const expectedBills = await listBillRows();

    expect((await patchContract(contract, NEW_FEE)).status).toBe(200);
    expect(await listBillRows()).toEqual(expectedBills);
  });

  it('reprices the bills generated ahead, with their share basis and due date', async () => {
    const amounts = { ...NEW_FEE, payableCents: 700_000, partnerSharePct: 33.3 };

    await patchContract(await createBilledContract('2026-04'), { ...amounts, paymentTermDays: 10 });

    expect(await listBillRows({ periodMonth: '2026-04' })).toMatchObject([
      { kind: 'partner_share', amountCents: 166_501, dueDate: '2026-05-10', shareBasis: amounts },
      { kind: 'payable', amountCents: 700_000, dueDate: '2026-05-10' },
      { kind: 'receivable', amountCents: 1_200_002, dueDate: '2026-05-10' },
    ]);
  });

  it('writes an audit event for each bill that changes', async () => {
    await patchContract(await createBilledContract('2026-04'), NEW_FEE);

    expect(
      await AuditEvent.findAll({ where: { action: 'repriced' }, order: ['id'], raw: true }),
    ).toMatchObject([
      { oldValues: { amountCents: 1_000_000 }, newValues: { amountCents: 1_200_002 } },
      { oldValues: { amountCents: 100_000 }, newValues: { amountCents: 150_001 } },
    ]);
  });

  it.each([
    ['partly paid', { paidCents: 1 }],
    ['voided', { voided: true }],
    ['written off', { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-15' }],
  ])('keeps the amount of a bill that is %s', async (_description, values) => {
    const contract = await createBilledContract('2026-04');
    const where = { periodMonth: '2026-04', kind: 'receivable' };
    await Bill.update(values, { where });

    expect((await patchContract(contract, NEW_FEE)).status).toBe(200);
    expect(await listBillRows(where)).toMatchObject([{ amountCents: 1_000_000 }]);
  });

  it('keeps the amount of a bill that was created by hand', async () => {
    const contract = await createBilledContract('2026-03');
    const { id } = await createBill({
      contractId: contract.id,
      periodMonth: '2026-04',
      amountCents: 500,
    });

    expect((await patchContract(contract, NEW_FEE)).status).toBe(200);
    expect(await listBillRows({ id })).toMatchObject([{ amountCents: 500 }]);
  });

  it('makes a settlement of the old amount stale', async () => {
    const contract = await createBilledContract('2026-04');
    const [bill] = await listBillRows({ periodMonth: '2026-04', kind: 'receivable' });
    await patchContract(contract, NEW_FEE);

    const response = await (
      await requestAsRole('finance')
    )
      .post(`/bills/${bill?.id}/settle`)
      .send({ updatedAt: bill?.updatedAt, paidOn: '2026-03-15' });

    expect(response.status).toBe(409);
  });

  it('reprices the bills of a concurrent generation', async () => {
    const contract = await createBilledContract('2026-03');

    await sendDuringWrite(
      (context) => generateBills(context, '2026-04'),
      () => patchContract(contract, NEW_FEE),
    );

    expect(await listBillRows({ periodMonth: '2026-04', kind: 'receivable' })).toMatchObject([
      { amountCents: 1_200_002 },
    ]);
  });
});
