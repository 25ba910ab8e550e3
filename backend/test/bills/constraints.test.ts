import { expect, it } from 'vitest';
import { createBill } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

it.each([
  ['bills_not_overpaid', { amountCents: 100, paidCents: 101 }],
  ['bills_voided_unpaid', { voided: true, paidCents: 1 }],
  ['bills_write_off_covers_balance', { writtenOffCents: 1, writtenOffOn: '2026-03-10' }],
])('enforces %s against a row with %j', async (constraint, values) => {
  await expect(createBill(values)).rejects.toMatchObject({ parent: { constraint } });
});

it('rejects a second non-voided bill for a contract, kind and period', async () => {
  const { contractId } = await createBill();

  await expect(createBill({ contractId })).rejects.toMatchObject({
    parent: { constraint: 'bills_one_per_period' },
  });
});
