import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { phoneDeviceLock } from '@/services/device/deviceLock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue({ success: true });
});

it('prompts with the message and leaves the passcode fallback enabled', async () => {
  await phoneDeviceLock.authenticate('解锁合账');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: '解锁合账' });
});

it.each([
  ['BIOMETRIC_STRONG', 'authenticated'],
  ['SECRET', 'authenticated'],
  ['NONE', 'noPasscode'],
])('at the security level %s returns "%s"', async (levelName, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await phoneDeviceLock.authenticate('Unlock')).toBe(expectedResult);
});

it.each(['user_cancel', 'lockout', 'not_available'])('returns "failed" for %s', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await phoneDeviceLock.authenticate('Unlock')).toBe('failed');
});

it('returns "failed" if the native module rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await phoneDeviceLock.authenticate('Unlock')).toBe('failed');
});
