import { describe, expect, it } from 'vitest';
import { Store } from '../../src/db/models/Store.ts';
import { User } from '../../src/db/models/User.ts';
import { runDigestTask } from '../../src/jobs/digests.ts';
import { createBill, createPartner, createStore, createUser } from '../support/factories.ts';
import { createNotification, getNotificationPage } from '../support/notifications.ts';
import { dependencies, mailer, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

describe.each(['engineer', 'partner'])('a store notification of the %s role', (role) => {
  async function createStoreNotification() {
    const user = await createUser(role);
    const link = role === 'engineer' ? { engineerId: user.id } : { partnerId: user.partnerId };
    const store = await createStore(link);
    const { id } = await createNotification(user, { targetType: 'store', targetId: store.id });
    return { user, store, id };
  }

  function unlinkStore({ id }) {
    return Store.update({ engineerId: null, partnerId: null }, { where: { id } });
  }

  it('is listed while the user has the store', async () => {
    const { user, id } = await createStoreNotification();

    expect(await getNotificationPage(user)).toMatchObject({ items: [{ id }], unreadCount: 1 });
  });

  it('leaves the list and the count when the user loses the store', async () => {
    const { user, store } = await createStoreNotification();

    await unlinkStore(store);

    expect(await getNotificationPage(user)).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('answers 404 when the user has lost the store', async () => {
    const { user, store, id } = await createStoreNotification();
    await unlinkStore(store);

    expect((await requestAs(user).post(`/notifications/${id}/read`)).status).toBe(404);
  });

  it('leaves the digest when the user loses the store', async () => {
    const { user, store } = await createStoreNotification();
    await unlinkStore(store);

    await runDigestTask(dependencies, { userId: user.id });

    expect(mailer.messages).toEqual([]);
  });
});

it.each([
  ['admin', ['bill', 'bill_list', 'contract', 'message', 'statement', 'store']],
  ['business', ['bill', 'contract', 'message', 'store']],
  ['engineer', ['message']],
  ['partner', ['message']],
])('shows a finance user who becomes %s only %j', async (role, expectedTargetTypes) => {
  const user = await createUser('finance');
  const bill = await createBill();
  const targets = [
    { targetType: 'bill', targetId: bill.id },
    { targetType: 'bill_list', targetParams: { kind: 'partner_share' } },
    { targetType: 'contract', targetId: bill.contractId },
    { targetType: 'statement', targetParams: { partnerId: (await createPartner()).id } },
    { targetType: 'store', targetId: (await createStore()).id },
    {},
  ];
  for (const target of targets) await createNotification(user, target);

  const partnerId = role === 'partner' ? (await createPartner()).id : null;
  await User.update({ role, partnerId }, { where: { id: user.id } });

  const { items } = await getNotificationPage(user);
  expect(items.map(({ targetType }) => targetType ?? 'message').sort()).toEqual(
    expectedTargetTypes,
  );
});

it("shows a partner the notifications about that partner's own records", async () => {
  const user = await createUser('partner');
  const { partnerId } = user;
  const bill = await createBill({ kind: 'partner_share', partnerId });
  await createNotification(user, { targetType: 'bill', targetId: bill.id });
  await createNotification(user, { targetType: 'contract', targetId: bill.contractId });
  await createNotification(user, { targetType: 'statement', targetParams: { partnerId } });

  expect((await getNotificationPage(user)).unreadCount).toBe(3);
});
