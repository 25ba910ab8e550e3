import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { insertRows } from '../../src/db/bulkInsert.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { createBill, createClient, createPartner, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** Opens March at 600; March bills 500, receives 200 and writes off 600. */
async function createClientLedger(clientValues = {}) {
  const { id: clientId } = await createClient(clientValues);
  await createBill({
    clientId,
    periodMonth: '2026-02',
    amountCents: 1_000,
    paidCents: 400,
    paidOn: '2026-02-28',
    writtenOffCents: 600,
    writtenOffOn: '2026-03-12',
  });
  await createBill({ clientId, amountCents: 500, paidCents: 200, paidOn: '2026-03-01' });
  await createBill({ clientId, voided: true });
  await createBill({ clientId, kind: 'payable', paidCents: 1 });
  return { kind: 'receivable', clientId, month: '2026-03' };
}

async function getAsFinance(path, query) {
  return requestAs(await createUser('finance'))
    .get(path)
    .query(query);
}

it("calculates a client's figures from its non-voided receivables only", async () => {
  const response = await getAsFinance('/statements', await createClientLedger());

  expect(response.body).toMatchObject({
    openingBalanceCents: 600,
    billedCents: 500,
    paidCents: 200,
    writtenOffCents: 600,
    closingBalanceCents: 300,
  });
});

it('pages the lines in date order', async () => {
  const query = { ...(await createClientLedger()), limit: 2 };

  const firstPage = (await getAsFinance('/statements', query)).body;
  const secondPage = (await getAsFinance('/statements', { ...query, cursor: firstPage.nextCursor }))
    .body;

  expect([...firstPage.lines, ...secondPage.lines]).toMatchObject([
    { type: 'bill', amountCents: 500 },
    { type: 'payment', amountCents: 200 },
    { type: 'write_off', amountCents: 600, periodMonth: '2026-02' },
  ]);
});

it('returns a long statement in one page by default', async () => {
  const bill = await createBill({ kind: 'payable', paidCents: 1 });
  const payment = await Payment.findOne({ where: { billId: bill.id }, raw: true });
  await insertRows(Payment, Array(600).fill({ ...payment, id: undefined }));

  const { body } = await getAsFinance('/statements', { kind: 'payable', month: '2026-03' });

  expect(body.lines).toHaveLength(602);
});

it('exports a running balance', async () => {
  const { text } = await getAsFinance('/statements.csv', await createClientLedger());

  expect(
    parse(text, { bom: true, columns: true }).map((row) => [row.Entry, row.Amount, row.Balance]),
  ).toEqual([
    ['Opening balance', '0.00', '6.00'],
    ['Bill', '5.00', '11.00'],
    ['Payment', '-2.00', '9.00'],
    ['Write-off', '-6.00', '3.00'],
    ['Closing balance', '0.00', '3.00'],
  ]);
});

it('keeps a name that looks like a formula as text in the export', async () => {
  const { text } = await getAsFinance(
    '/statements.csv',
    await createClientLedger({ name: '=1+1' }),
  );

  expect(parse(text, { bom: true, columns: true })[0].Counterparty).toBe("'=1+1");
});

it('requires clientId for a receivable statement', async () => {
  const response = await getAsFinance('/statements', { kind: 'receivable', month: '2026-03' });

  expect(response.body.errors).toEqual([{ field: 'clientId', code: 'required' }]);
});

it.each(['/statements', '/statements.csv'])(
  'answers %s of another partner with 404',
  async (path) => {
    const query = {
      kind: 'partner_share',
      partnerId: (await createPartner()).id,
      month: '2026-03',
    };

    expect(
      (
        await requestAs(await createUser('partner'))
          .get(path)
          .query(query)
      ).status,
    ).toBe(404);
  },
);

it.each(['receivable', 'payable'])('refuses a partner a %s statement', async (kind) => {
  const query = { ...(await createClientLedger()), kind };

  expect(
    (
      await requestAs(await createUser('partner'))
        .get('/statements')
        .query(query)
    ).status,
  ).toBe(403);
});
