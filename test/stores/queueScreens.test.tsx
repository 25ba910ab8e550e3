import { screen } from 'expo-router/testing-library';
import { advanceTime, pressButton } from '../support/actions';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { disconnectApi, fillAdvanceDialog, openStore, reconnectApi } from './screenActions';
import { addStoreRoutes, buildStore } from './storeRoutes';

async function queueAdvance() {
  const scenario = await openStore('engineer');
  await disconnectApi(scenario.api);
  await fillAdvanceDialog();
  await pressButton('Confirm');
  return scenario;
}

describe('an offline stage change', () => {
  it('shows as pending in the timeline and the banner', async () => {
    await queueAdvance();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.getByText('1 to send')).toBeOnTheScreen();
  });

  it('can be followed by the next one', async () => {
    await queueAdvance();

    expect(screen.getByRole('button', { name: 'Advance to Survey report' })).toBeEnabled();
  });

  it('is sent on reconnect', async () => {
    const { api, store } = await queueAdvance();

    await reconnectApi(api);

    expect(store.stage).toBe(3);
    expect(screen.queryByText('1 to send')).toBeNull();
  });

  it('is sent by the sync button', async () => {
    const { api, store } = await queueAdvance();
    api.isReachable = true;

    await pressButton('Send now');

    expect(store.stage).toBe(3);
  });

  it('is still counted after a cold start with the server unreachable', async () => {
    const { adapters } = await queueAdvance();

    await restartApp(adapters);

    expect(await screen.findByText('1 to send')).toBeOnTheScreen();
  });

  it('makes Sign out ask first', async () => {
    const { adapters } = await queueAdvance();
    screen.unmount();
    await renderApp('/menu', adapters);

    await pressButton('Sign out');

    expect(screen.getByText('Sign out with unsent changes?')).toBeOnTheScreen();
  });
});

describe('a refused stage change', () => {
  it('can be posted as a comment after the store was moved', async () => {
    const { api, store, timeline } = await queueAdvance();
    api.changeRecord(store, { stage: 4 });
    await reconnectApi(api);

    await pressButton('Post as comment');
    await pressButton('Confirm');

    expect(timeline).toMatchObject([{ type: 'comment', body: 'Power panel is in the basement.' }]);
    expect(screen.queryByText('Not accepted')).toBeNull();
  });

  it('opens from the banner with its reason after the store was reassigned', async () => {
    const { api, stores } = await queueAdvance();
    stores.pop();
    await reconnectApi(api);
    await pressButton('Back');

    await pressButton('1 not accepted');

    expect(screen.getByText(/^This store is no longer assigned to you/)).toBeOnTheScreen();
    expect(screen.getByText('Power panel is in the basement.')).toBeOnTheScreen();
  });

  it('is discarded with its photos', async () => {
    const { api, store, adapters } = await queueAdvance();
    api.changeRecord(store, { stage: 4 });
    await reconnectApi(api);

    await pressButton('Discard');
    await pressButton('Confirm');

    expect(screen.queryByText('1 not accepted')).toBeNull();
    expect(adapters.photoPicker.storedPaths).toEqual([]);
  });
});

describe("an engineer's prefetch", () => {
  function buildComment(store) {
    const body = 'The side door opens at 9.';
    return {
      type: 'comment',
      id: 'comment-id',
      storeId: store.id,
      authorName: 'David',
      body,
      at: store.createdAt,
    };
  }

  it('makes a store and its timeline readable offline after sign-in', async () => {
    const api = signInAs('engineer');
    const store = buildStore();
    addStoreRoutes(api, [store]).push(buildComment(store));
    await renderApp();
    await screen.findByText('West Lake');
    await advanceTime(10);
    await disconnectApi(api);

    await pressButton(/West Lake/);

    expect(screen.getByText('Stage 2 of 8 · you act next')).toBeOnTheScreen();
    expect(screen.getByText('The side door opens at 9.')).toBeOnTheScreen();
  });

  it('runs again on reconnect', async () => {
    const api = signInAs('engineer');
    const store = buildStore();
    const timeline = addStoreRoutes(api, [store]);
    await renderApp();
    await screen.findByText('West Lake');
    await disconnectApi(api);
    timeline.push(buildComment(store));
    await advanceTime(60_000);
    await reconnectApi(api);
    await disconnectApi(api);

    await pressButton(/West Lake/);

    expect(screen.getByText('The side door opens at 9.')).toBeOnTheScreen();
  });
});
