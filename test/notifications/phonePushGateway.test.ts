import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineBackgroundTask, phonePushGateway } from '@/services/device/pushGateway';
import { signInAs } from '../support/renderApp';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');
// An automatic mock would load the package, and jest-expo lacks its Android channel modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

const MESSAGE = {
  id: 'notification-id',
  userId: 'finance-id',
  title: 'Received ¥4,000.00',
  body: 'Sample Foods · HT-001',
  targetType: 'bill',
  targetId: 'bill-id',
  targetParams: null,
};

function buildNativeNotification(data = { messageJson: JSON.stringify(MESSAGE) }) {
  return { request: { content: { data } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

describe('permission', () => {
  it.each([GRANTED, DENIED])('returns granted=$granted from the prompt', async (answer) => {
    Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    Notifications.requestPermissionsAsync.mockResolvedValue(answer);

    expect(await phonePushGateway.requestPermission()).toBe(answer.granted);
  });

  it('does not prompt after a final denial', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    await phonePushGateway.requestPermission();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates a channel on Android only', async () => {
    await phonePushGateway.requestPermission();

    const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('the device token', () => {
  beforeEach(() => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  });

  it("is registered with the app's own server", async () => {
    const api = signInAs('finance');
    api.addRoute('PUT /me/device-token', () => undefined);

    await phonePushGateway.register(await phonePushGateway.getDeviceToken());

    expect(api.requests).toMatchObject([{ body: { token: 'token', platform: Platform.OS } }]);
  });

  it("is read without Expo's push service", async () => {
    await phonePushGateway.getDeviceToken();

    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    expect(Notifications.setAutoServerRegistrationEnabledAsync).not.toHaveBeenCalled();
  });

  it('is null when the native call fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

    expect(await phonePushGateway.getDeviceToken()).toBeNull();
  });
});

describe('messages', () => {
  it('schedules a local notification that carries the message', async () => {
    await phonePushGateway.showMessage(MESSAGE);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: MESSAGE.id,
      content: { title: MESSAGE.title, data: { messageJson: JSON.stringify(MESSAGE) } },
    });
  });

  it('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    await phonePushGateway.showMessage(MESSAGE);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('passes a received message to the onMessage handler', () => {
    const handler = jest.fn();
    phonePushGateway.onMessage(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener(buildNativeNotification());

    expect(handler).toHaveBeenCalledWith(MESSAGE);
  });

  it.each([{}, { messageJson: '{"id":1}' }])('ignores a notification with the data %j', (data) => {
    const handler = jest.fn();
    phonePushGateway.onMessage(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener(buildNativeNotification(data));

    expect(handler).not.toHaveBeenCalled();
  });

  it('passes a pressed message to the onMessagePress handler', () => {
    const handler = jest.fn();
    phonePushGateway.onMessagePress(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener({ notification: buildNativeNotification() });

    expect(handler).toHaveBeenCalledWith(MESSAGE);
  });

  it('consumes the response that started the app', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNativeNotification(),
    });

    phonePushGateway.onMessagePress(handler);

    expect(handler).toHaveBeenCalledWith(MESSAGE);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('the background task', () => {
  it('is registered and unregistered under its defined name', async () => {
    defineBackgroundTask(jest.fn());
    const [taskName] = TaskManager.defineTask.mock.lastCall;

    await phonePushGateway.setBackgroundTaskEnabled(true);
    await phonePushGateway.setBackgroundTaskEnabled(false);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });

  it('reports a failed check to the system', async () => {
    defineBackgroundTask(() => Promise.reject(new Error('Network Error')));
    const [, executeTask] = TaskManager.defineTask.mock.lastCall;

    expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});
