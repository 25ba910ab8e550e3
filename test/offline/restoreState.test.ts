import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePreferences } from '@/state/preferences';
import { restoreState } from '@/state/restoreState';

it('has loaded the app lock when it resolves, even if a second call overlaps it', async () => {
  jest.useFakeTimers();
  const storedJson = JSON.stringify({ version: 1, state: { isAppLockEnabled: true } });
  // Native storage answers one read after another.
  let delayMs = 0;
  AsyncStorage.getItem.mockImplementation(() => {
    delayMs += 10;
    return new Promise((resolve) => setTimeout(() => resolve(storedJson), delayMs));
  });

  const preferences = restoreState().then(usePreferences.getState);
  void restoreState();
  await jest.runAllTimersAsync();

  expect(await preferences).toMatchObject({ isAppLockEnabled: true });
});
