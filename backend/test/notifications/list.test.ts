import { expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { createNotification, getNotificationPage } from '../support/notifications.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

it('requires a token', async () => {
  expect((await requestAs().get('/notifications')).status).toBe(401);
});

it('lists the newest notification first', async () => {
  const user = await createUser('engineer');
  await createNotification(user, { title: 'Older' });
  clock.advanceTime({ minutes: 1 });
  await createNotification(user, { title: 'Newer' });

  const { items } = await getNotificationPage(user);

  expect(items).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

it('pages through notifications that have the same time', async () => {
  const user = await createUser('finance');
  for (const title of ['A', 'B', 'C']) await createNotification(user, { title });

  const firstPage = await getNotificationPage(user, { limit: 2 });
  const secondPage = await getNotificationPage(user, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ title: 'C' }, { title: 'B' }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'A' }], nextCursor: null });
});

it('counts the unread notifications of all pages', async () => {
  const user = await createUser('finance');
  for (const read of [false, false, true]) await createNotification(user, { read });

  expect((await getNotificationPage(user, { limit: 1 })).unreadCount).toBe(2);
});

it.each([true, false])('filters by unread=%s', async (unread) => {
  const user = await createUser('finance');
  for (const read of [false, true]) await createNotification(user, { read });

  expect((await getNotificationPage(user, { unread })).items).toMatchObject([{ read: !unread }]);
});

it('shows an old notification in the language that the user has changed to', async () => {
  const user = await createUser('finance', { language: 'en' });
  await createNotification(user, {
    translations: { en: { title: 'Title', body: 'Body' }, zh: { title: '标题', body: '正文' } },
  });

  await requestAs(user).patch('/me').send({ language: 'zh' });

  expect((await getNotificationPage(user)).items).toMatchObject([{ title: '标题', body: '正文' }]);
});

it('marks one notification as read', async () => {
  const user = await createUser('partner');
  const { id } = await createNotification(user);
  await createNotification(user);

  const response = await requestAs(user).post(`/notifications/${id}/read`);

  expect(response.body).toMatchObject({ id, read: true });
  expect((await getNotificationPage(user)).unreadCount).toBe(1);
});

it('accepts marking a notification that is already read', async () => {
  const user = await createUser('partner');
  const { id } = await createNotification(user, { read: true });

  expect((await requestAs(user).post(`/notifications/${id}/read`)).status).toBe(200);
});

it("answers 404 to marking another user's notification", async () => {
  const { id } = await createNotification(await createUser('finance'));

  const response = await requestAs(await createUser('admin')).post(`/notifications/${id}/read`);

  expect(response.status).toBe(404);
});

it('marks all notifications as read for the signed-in user only', async () => {
  const user = await createUser('finance');
  const otherUser = await createUser('finance');
  for (const recipient of [user, user, otherUser]) await createNotification(recipient);

  const response = await requestAs(user).post('/notifications/read-all');

  expect(response.status).toBe(204);
  expect((await getNotificationPage(user)).unreadCount).toBe(0);
  expect((await getNotificationPage(otherUser)).unreadCount).toBe(1);
});
