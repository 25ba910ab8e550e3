import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakePushGateway } from '@/dev/FakePushGateway';
import { checkNotificationsInBackground } from '@/services/notifications/backgroundCheck';
import { endSession, useSession } from '@/state/session';
import { signInWithNotifications } from '../support/notifications';

let pushGateway;

beforeEach(async () => {
  await AsyncStorage.clear();
  pushGateway = new FakePushGateway();
  pushGateway.isBackgroundTaskEnabled = true;
});

function runCheck() {
  return checkNotificationsInBackground(pushGateway);
}

it('restores the stored session in a process that has rendered no screen', async () => {
  const notification = signInWithNotifications().addNotification();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSession.setState(useSession.getInitialState());
  await AsyncStorage.multiSet(storedEntries);
  jest.spyOn(useSession.persist, 'hasHydrated').mockReturnValueOnce(false);

  await runCheck();

  expect(pushGateway.shownMessages).toEqual([notification]);
});

it('alerts once when two checks overlap', async () => {
  signInWithNotifications().addNotification();

  await Promise.all([runCheck(), runCheck()]);

  expect(pushGateway.shownMessages).toHaveLength(1);
});

it('raises one summary for more than three new notifications', async () => {
  signInWithNotifications().addNotifications(4);

  await runCheck();

  expect(pushGateway.shownMessages).toMatchObject([{ title: '4 unread notifications' }]);
});

it('does not alert to a summarized notification that later enters the first page', async () => {
  const notifications = signInWithNotifications().addNotifications(12);
  await runCheck();

  notifications.at(-1).read = true;
  await runCheck();

  expect(pushGateway.shownMessages).toMatchObject([{ title: '12 unread notifications' }]);
});

it('alerts to a notification that is committed after a newer one', async () => {
  const { addNotification } = signInWithNotifications();
  addNotification({ at: '2026-03-01T02:00:05.000Z' });
  await runCheck();

  const olderNotification = addNotification({ at: '2026-03-01T02:00:00.000Z' });
  await runCheck();

  expect(pushGateway.shownMessages).toContainEqual(olderNotification);
});

it('still alerts when the stored alert history is corrupt', async () => {
  signInWithNotifications().addNotification();
  await AsyncStorage.setItem('pactbook.alertHistory.finance-id', '{');

  await runCheck();

  expect(pushGateway.shownMessages).toHaveLength(1);
});

it('raises no alert after alerts were turned off on another phone', async () => {
  const { api, addNotification } = signInWithNotifications();
  addNotification();
  api.user.notificationsEnabled = false;

  await runCheck();

  expect(pushGateway.shownMessages).toEqual([]);
});

it('raises no alert for a user who signs out during the request', async () => {
  const { api, addNotification } = signInWithNotifications();
  addNotification();
  api.addRoute('GET /me', () => {
    endSession('signedOut');
    return api.user;
  });
  jest.spyOn(pushGateway, 'showMessage');

  await expect(runCheck()).rejects.toThrow('has ended');

  expect(pushGateway.showMessage).not.toHaveBeenCalled();
});

it('sends no request without a session', async () => {
  const { api } = signInWithNotifications();
  endSession('signedOut');

  await runCheck();

  expect(api.requests).toEqual([]);
});

it('disables the task when the session has expired', async () => {
  signInWithNotifications().api.isSessionExpired = true;

  await expect(runCheck()).rejects.toThrow();

  expect(pushGateway.isBackgroundTaskEnabled).toBe(false);
});

it('keeps the task enabled when the server is unreachable', async () => {
  signInWithNotifications().api.isReachable = false;

  await expect(runCheck()).rejects.toThrow();

  expect(pushGateway.isBackgroundTaskEnabled).toBe(true);
});
