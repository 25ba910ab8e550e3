import { Image } from 'expo-image';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { HEALTH_CHECK_INTERVAL_MS } from '@/hooks/useConnectivityMonitor';
import { PRELOAD_DELAY_MS } from '@/hooks/usePreloadTabs';
import { CACHE_FILE_NAME } from '@/services/offline/QueryStorage';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { suspendApp } from '../support/appLifecycle';
import { buildClient } from '../support/builders';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildPage, FakeProblem } from '../support/FakeApi';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { openClientList } from './support';

async function readCacheFile({ openDatabase }) {
  const database = await openDatabase(CACHE_FILE_NAME);
  return JSON.stringify(await database.getAllAsync('SELECT * FROM cached_queries'));
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await advanceTime(10);
}

function refuseRoute(api, signature, status, code) {
  api.addRoute(signature, () => Promise.reject(new FakeProblem(status, code)));
}

describe('a cold start', () => {
  it('shows the saved list before any response', async () => {
    const { api, adapters } = await openClientList();
    api.latencyMs = 5_000;

    await restartApp(adapters, '/clients');

    expect(screen.getByText('Sample Foods')).toBeOnTheScreen();
  });

  it('refreshes the saved list', async () => {
    const { api, client, adapters } = await openClientList();
    api.changeRecord(client, { name: 'Renamed Foods' });

    await restartApp(adapters, '/clients');

    expect(await screen.findByText('Renamed Foods')).toBeOnTheScreen();
  });

  it('shows a saved record after an hour with the server unreachable', async () => {
    const { api, client, adapters } = await openClientList();
    await navigateTo(`/clients/${client.id}`);
    api.isReachable = false;
    await restartApp(adapters);
    await advanceTime(3_600_000);

    await navigateTo(`/clients/${client.id}`);

    expect(screen.getByText('18 Lake Road')).toBeOnTheScreen();
  });

  it('works online if the cache file cannot be opened', async () => {
    signInAs('business').clients.push(buildClient());
    const adapters = createFakeAdapters();
    const openDatabase = (fileName) =>
      fileName === CACHE_FILE_NAME
        ? Promise.reject(new Error('disk I/O error'))
        : adapters.openDatabase(fileName);

    await renderApp('/clients', { ...adapters, openDatabase });

    expect(await screen.findByText('Sample Foods')).toBeOnTheScreen();
  });
});

describe('prefetching', () => {
  it('makes a list that was never opened available offline', async () => {
    const api = signInAs('business');
    api.clients.push(buildClient());
    const adapters = await renderApp();
    await advanceTime(PRELOAD_DELAY_MS);
    api.isReachable = false;

    await restartApp(adapters, '/clients');

    expect(screen.getByText('Sample Foods')).toBeOnTheScreen();
  });

  it('leaves the home screen in focus, with nothing to go back to', async () => {
    signInAs('business');
    await renderApp();

    await advanceTime(PRELOAD_DELAY_MS);

    expect(screen).toHavePathname('/overview');
    expect(router.canGoBack()).toBe(false);
  });

  it('resumes after a reconnect', async () => {
    const api = signInAs('business');
    api.clients.push(buildClient());
    api.isReachable = false;
    const adapters = await renderApp();
    await advanceTime(PRELOAD_DELAY_MS);

    api.isReachable = true;
    await advanceTime(HEALTH_CHECK_INTERVAL_MS);

    expect(await readCacheFile(adapters)).toContain('Sample Foods');
  });
});

describe('the end of a session', () => {
  it('clears the records on sign-out', async () => {
    const { adapters } = await openClientList();
    await navigateTo('/menu');

    await pressButton('Sign out');

    expect(await readCacheFile(adapters)).toBe('[]');
  });

  it('clears the records on a 401', async () => {
    const { api, adapters } = await openClientList();
    api.isSessionExpired = true;

    await suspendApp(60_000);

    expect(await readCacheFile(adapters)).toBe('[]');
  });

  it.each(['clearMemoryCache', 'clearDiskCache'])('calls Image.%s', async (methodName) => {
    await openClientList();
    await navigateTo('/menu');
    const clearCache = jest.spyOn(Image, methodName).mockClear();

    await pressButton('Sign out');

    expect(clearCache).toHaveBeenCalledTimes(1);
  });

  it('does not save a response that arrives after sign-out', async () => {
    const { api, client, adapters } = await openClientList();
    api.latencyMs = 500;
    await navigateTo(`/clients/${client.id}`);
    await navigateTo('/settings');

    await pressButton('Sign out');
    await advanceTime(500);

    expect(await readCacheFile(adapters)).toBe('[]');
  });

  it("never shows the next user the previous user's list", async () => {
    await openClientList();
    await navigateTo('/menu');
    await pressButton('Sign out');
    await act(async () => Object.assign(signInAs('admin'), { isReachable: false }));

    await navigateTo('/clients');

    expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});

it("drops the saved records when the user's role changes", async () => {
  const { api, adapters } = await openClientList();
  await navigateTo('/menu');
  api.user.role = 'engineer';
  refuseRoute(api, 'GET /clients', 403, 'forbidden');

  await suspendApp(60_000);

  expect(await readCacheFile(adapters)).not.toContain('Sample Foods');
});

describe.each([
  [403, 'forbidden', /^Not permitted/],
  [404, 'not_found', /^This record no longer exists/],
])('a %i for a cached record', (status, code, expectedMessage) => {
  async function revokeOpenClient() {
    const { api, client, adapters } = await openClientList();
    api.addRoute('GET /clients/:id/history', () => buildPage([]));
    await navigateTo(`/clients/${client.id}`);
    await navigateTo(`/clients/${client.id}/edit`);
    refuseRoute(api, '(?:GET|PATCH) /clients/:id', status, code);
    return { client, adapters };
  }

  it('replaces the record on the screen with the reason', async () => {
    await revokeOpenClient();

    await suspendApp(60_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Sample Foods')).toBeNull();
  });

  it('removes the record, its history and its list row from storage', async () => {
    const { client, adapters } = await revokeOpenClient();

    await suspendApp(60_000);

    expect(await readCacheFile(adapters)).not.toContain(client.id);
  });

  it('removes the record when a write gets the refusal', async () => {
    const { client, adapters } = await revokeOpenClient();
    await fillFields({ 'Contact name': 'Zhao Min' });

    await pressButton('Save');

    expect(await readCacheFile(adapters)).not.toContain(client.id);
  });
});
