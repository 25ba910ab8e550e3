import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type AuthenticationResult = 'authenticated' | 'failed' | 'noPasscode';

export interface DeviceLock {
  /** Asks for biometrics or the device passcode. A cancelled prompt is `failed`. Never rejects. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
}

export const phoneDeviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'authenticated' : 'failed';
    } catch {
      // Android rejects while the app has no foreground activity.
      return 'failed';
    }
  },
};
