import { PRELOAD_DELAY_MS } from '@/hooks/usePreloadTabs';
import { signInWithContract } from './contracts/support';
import { addStoreRoutes, buildStore } from './stores/storeRoutes';
import { advanceTime } from './support/actions';
import { buildBill, buildBillPage, buildClient } from './support/builders';
import { renderApp } from './support/renderApp';

/** Two rounds of requests finish before the other tabs are preloaded. */
const LATENCY_MS = PRELOAD_DELAY_MS / 4;

function signInWithRecords(role) {
  const { api } = signInWithContract(role, { id: 'contract-id' });
  api.clients.push(buildClient({ id: 'client-id' }));
  api.bills.push(buildBill({ id: 'bill-id' }));
  api.addRoute('GET /bills', () => buildBillPage(api.bills));
  api.addRoute('GET /bills/unbilled-months', () => ({ months: [] }));
  api.addRoute('GET /periods', () => ({ closedThroughMonth: null }));
  addStoreRoutes(api, [buildStore({ id: 'store-id' })]);
  return api;
}

it.each([
  ['/clients/client-id', 'admin'],
  ['/stores/store-id', 'admin'],
  ['/contracts/contract-id', 'admin'],
  ['/contracts/new?storeId=store-id', 'admin'],
  ['/bills/bill-id', 'admin'],
  ['/reconciliation', 'finance'],
  ['/month-close', 'finance'],
  ['/shares', 'partner'],
])('%s sends all its requests before the first response', async (url, role) => {
  const api = signInWithRecords(role);
  api.latencyMs = LATENCY_MS;
  await renderApp(url);
  await advanceTime(LATENCY_MS + 10);
  const firstRoundRequests = api.requests.splice(0);

  await advanceTime(2 * LATENCY_MS);

  expect(firstRoundRequests).not.toEqual([]);
  expect(api.requests).toEqual([]);
});
