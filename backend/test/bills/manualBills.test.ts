import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createBill, createContract, createPartner, createUser } from '../support/factories.ts';
import { insertClosedPeriod } from '../support/billing.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** By default for March, in which a quarterly contract from January has no cycle. */
async function postBill(contractId, values = {}) {
  return requestAs(await createUser('finance'))
    .post('/bills')
    .send({
      contractId,
      kind: 'receivable',
      periodMonth: '2026-03',
      amountCents: 50_000,
      dueDate: '2026-04-10',
      ...values,
    });
}

it('creates a bill in a month without a scheduled cycle', async () => {
  const response = await postBill((await createContract({ cycle: 'quarterly' })).id);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    amountCents: 50_000,
    dueDate: '2026-04-10',
    status: 'open',
  });
});

it('replaces a voided bill', async () => {
  const { contractId } = await createBill({ voided: true });

  expect((await postBill(contractId)).status).toBe(201);
});

it('refuses to displace a scheduled bill that is not generated yet', async () => {
  const response = await postBill((await createContract()).id);

  expect(response.body.errors).toMatchObject([{ field: 'periodMonth', code: 'bill_is_scheduled' }]);
});

it('refuses a second bill for a contract, kind and period', async () => {
  const { contractId } = await createBill();

  expect((await postBill(contractId)).body.code).toBe('duplicate_bill');
});

it('creates one bill from simultaneous requests', async () => {
  const { id } = await createContract({ cycle: 'quarterly' });

  const responses = await Promise.all([postBill(id), postBill(id), postBill(id)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
});

it("gives a share bill the contract's partner", async () => {
  const partnerId = (await createPartner()).id;
  const { id } = await createContract({ cycle: 'quarterly', partnerId });

  expect((await postBill(id, { kind: 'partner_share' })).body).toMatchObject({ partnerId });
});

it('refuses a share bill for a contract without a partner', async () => {
  const { id } = await createContract({ cycle: 'quarterly' });

  expect((await postBill(id, { kind: 'partner_share' })).body.code).toBe('contract_has_no_partner');
});

it.each(['draft', 'voided'])('refuses a %s contract', async (status) => {
  const { id } = await createContract({ cycle: 'quarterly', status });

  expect((await postBill(id)).body.code).toBe('contract_not_billable');
});

it('refuses an unknown contract', async () => {
  expect((await postBill(randomUUID())).body.code).toBe('unknown_reference');
});

it('refuses a period more than 12 months ahead', async () => {
  const { id } = await createContract();

  expect((await postBill(id, { periodMonth: '2027-04' })).body.code).toBe('month_too_far_ahead');
});

it('refuses a closed period', async () => {
  const { id } = await createContract({ cycle: 'quarterly' });
  await insertClosedPeriod('2026-02');

  expect((await postBill(id, { periodMonth: '2026-02' })).body.code).toBe('month_closed');
});
