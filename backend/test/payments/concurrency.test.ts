import { expect, it } from 'vitest';
import { getBill, postPayment } from '../support/billing.ts';
import { createBill, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** Reloads the bill after each 409, so that only the balance can refuse the payment. */
async function postPaymentWithRetry(user, bill, body) {
  const response = await postPayment(user, bill, body);
  if (response.status !== 409) return response;
  return postPaymentWithRetry(user, await getBill(user, bill), body);
}

it('records one of two concurrent payments of 6,000.00 on 10,000.00', async () => {
  const [user, bill] = [await createUser('finance'), await createBill()];

  const responses = await Promise.all([
    postPayment(user, bill, { amountCents: 600_000 }),
    postPayment(user, bill, { amountCents: 600_000 }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await getBill(user, bill)).paidCents).toBe(600_000);
});

it('never overpays a bill in 50 simultaneous payments', async () => {
  const [user, bill] = [await createUser('finance'), await createBill()];

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postPaymentWithRetry(user, bill, { amountCents: 300_000 })),
  );

  expect(responses.filter(({ body }) => body.code === 'overpayment')).toHaveLength(47);
  expect(await getBill(user, bill)).toMatchObject({
    paidCents: 900_000,
    payments: Array(3).fill({ amountCents: 300_000 }),
  });
});
