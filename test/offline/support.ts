import { screen } from 'expo-router/testing-library';
import { buildClient } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

/** Opens the Clients list and waits for its one row, "Sample Foods". */
export async function openClientList() {
  const api = signInAs('business');
  const client = buildClient();
  api.clients.push(client);
  const adapters = await renderApp('/clients');
  await screen.findByText('Sample Foods');
  return { api, client, adapters };
}
