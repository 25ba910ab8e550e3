import { screen } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/actions';
import { suspendApp } from '../support/appLifecycle';
import { buildClient } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

async function openEditForm() {
  const api = signInAs('business');
  const client = buildClient();
  api.clients.push(client);
  await renderApp(`/clients/${client.id}/edit`);
  await screen.findByLabelText('Contact name');
  return { api, client };
}

/** The user edits the contact's name while another user changes the address. */
async function editConcurrently() {
  const { api, client } = await openEditForm();
  await fillFields({ 'Contact name': 'Zhao Min' });
  api.changeRecord(client, { address: '2 Hill Street' });
  return { api, client };
}

/** Stale queries refetch when the app resumes. */
function triggerRefetch() {
  return suspendApp(60_000);
}

describe('after a 409', () => {
  it("merges the user's edits into the reloaded record", async () => {
    await editConcurrently();

    await pressButton('Save');

    expect(await screen.findByDisplayValue('2 Hill Street')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Zhao Min');
  });

  it('shows a toast', async () => {
    await editConcurrently();

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/Someone else changed this record/);
  });

  it("saves both users' changes on the second attempt", async () => {
    const { client } = await editConcurrently();
    await pressButton('Save');

    await pressButton('Save');

    expect(client).toMatchObject({ contactName: 'Zhao Min', address: '2 Hill Street' });
  });

  it('does not overwrite a further change that a background refetch loaded', async () => {
    const { api, client } = await editConcurrently();
    await pressButton('Save');
    api.changeRecord(client, { contactName: 'Sun Li' });
    await triggerRefetch();

    await pressButton('Save');

    expect(client.contactName).toBe('Sun Li');
  });
});

describe('a background refetch after the first edit', () => {
  it('keeps the edits and updates the other fields', async () => {
    await editConcurrently();

    await triggerRefetch();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('2 Hill Street');
    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Zhao Min');
  });

  it('does not hide the conflict', async () => {
    const { client } = await editConcurrently();
    await triggerRefetch();

    await pressButton('Save');

    expect(client.contactName).toBe('Li Ming');
  });

  it('lets the second attempt succeed', async () => {
    const { client } = await editConcurrently();
    await triggerRefetch();
    await pressButton('Save');

    await pressButton('Save');

    expect(client.contactName).toBe('Zhao Min');
  });
});

it('saves at once if the change was loaded before the first edit', async () => {
  const { api, client } = await openEditForm();
  api.changeRecord(client, { address: '2 Hill Street' });
  await triggerRefetch();
  await fillFields({ 'Contact name': 'Zhao Min' });

  await pressButton('Save');

  expect(client).toMatchObject({ contactName: 'Zhao Min', address: '2 Hill Street' });
});
