import type { DeviceToken } from '@/services/api/notifications';
import type { MessageHandler, PushGateway } from '@/services/device/pushGateway';
import type { PushMessage } from '@/services/notifications/pushMessage';

/** An in-memory notification tray. `emitMessage` and `pressMessage` script its events. */
export class FakePushGateway implements PushGateway {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  deviceToken: DeviceToken | null = null;
  registeredTokens: DeviceToken[] = [];
  shownMessages: PushMessage[] = [];
  isBackgroundTaskEnabled = false;

  private readonly messageHandlers = new Set<MessageHandler>();
  private readonly pressHandlers = new Set<MessageHandler>();
  private launchMessage: PushMessage | undefined;

  /** Simulates a message that arrives while the app is open. */
  emitMessage(message: PushMessage): void {
    for (const handler of this.messageHandlers) handler(message);
  }

  /** Simulates a press on an alert. Before the app has subscribed, that is a cold start. */
  pressMessage(message: PushMessage): void {
    if (this.pressHandlers.size === 0) this.launchMessage = message;
    for (const handler of this.pressHandlers) handler(message);
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async getDeviceToken(): Promise<DeviceToken | null> {
    return this.deviceToken;
  }

  async register(token: DeviceToken): Promise<void> {
    this.registeredTokens.push(token);
  }

  onMessage(handler: MessageHandler): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onMessagePress(handler: MessageHandler): () => void {
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = undefined;
    this.pressHandlers.add(handler);
    return () => this.pressHandlers.delete(handler);
  }

  async showMessage(message: PushMessage): Promise<void> {
    if (this.isPermissionGranted) this.shownMessages.push(message);
  }

  async dismissMessage(id: string): Promise<void> {
    this.shownMessages = this.shownMessages.filter((message) => message.id !== id);
  }

  async dismissAllMessages(): Promise<void> {
    this.shownMessages = [];
  }

  async setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
    this.isBackgroundTaskEnabled = isEnabled;
  }
}
