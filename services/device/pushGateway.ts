import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { registerDeviceToken, type DeviceToken } from '@/services/api/notifications';
import { pushMessageSchema, type PushMessage } from '@/services/notifications/pushMessage';

export type MessageHandler = (message: PushMessage) => void;

/** The phone's alerts. No vendor sends remote push: the app polls and calls `showMessage`. */
export interface PushGateway {
  /** Prompts unless the user has already decided, and returns whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  /** Returns null if the phone has no token, as on Android without Firebase. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Stores `token` on the server for the signed-in user. */
  register(token: DeviceToken): Promise<void>;
  /** Subscribes to messages that arrive while the app is open. Returns the unsubscribe function. */
  onMessage(handler: MessageHandler): () => void;
  /** Like `onMessage`, for alerts that the user presses, including one that started the app. */
  onMessagePress(handler: MessageHandler): () => void;
  /** Raises a local alert. Without permission it does nothing. */
  showMessage(message: PushMessage): Promise<void>;
  dismissMessage(id: string): Promise<void>;
  dismissAllMessages(): Promise<void>;
  setBackgroundTaskEnabled(isEnabled: boolean): Promise<void>;
}

const ANDROID_CHANNEL_ID = 'notifications';
const BACKGROUND_TASK_NAME = 'pactbook.checkNotifications';
/** Android's minimum. Both systems decide the actual interval. */
const BACKGROUND_INTERVAL_MINUTES = 15;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent alert.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function dispatchMessage({ request }: Notifications.Notification, handler: MessageHandler): void {
  const messageJson = request.content.data?.messageJson;
  if (typeof messageJson !== 'string') return;
  const message = pushMessageSchema.safeParse(JSON.parse(messageJson)).data;
  if (message) handler(message);
}

// Only getExpoPushTokenAsync and setAutoServerRegistrationEnabledAsync make expo-notifications
// contact Expo's push service. This adapter must call neither.
export const phonePushGateway: PushGateway = {
  async requestPermission() {
    // Android 13 and later show the prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: t('notifications.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getDeviceToken() {
    const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (deviceToken?.type !== 'ios' && deviceToken?.type !== 'android') return null;
    return { token: deviceToken.data, platform: deviceToken.type };
  },

  register: registerDeviceToken,

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      dispatchMessage(notification, handler),
    );
    return () => subscription.remove();
  },

  onMessagePress(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscriber would receive the same response.
      Notifications.clearLastNotificationResponse();
      dispatchMessage(response.notification, handler);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async showMessage(message) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: {
        title: message.title,
        body: message.body,
        sound: true,
        data: { messageJson: JSON.stringify(message) },
      },
      // Delivers at once. iOS ignores the channel.
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },

  dismissMessage: (id) => Notifications.dismissNotificationAsync(id),
  dismissAllMessages: () => Notifications.dismissAllNotificationsAsync(),

  setBackgroundTaskEnabled(isEnabled) {
    if (!isEnabled) return BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME);
    return BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_INTERVAL_MINUTES,
    });
  },
};

/** Must be called at the entry point's module scope: a background start renders no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
    runTask().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}
