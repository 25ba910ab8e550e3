import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { renderApp, signInAs } from '../support/renderApp';
import { CLIENT_FIELDS, openPaymentDialog } from './support';

describe('validation', () => {
  it('shows the cause under an invalid field', async () => {
    signInAs('business');
    await renderApp('/clients/new');
    await fillFields({ ...CLIENT_FIELDS, 'Contact phone': '123' });

    await pressButton('Save');

    expect(await screen.findByText('Enter a phone number of 6 to 20 digits.')).toBeOnTheScreen();
  });

  it("shows the server's refusal under its field", async () => {
    await openPaymentDialog();
    await fillFields({ Amount: '10,000.01' });

    await pressButton('Save');

    expect(
      await screen.findByText('That is more than the ¥10,000.00 still due.'),
    ).toBeOnTheScreen();
  });
});

it('ignores a second tap while saving', async () => {
  const { api } = await openPaymentDialog();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(10);

  expect(api.requests.filter(({ signature }) => signature.endsWith('/payments'))).toHaveLength(1);
});

it('stays on the current screen if a save succeeds after the user left the form', async () => {
  const api = signInAs('business');
  await renderApp('/clients');
  await pressButton('Add client');
  await fillFields(CLIENT_FIELDS);
  api.latencyMs = 500;
  await pressButton('Save');

  await pressButton('Back');
  await advanceTime(500);

  expect(api.clients).toHaveLength(1);
  expect(screen).toHavePathname('/clients');
});
