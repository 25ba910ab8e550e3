import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { advanceTime } from './actions';

const listeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function emitAppState(state) {
  AppState.currentState = state;
  return act(async () => [...listeners].forEach((listener) => listener(state)));
}

/** Moves the app to the background, where no timer runs, and resumes it after `durationMs`. */
export async function suspendApp(durationMs) {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState('active');
  await advanceTime(10);
}
