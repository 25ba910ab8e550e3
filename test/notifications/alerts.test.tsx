import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { POLL_INTERVAL_MS } from '@/hooks/useNotifications';
import { advanceTime, pressButton } from '../support/actions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { signInWithNotifications } from '../support/notifications';
import { renderApp, restartApp } from '../support/renderApp';

const BILL_TARGET = { targetType: 'bill', targetId: 'bill-id' };
const DEVICE_TOKEN = { token: 'device-token', platform: 'ios' };

/** Starts the app with `gatewayValues` set on its fake gateway, and returns that gateway. */
async function startApp(initialUrl = '/menu', gatewayValues = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.pushGateway, gatewayValues);
  await renderApp(initialUrl, adapters);
  await advanceTime(10);
  return adapters.pushGateway;
}

async function startAppFromAlert(message) {
  const adapters = createFakeAdapters();
  adapters.pushGateway.pressMessage(message);
  await renderApp('/', adapters);
  await advanceTime(10);
}

async function pressAlert(pushGateway, message) {
  act(() => pushGateway.pressMessage(message));
  await advanceTime(10);
}

function waitForPoll() {
  return advanceTime(POLL_INTERVAL_MS + 10);
}

async function setAlertsEnabled(isEnabled) {
  fireEvent(
    await screen.findByLabelText('Phone alerts and daily e-mail'),
    'valueChange',
    isEnabled,
  );
  await advanceTime(10);
}

describe('raising alerts', () => {
  it('alerts once to a notification that stays unread across polls', async () => {
    const { addNotification } = signInWithNotifications();
    const firstNotification = addNotification();
    const pushGateway = await startApp();

    const secondNotification = addNotification();
    await waitForPoll();

    expect(pushGateway.shownMessages).toEqual([firstNotification, secondNotification]);
  });

  it('does not repeat an alert after a restart', async () => {
    signInWithNotifications().addNotification();
    await startApp();

    const { pushGateway } = await restartApp(createFakeAdapters());
    await waitForPoll();

    expect(pushGateway.shownMessages).toEqual([]);
  });

  it('checks when the app returns to the foreground', async () => {
    const { addNotification } = signInWithNotifications();
    const pushGateway = await startApp();
    focusManager.setFocused(false);
    const notification = addNotification();

    focusManager.setFocused(true);
    await advanceTime(10);

    expect(pushGateway.shownMessages).toEqual([notification]);
  });

  it('holds alerts while the permission prompt is open', async () => {
    signInWithNotifications().addNotification();
    const requestPermission = () => new Promise((resolve) => setTimeout(resolve, 5_000, true));
    const pushGateway = await startApp('/menu', { requestPermission });
    expect(pushGateway.shownMessages).toHaveLength(0);

    await advanceTime(5_000);

    expect(pushGateway.shownMessages).toHaveLength(1);
  });

  it.each([
    ['permission is denied', { isPermissionGranted: false }],
    ['the alert fails', { showMessage: () => Promise.reject(new Error('Native failure')) }],
  ])('lists the notification when %s', async (_description, gatewayValues) => {
    signInWithNotifications().addNotification();

    await startApp('/notifications', gatewayValues);

    expect(await screen.findByText('Office closed')).toBeOnTheScreen();
  });

  it('dismisses the alert of a notification that is read in the list', async () => {
    signInWithNotifications().addNotification();
    const pushGateway = await startApp('/notifications');

    await pressButton(/Office closed/);

    expect(pushGateway.shownMessages).toEqual([]);
  });
});

describe('device setup', () => {
  it('registers the device token', async () => {
    signInWithNotifications();

    const pushGateway = await startApp('/menu', { deviceToken: DEVICE_TOKEN });

    expect(pushGateway.registeredTokens).toEqual([DEVICE_TOKEN]);
  });

  it('enables the background task on a phone without a device token', async () => {
    signInWithNotifications();

    const pushGateway = await startApp('/menu', { deviceToken: null });

    expect(pushGateway).toMatchObject({ registeredTokens: [], isBackgroundTaskEnabled: true });
  });

  it('clears the alerts and the background task at sign-out', async () => {
    signInWithNotifications().addNotification();
    const pushGateway = await startApp();

    await pressButton('Sign out');

    expect(pushGateway).toMatchObject({ shownMessages: [], isBackgroundTaskEnabled: false });
  });
});

describe('the Settings toggle', () => {
  it('prevents the permission prompt and every alert while it is off', async () => {
    signInWithNotifications('finance', { notificationsEnabled: false }).addNotification();

    const pushGateway = await startApp();

    expect(pushGateway).toMatchObject({ permissionRequestCount: 0, shownMessages: [] });
  });

  it('stops the background task when it is turned off', async () => {
    signInWithNotifications();
    const pushGateway = await startApp('/settings');

    await setAlertsEnabled(false);

    expect(pushGateway.isBackgroundTaskEnabled).toBe(false);
  });

  it('alerts only to later notifications when it is turned on', async () => {
    const { addNotification } = signInWithNotifications('finance', { notificationsEnabled: false });
    addNotification();
    const pushGateway = await startApp('/settings');

    await setAlertsEnabled(true);
    const laterNotification = addNotification();
    await waitForPoll();

    expect(pushGateway.shownMessages).toEqual([laterNotification]);
  });
});

describe('pressing an alert', () => {
  it('opens its record', async () => {
    const notification = signInWithNotifications().addNotification(BILL_TARGET);

    await pressAlert(await startApp(), notification);

    expect(screen).toHavePathname('/bills/bill-id');
  });

  it('marks its notification as read', async () => {
    const notification = signInWithNotifications().addNotification(BILL_TARGET);

    await pressAlert(await startApp(), notification);

    expect(notification.read).toBe(true);
  });

  it('opens the list from another screen if it has no record', async () => {
    const notification = signInWithNotifications().addNotification();
    const pushGateway = await startApp();
    await pressButton('Settings');

    await pressAlert(pushGateway, notification);

    expect(screen).toHavePathname('/notifications');
  });

  it("ignores another user's alert", async () => {
    const notification = signInWithNotifications().addNotification(BILL_TARGET);

    await pressAlert(await startApp(), { ...notification, userId: 'other-user-id' });

    expect(screen).toHavePathname('/menu');
  });

  it.each([
    ['/bills/bill-id', BILL_TARGET],
    ['/notifications', {}],
  ])('opens %s from a cold start', async (expectedPathname, target) => {
    await startAppFromAlert(signInWithNotifications().addNotification(target));

    expect(screen).toHavePathname(expectedPathname);
  });

  it('leads back to the home screen after a cold start', async () => {
    await startAppFromAlert(signInWithNotifications().addNotification(BILL_TARGET));

    await pressButton('Back');

    expect(screen).toHavePathname('/reconciliation');
  });
});
