import { expect, it } from 'vitest';
import { Notification } from '../../src/db/models/Notification.ts';
import { postPayment } from '../support/billing.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** Pays a bill of a contract that `creator` created, and returns all notifications. */
async function payContractOf(creator, amountCents = 400_000) {
  const bill = await createBill({
    contractId: (await createContract({ createdBy: creator.id })).id,
  });
  await postPayment(await createUser('admin'), bill, { amountCents });
  return Notification.findAll({ order: ['userId'], raw: true });
}

it("notifies every finance user and the contract's creator", async () => {
  const financeUsers = [await createUser('finance'), await createUser('finance')];
  const creator = await createUser('business');

  expect(await payContractOf(creator)).toMatchObject(
    [...financeUsers, creator].map(({ id }) => ({ userId: id, type: 'payment_received' })),
  );
});

it('notifies a creator who is a finance user once', async () => {
  expect(await payContractOf(await createUser('finance'))).toHaveLength(1);
});

it('notifies no disabled user', async () => {
  await createUser('finance', { active: false });

  expect(await payContractOf(await createUser('business', { active: false }))).toEqual([]);
});

it('notifies nobody of a refused payment', async () => {
  expect(await payContractOf(await createUser('finance'), 1_000_001)).toEqual([]);
});

it('names the amount in each language', async () => {
  const [{ translations }] = await payContractOf(await createUser('business'));

  expect(translations).toMatchObject({
    en: { title: 'Received ¥4,000.00' },
    zh: { title: '收到回款 ¥4,000.00' },
  });
});
