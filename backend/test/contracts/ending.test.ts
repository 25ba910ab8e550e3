import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import { Notification } from '../../src/db/models/Notification.ts';
import { generateBills } from '../../src/modules/bills/generation.ts';
import { endContract } from '../../src/modules/contracts/ending.ts';
import { lockContract } from '../../src/modules/contracts/queries.ts';
import { recordPayments } from '../../src/modules/payments/ledger.ts';
import { insertClosedPeriod } from '../support/billing.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { sendDuringWrite } from '../support/transactions.ts';
import {
  createBilledContract,
  createChild,
  getContract,
  listBillRows,
  patchContract,
  postEnd,
  postVoid,
  requestAsRole,
} from './support.ts';

setUpTestServer();

async function createContractWithBill(billValues = {}) {
  const contract = await createContract();
  const bill = await createBill({ contractId: contract.id, periodMonth: '2026-04', ...billValues });
  return { contract, bill };
}

function payOneCent(context, bill) {
  return recordPayments(context, [{ bill, amountCents: 1 }], { paidOn: '2026-03-15' });
}

describe('POST /contracts/:id/end on 2026-03-15', () => {
  it('ends the contract on the given date', async () => {
    expect((await postEnd(await createContract())).body).toMatchObject({
      status: 'ended',
      endDate: '2026-03-15',
      profit: { cycleCount: 3 },
    });
  });

  it.each([
    [{}, { reason: ' ' }, 'validation_failed'],
    [{}, { endDate: '2026-03-16' }, 'date_in_future'],
    [{}, { endDate: '2026-01-01' }, 'end_not_after_start'],
    [{ endDate: '2026-03-14' }, {}, 'end_after_term'],
    [{ startDate: '2026-03-15' }, {}, 'contract_not_started'],
    [{ status: 'draft' }, {}, 'contract_not_active'],
    [{ status: 'ended' }, {}, 'contract_not_active'],
  ])('rejects the contract %j with the body %j as %s', async (values, body, code) => {
    expect((await postEnd(await createContract(values), body)).body.code).toBe(code);
  });

  it('forbids business', async () => {
    expect((await postEnd(await createContract(), {}, 'business')).status).toBe(403);
  });

  it('rejects a parent whose child runs longer', async () => {
    const parent = await createContract();
    await createChild(parent);

    expect((await postEnd(parent)).body.code).toBe('child_outside_term');
  });

  it.each([
    ['2026-03-01', ['2026-03', '2026-04']],
    ['2026-03-02', ['2026-04']],
  ])('with the end date %s voids the bills of %j', async (endDate, expectedMonths) => {
    await postEnd(await createBilledContract('2026-04'), { endDate });

    expect(await listBillRows({ voided: true })).toEqual(
      await listBillRows({ periodMonth: expectedMonths }),
    );
  });

  it('leaves a bill that was created by hand between two cycles', async () => {
    const contract = await createContract({ cycle: 'quarterly' });
    await createBill({ contractId: contract.id, periodMonth: '2026-03' });

    expect((await postEnd(contract, { endDate: '2026-02-10' })).status).toBe(200);
    expect(await listBillRows()).toMatchObject([{ voided: false }]);
  });

  it.each([
    ['2026-03', 2],
    ['2026-04', 0],
  ])('lets a later generation of %s create %i bills', async (month, expectedCount) => {
    await postEnd(await createContract());

    const response = await (await requestAsRole('finance')).post(`/bills/generate?month=${month}`);

    expect(response.body.createdCount).toBe(expectedCount);
  });

  it('keeps a generation that waits for it from billing a dropped cycle', async () => {
    const { id, updatedAt } = await createContract();
    const body = { endDate: '2026-03-15', reason: 'Store closed', updatedAt };

    const response = await sendDuringWrite(
      async (context) => endContract(context, await lockContract(context, id), body),
      async () => (await requestAsRole('finance')).post('/bills/generate?month=2026-04'),
    );

    expect(response.body.createdCount).toBe(0);
  });

  it('voids the bills of a concurrent generation', async () => {
    const contract = await createContract();

    await sendDuringWrite(
      (context) => generateBills(context, '2026-04'),
      () => postEnd(contract),
    );

    expect(await listBillRows()).toMatchObject([{ voided: true }, { voided: true }]);
  });
});

describe('the kept bills of an early end', () => {
  it.each([
    ['payment', { paidCents: 1 }],
    ['write-off', { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-10' }],
  ])('include a bill with a %s', async (_description, values) => {
    const { contract, bill } = await createContractWithBill(values);

    expect((await postEnd(contract)).body.keptBills).toMatchObject([{ id: bill.id }]);
  });

  it('include a bill of a closed month, while later bills are voided', async () => {
    const { contract, bill } = await createContractWithBill({ periodMonth: '2026-02' });
    const laterBill = await createBill({ contractId: contract.id, periodMonth: '2026-03' });
    await insertClosedPeriod('2026-02');

    const response = await postEnd(contract, { endDate: '2026-01-31' });

    expect(response.body.keptBills).toMatchObject([{ id: bill.id }]);
    expect(await listBillRows({ voided: true })).toMatchObject([{ id: laterBill.id }]);
  });

  it('include a bill that is paid concurrently', async () => {
    const { contract, bill } = await createContractWithBill();

    const response = await sendDuringWrite(
      (context) => payOneCent(context, bill),
      () => postEnd(contract),
    );

    expect(response.body.keptBills).toMatchObject([{ id: bill.id, paidCents: 1 }]);
  });

  it('are announced to finance', async () => {
    const user = await createUser('finance');
    const { contract } = await createContractWithBill({ paidCents: 1 });

    await postEnd(contract, {}, 'admin');

    expect(await Notification.findAll({ raw: true })).toMatchObject([
      { userId: user.id, targetId: contract.id },
    ]);
  });

  it('exclude a bill that was voided afterwards', async () => {
    const { contract, bill } = await createContractWithBill({ paidCents: 1 });
    await postEnd(contract);

    await Bill.update({ paidCents: 0, voided: true }, { where: { id: bill.id } });

    expect((await getContract(contract)).keptBills).toEqual([]);
  });

  it('exclude a bill whose cycle an extension restored', async () => {
    const { contract } = await createContractWithBill({ paidCents: 1, generationId: randomUUID() });
    const endedContract = (await postEnd(contract)).body;

    expect((await patchContract(endedContract, { endDate: '2026-04-30' })).body.keptBills).toEqual(
      [],
    );
  });
});

describe('POST /contracts/:id/void', () => {
  it('voids the contract and all of its bills', async () => {
    const contract = await createBilledContract('2026-04');

    expect((await postVoid(contract)).body.status).toBe('voided');
    expect(await listBillRows({ voided: false })).toEqual([]);
  });

  it('skips a bill that is already voided', async () => {
    const { contract } = await createContractWithBill({ voided: true });

    expect((await postVoid(contract)).status).toBe(200);
  });

  it('requires a reason', async () => {
    const response = await postVoid(await createContract(), { reason: '' });

    expect(response.body.errors).toEqual([{ field: 'reason', code: 'required' }]);
  });

  it('forbids finance', async () => {
    expect((await postVoid(await createContract(), {}, 'finance')).status).toBe(403);
  });

  it('rejects a voided contract', async () => {
    expect((await postVoid(await createContract({ status: 'voided' }))).body.code).toBe(
      'contract_voided',
    );
  });

  it('reports a non-voided child before a payment', async () => {
    const { contract } = await createContractWithBill({ paidCents: 1 });
    const { number } = await createChild(contract);

    expect((await postVoid(contract)).body).toMatchObject({
      code: 'contract_has_non_voided_children',
      params: { number },
    });
  });

  it('voids a parent once its children are voided', async () => {
    const parent = await createContract();
    await postVoid(await createChild(parent, { status: 'draft' }));

    expect((await postVoid(parent)).body.status).toBe('voided');
  });

  it('rejects a contract with a payment', async () => {
    const { contract } = await createContractWithBill({ paidCents: 1 });

    expect((await postVoid(contract)).body.code).toBe('bill_has_payments');
  });

  it('rejects a contract whose bill is paid concurrently', async () => {
    const { contract, bill } = await createContractWithBill();

    const response = await sendDuringWrite(
      (context) => payOneCent(context, bill),
      () => postVoid(contract),
    );

    expect(response.body.code).toBe('bill_has_payments');
  });

  it('voids nothing if a bill is in a closed month', async () => {
    const contract = await createBilledContract('2026-03');
    await insertClosedPeriod('2026-01');

    expect((await postVoid(contract)).body.code).toBe('month_closed');
    expect(await listBillRows({ voided: true })).toEqual([]);
  });
});
