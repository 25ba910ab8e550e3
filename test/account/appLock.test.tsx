import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { setAppLockEnabled, usePreferences } from '@/state/preferences';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { suspendApp } from '../support/appLifecycle';
import { buildBill } from '../support/builders';
import { renderApp, restartApp, signInAs } from '../support/renderApp';

const LOCKED_TITLE = 'Pactbook is locked';
const FIFTEEN_MINUTES_MS = 900_000;

/** Starts the app with the lock on and unlocks it. Later prompts fail. */
async function openUnlockedApp(url = '/settings') {
  signInAs('admin').bills.push(buildBill({ id: 'bill-id' }));
  setAppLockEnabled(true);
  const adapters = await renderApp(url);
  adapters.deviceLock.result = 'failed';
  return adapters;
}

async function openSettings(authenticationResult) {
  signInAs('admin');
  const adapters = await renderApp('/settings');
  adapters.deviceLock.result = authenticationResult;
  return adapters;
}

async function setSwitch(value) {
  fireEvent(screen.getByLabelText('App lock'), 'valueChange', value);
  await advanceTime(10);
}

describe('the setting', () => {
  it('is off by default', async () => {
    const { deviceLock } = await openSettings('failed');

    await suspendApp(FIFTEEN_MINUTES_MS);

    expect(deviceLock.promptCount).toBe(0);
  });

  it('locks the next cold start once it is on', async () => {
    const adapters = await openSettings('authenticated');
    await setSwitch(true);
    adapters.deviceLock.result = 'failed';

    await restartApp(adapters, '/settings');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('stays off on a phone without a passcode', async () => {
    await openSettings('noPasscode');

    await setSwitch(true);

    expect(screen.getByText(/^App lock needs a phone passcode/)).toBeOnTheScreen();
    expect(usePreferences.getState().isAppLockEnabled).toBe(false);
  });

  it('stays on if authentication fails', async () => {
    await openUnlockedApp();

    await setSwitch(false);
    await suspendApp(FIFTEEN_MINUTES_MS);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('time in the background', () => {
  it('does not lock just before 15 minutes', async () => {
    await openUnlockedApp();

    await suspendApp(FIFTEEN_MINUTES_MS - 1);

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  it('locks at 15 minutes', async () => {
    await openUnlockedApp();

    await suspendApp(FIFTEEN_MINUTES_MS);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('locks if the clock was set back', async () => {
    await openUnlockedApp();

    await suspendApp(-60_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});

it('keeps an open form mounted until it is unlocked', async () => {
  const { deviceLock } = await openUnlockedApp('/clients/new');
  await fillFields({ 'Client name': '百味茶饮' });
  await suspendApp(FIFTEEN_MINUTES_MS);
  deviceLock.result = 'authenticated';

  await pressButton('Unlock');

  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('百味茶饮');
  expect(screen.queryByText('Your unsaved changes were restored.')).toBeNull();
});

it('covers an open dialog from inside its modal', async () => {
  await openUnlockedApp('/bills/bill-id');
  await pressButton('Record payment');

  await suspendApp(FIFTEEN_MINUTES_MS);

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText(LOCKED_TITLE, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('can be turned off from the lock screen after the passcode was removed', async () => {
  const { deviceLock } = await openUnlockedApp();
  deviceLock.result = 'noPasscode';
  await suspendApp(FIFTEEN_MINUTES_MS);

  await pressButton('Turn off app lock');

  expect(screen.getByText('Settings')).toBeOnTheScreen();
  expect(usePreferences.getState().isAppLockEnabled).toBe(false);
});
