import { Notification } from '../../src/db/models/Notification.ts';
import { signIn } from './factories.ts';
import { clock, requestAs } from './server.ts';

/** By default an unread system message whose text is the same in both languages. */
export async function createNotification(user, { title = 'Title', body = 'Body', ...values } = {}) {
  const notification = await Notification.create({
    userId: user.id,
    type: 'system',
    translations: { en: { title, body }, zh: { title, body } },
    at: clock.now,
    ...values,
  });
  return notification.get({ plain: true });
}

/** Returns the body of `GET /notifications`. It signs in again, because the clock may have moved. */
export async function getNotificationPage(user, query = {}) {
  const agent = requestAs(await signIn(user));
  return (await agent.get('/notifications').query(query).expect(200)).body;
}
