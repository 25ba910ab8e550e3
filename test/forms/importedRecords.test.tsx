import { screen } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/actions';
import { buildClient } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

/** Returns a mock that receives the body of each update. */
function signInWithRecord(resource, record) {
  const api = signInAs('admin');
  const receiveUpdate = jest.fn();
  api.addRoute(`GET /${resource}/:id`, () => record);
  api.addRoute(`PATCH /${resource}/:id`, ({ body }) => {
    receiveUpdate(body);
    return { ...record, ...body };
  });
  return receiveUpdate;
}

describe('a client imported without contact details', () => {
  const client = buildClient({ contactName: '', contactPhone: '', address: '' });

  it('is saved without the fields that are still empty', async () => {
    const receiveUpdate = signInWithRecord('clients', client);
    await renderApp(`/clients/${client.id}/edit`);
    await fillFields({ Address: '18 Lake Road' });

    await pressButton('Save');

    const { name, notes, ownerId, updatedAt } = client;
    expect(receiveUpdate).toHaveBeenCalledWith({
      name,
      notes,
      ownerId,
      updatedAt,
      address: '18 Lake Road',
    });
  });

  it('still rejects an invalid phone number', async () => {
    signInWithRecord('clients', client);
    await renderApp(`/clients/${client.id}/edit`);
    await fillFields({ 'Contact phone': '123' });

    await pressButton('Save');

    expect(screen.getByText('Enter a phone number of 6 to 20 digits.')).toBeOnTheScreen();
  });
});

it('saves a partner that was imported without a phone number', async () => {
  const values = { name: 'Eastbridge', updatedAt: '2026-03-01T00:00:00.000Z' };
  const receiveUpdate = signInWithRecord('partners', {
    ...values,
    id: 'partner-id',
    contactPhone: '',
    defaultSharePct: 0,
  });
  await renderApp('/partners/partner-id');
  await fillFields({ 'Default share (%)': '25' });

  await pressButton('Save');

  expect(receiveUpdate).toHaveBeenCalledWith({ ...values, defaultSharePct: 25 });
});
