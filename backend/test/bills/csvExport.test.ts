import { expect, it } from 'vitest';
import { insertRows } from '../../src/db/bulkInsert.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { EXPORT_BATCH_ROW_COUNT } from '../../src/modules/bills/csvExport.ts';
import { exportBills, postPayment } from '../support/billing.ts';
import { createBill, createClient, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

it('sends a dated UTF-8 attachment', async () => {
  const { headers } = await requestAs(await createUser('finance')).get('/bills.csv');

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=bills-2026-03-15.csv',
  });
});

it('writes one row per bill, with amounts as plain decimals', async () => {
  const clientId = (await createClient({ name: 'Sample Foods' })).id;
  const contract = await createContract({ number: 'HT-001', clientId });
  await createBill({ contractId: contract.id, paidCents: 400_005 });

  expect(await exportBills(await createUser('finance'))).toEqual([
    {
      'Contract number': 'HT-001',
      Client: 'Sample Foods',
      Store: '',
      Partner: '',
      Kind: 'Client receivable',
      Period: '2026-03',
      'Due date': '2026-03-31',
      Status: 'Partial',
      Amount: '10000.00',
      Paid: '4000.05',
      'Written off': '0.00',
      Outstanding: '5999.95',
    },
  ]);
});

it("writes headers and labels in the user's language", async () => {
  await createBill();

  expect(await exportBills(await createUser('finance', { language: 'zh' }))).toMatchObject([
    { 类型: '客户应收', 金额: '10000.00' },
  ]);
});

it('keeps a numeric contract number and a formula-like name as text', async () => {
  const clientId = (await createClient({ name: '=1+1' })).id;
  const contract = await createContract({ number: '00123456789012345678', clientId });
  await createBill({ contractId: contract.id });

  expect(await exportBills(await createUser('finance'))).toMatchObject([
    { 'Contract number': "'00123456789012345678", Client: "'=1+1" },
  ]);
});

it('applies the filter', async () => {
  await createBill({ kind: 'receivable' });
  await createBill({ kind: 'payable', amountCents: 1 });

  expect(await exportBills(await createUser('finance'), { kind: 'payable' })).toMatchObject([
    { Amount: '0.01' },
  ]);
});

it('adds the amount paid in paidMonth', async () => {
  const user = await createUser('finance');
  await postPayment(user, await createBill({ paidCents: 100, paidOn: '2026-02-28' }), {
    amountCents: 250,
  });

  expect(await exportBills(user, { paidMonth: '2026-03' })).toMatchObject([
    { Paid: '3.50', 'Paid in 2026-03': '2.50' },
  ]);
});

it('exports each row once across batches', async () => {
  const bill = await createBill({ voided: true });
  const copies = Array.from({ length: EXPORT_BATCH_ROW_COUNT }, (_, index) => ({
    ...bill,
    id: undefined,
    amountCents: index,
  }));
  await insertRows(Bill, copies);

  const amounts = (await exportBills(await createUser('finance'))).map((row) => row.Amount);

  expect(amounts).toHaveLength(EXPORT_BATCH_ROW_COUNT + 1);
  expect(new Set(amounts).size).toBe(amounts.length);
});
