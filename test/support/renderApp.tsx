import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AdaptersContext } from '@/context/AdaptersContext';
import { configureApi } from '@/services/api/httpClient';
import { PERSISTED_STORES } from '@/state/restoreState';
import { startSession } from '@/state/session';
import { buildProfile } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { FakeApi } from './FakeApi';

function clearMemoryState() {
  for (const store of PERSISTED_STORES) store.setState(store.getInitialState());
  onlineManager.setOnline(true);
}

beforeEach(() => {
  // Screens show today's date and omit the current year, so no test may see the real clock.
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00+08:00') });
  clearMemoryState();
});

/** Stores a session for a user with `role`, and returns the API that answers that user. */
export function signInAs(role, profileValues = {}) {
  const api = new FakeApi(buildProfile(role, profileValues));
  configureApi({ baseURL: 'http://localhost', adapter: api.adapter });
  startSession({ token: `${api.user.id}-token`, user: { ...api.user } });
  return api;
}

/** Renders the whole app at `initialUrl` and returns its fake adapters. */
export async function renderApp(initialUrl = '/', adapters = createFakeAdapters()) {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return adapters;
}

/**
 * Simulates an app kill and a cold start: only what was in storage at the kill survives.
 * The SQLite files belong to `adapters`, so pass the earlier ones to keep them.
 */
export async function restartApp(adapters?, initialUrl = '/') {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  clearMemoryState();
  await AsyncStorage.multiSet(storedEntries);
  return renderApp(initialUrl, adapters);
}
