import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { HEALTH_CHECK_INTERVAL_MS } from '@/hooks/useConnectivityMonitor';
import { advanceTime } from '../support/actions';
import { FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';
import { openClientList } from './support';

async function disconnectNetwork(api) {
  api.isReachable = false;
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected: false }));
}

async function reconnectNetwork(api) {
  api.isReachable = true;
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);
}

it("points NetInfo's probe at the app's own server", async () => {
  await openClientList();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://localhost/health' }),
  );
});

describe('the "Offline" banner', () => {
  it('appears with the time of the last sync when NetInfo reports no connection', async () => {
    const { api } = await openClientList();

    await disconnectNetwork(api);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it('appears after a network failure', async () => {
    signInAs('business').isReachable = false;

    await renderApp('/clients');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('appears when a request has had no answer for 10 seconds', async () => {
    signInAs('business').latencyMs = Infinity;
    await renderApp('/clients');
    await advanceTime(9_999);
    expect(screen.queryByText('Offline')).toBeNull();

    await advanceTime(1);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('disappears when /health answers', async () => {
    const { api } = await openClientList();
    await disconnectNetwork(api);

    await reconnectNetwork(api);

    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('stays while /health answers 503', async () => {
    const { api } = await openClientList();
    api.addRoute('GET /health', () => Promise.reject(new FakeProblem(503, 'service_unavailable')));
    await disconnectNetwork(api);

    await reconnectNetwork(api);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

it('sends no health check while the previous one is in flight', async () => {
  const { api } = await openClientList();
  const handleHealthCheck = jest.fn(() => new Promise(() => {}));
  api.addRoute('GET /health', handleHealthCheck);
  await disconnectNetwork(api);
  await reconnectNetwork(api);

  await advanceTime(2 * HEALTH_CHECK_INTERVAL_MS);

  expect(handleHealthCheck).toHaveBeenCalledTimes(1);
});

it('refetches the open list after a reconnect', async () => {
  const { api, client } = await openClientList();
  await disconnectNetwork(api);
  api.changeRecord(client, { name: 'Renamed Foods' });

  await reconnectNetwork(api);

  expect(await screen.findByText('Renamed Foods')).toBeOnTheScreen();
});

describe('an offline list', () => {
  it('says that a new search is not saved on the phone', async () => {
    const { api } = await openClientList();
    await disconnectNetwork(api);

    fireEvent.changeText(screen.getByPlaceholderText('Name, contact or phone'), 'tea');

    expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });

  it('says that a new filter is not saved on the phone', async () => {
    const { api } = await openClientList();
    await disconnectNetwork(api);

    fireEvent.press(screen.getByText('Terminated'));

    expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });

  it('ends a pull to refresh at once and keeps its rows', async () => {
    const { api } = await openClientList();
    await disconnectNetwork(api);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(10);

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
    expect(screen.getByText('Sample Foods')).toBeOnTheScreen();
  });
});
