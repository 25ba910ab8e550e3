import { expect, it } from 'vitest';
import { getReport } from '../support/billing.ts';
import { createBill, createPartner, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

it('subtracts payable and share payments from receivable payments', async () => {
  await createBill({ kind: 'receivable', paidCents: 1_000_000 });
  await createBill({ kind: 'payable', paidCents: 600_000 });
  await createBill({
    kind: 'partner_share',
    partnerId: (await createPartner()).id,
    paidCents: 100_000,
  });

  expect(await getReport(await createUser('finance'), '2026-03')).toMatchObject({
    incomeCents: 1_000_000,
    expenseCents: 700_000,
    profitCents: 300_000,
  });
});

it("counts January's bill paid on 3 February as February's income", async () => {
  await createBill({ periodMonth: '2026-01', paidCents: 500, paidOn: '2026-02-03' });

  expect((await getReport(await createUser('finance'), '2026-02')).months.slice(-2)).toMatchObject([
    { month: '2026-01', incomeCents: 0 },
    { month: '2026-02', incomeCents: 500 },
  ]);
});

it('lists the 12 months that end at the requested month', async () => {
  const { months } = await getReport(await createUser('finance'), '2026-03');

  expect([months.length, months[0].month, months.at(-1).month]).toEqual([12, '2025-04', '2026-03']);
});
