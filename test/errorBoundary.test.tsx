import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { pressButton } from './support/actions';
import { buildClient } from './support/builders';
import { renderApp, signInAs } from './support/renderApp';

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

/** React cannot render an object, so this client makes the list throw. */
async function openListWithInvalidRow() {
  const api = signInAs('business');
  api.clients.push(buildClient({ name: { invalid: true } }));
  await renderApp('/clients');
  await screen.findByText('Something went wrong');
  return api;
}

it('shows a message instead of the error when a screen throws', async () => {
  await openListWithInvalidRow();

  expect(screen.getByText('Your records and drafts are safe.')).toBeOnTheScreen();
});

it('recovers on "Try again" although the invalid data was cached', async () => {
  const api = await openListWithInvalidRow();
  api.clients = [buildClient()];

  await pressButton('Try again');
  act(() => router.navigate('/clients'));

  expect(await screen.findByText('Sample Foods')).toBeOnTheScreen();
});
