import { screen } from 'expo-router/testing-library';
import { HEALTH_CHECK_INTERVAL_MS } from '@/hooks/useConnectivityMonitor';
import { advanceTime, pressButton } from '../support/actions';
import { renderApp, restartApp, signInAs } from '../support/renderApp';

/** Returns the server's periods after the month was closed. */
async function closeMonthWithLostResponse(role = 'admin') {
  const api = signInAs(role);
  const periods = { closedThroughMonth: null };
  api.addRoute('GET /periods', () => periods);
  api.addRoute('POST /periods/:id/close', ({ id }) => {
    periods.closedThroughMonth = id;
  });
  await renderApp('/month-close?month=2026-03&dialog=close');
  api.dropsNextWriteResponse = true;
  await pressButton('Confirm');
  return periods;
}

it('closes a month again that was reopened after a close whose response was lost', async () => {
  const periods = await closeMonthWithLostResponse();
  periods.closedThroughMonth = null;
  await restartApp();

  await pressButton('Confirm');

  expect(periods.closedThroughMonth).toBe('2026-03');
});

it("keeps the close dialog's title when a refetch shows the month as closed", async () => {
  await closeMonthWithLostResponse();

  await advanceTime(HEALTH_CHECK_INTERVAL_MS);
  await screen.findByRole('button', { name: /^Reopen/ });

  expect(screen.getByRole('heading', { name: /^Close March 2026/ })).toBeOnTheScreen();
});

it("keeps finance's close dialog open when a refetch shows the month as closed", async () => {
  await closeMonthWithLostResponse('finance');

  await advanceTime(HEALTH_CHECK_INTERVAL_MS);
  await screen.findByText('Closed');

  expect(screen.getByRole('heading', { name: /^Close March 2026/ })).toBeOnTheScreen();
});
