import { screen } from 'expo-router/testing-library';
import { advanceTime } from './support/actions';
import { buildClient } from './support/builders';
import { renderApp, signInAs } from './support/renderApp';

it('mounts fewer than 60 rows of a list of 5,000', async () => {
  const api = signInAs('business');
  api.clients = Array.from({ length: 5_000 }, (_, index) => buildClient({ name: `Row ${index}` }));

  await renderApp('/clients');
  await screen.findByText('Row 0');
  await advanceTime(500);

  expect(screen.getAllByText(/^Row \d+$/, { includeHiddenElements: true }).length).toBeLessThan(60);
});
