import { act, screen } from 'expo-router/testing-library';
import { markOffline } from '@/state/connectivity';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { renderApp, signInAs } from '../support/renderApp';
import { addStoreRoutes, buildStore } from './storeRoutes';

export async function openStore(role, storeValues = {}) {
  const api = signInAs(role);
  const store = buildStore(storeValues);
  const stores = [store];
  const timeline = addStoreRoutes(api, stores);
  const adapters = await renderApp(`/stores/${store.id}`);
  await screen.findByText('Details');
  return { api, store, stores, timeline, adapters };
}

export async function fillAdvanceDialog() {
  await pressButton('Advance to On-site survey');
  await fillFields({ Note: 'Power panel is in the basement.' });
  await pressButton('Camera');
}

export async function disconnectApi(api) {
  api.isReachable = false;
  act(markOffline);
  await advanceTime(0);
}

/** Waits for the next health check and the requests that follow it. */
export async function reconnectApi(api) {
  api.isReachable = true;
  await advanceTime(5_000);
  await advanceTime(10);
}
