import { act, fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { buildBill, buildClient } from '../support/builders';
import { renderApp, restartApp, signInAs } from '../support/renderApp';

const CLIENT_FIELDS = {
  'Client name': 'Sample Foods',
  'Contact name': 'Li Ming',
  'Contact phone': '138 0000 0000',
  Address: '18 Lake Road',
};

async function openPaymentDialog() {
  const api = signInAs('finance');
  const bill = buildBill();
  api.bills.push(bill);
  await renderApp(`/bills/${bill.id}`);
  await pressButton('Record payment');
  return { api, bill };
}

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

it("merges the user's edits into the reloaded record after a conflict", async () => {
  const api = signInAs('business');
  const client = buildClient();
  api.clients.push(client);
  await renderApp(`/clients/${client.id}/edit`);
  await fillFields({ 'Contact name': 'Zhao Min' });
  api.changeRecord(client, { address: '2 Hill Street' });

  await pressButton('Save');

  expect(await screen.findByDisplayValue('2 Hill Street')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Zhao Min');
});

describe('drafts', () => {
  it('reopens the form with its text after an app kill', async () => {
    signInAs('business');
    await renderApp('/clients/new');
    await fillFields({ 'Client name': '百味茶饮' });

    await restartApp();

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('百味茶饮');
  });

  it('reopens the form with its text after an expired session', async () => {
    const api = signInAs('business');
    await renderApp('/clients/new');
    await fillFields(CLIENT_FIELDS);
    api.isSessionExpired = true;
    await pressButton('Save');
    await screen.findByLabelText('Work e-mail');

    await act(async () => signInAs('business'));

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it('records a payment once when it is retried after a lost response and an app kill', async () => {
    const { api, bill } = await openPaymentDialog();
    await fillFields({ Amount: '4000' });
    api.dropsNextWriteResponse = true;
    await pressButton('Save');
    await restartApp();

    await pressButton('Save');

    expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
    expect(bill.payments).toHaveLength(1);
  });
});
