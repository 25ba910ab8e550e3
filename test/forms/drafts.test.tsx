import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { emitAppState } from '../support/appLifecycle';
import { buildBill, buildClient } from '../support/builders';
import { buildPage } from '../support/FakeApi';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { CLIENT_FIELDS } from './support';

async function fillClientForm() {
  const api = signInAs('business');
  await renderApp('/clients');
  await pressButton('Add client');
  await fillFields(CLIENT_FIELDS);
  return api;
}

async function saveWithExpiredSession(api) {
  api.isSessionExpired = true;
  await pressButton('Save');
  await screen.findByLabelText('Work e-mail');
}

describe('after an app kill', () => {
  it('reopens the form with its text', async () => {
    await fillClientForm();

    await restartApp();

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it('reopens the form again after a second kill without an edit', async () => {
    await fillClientForm();
    await restartApp();
    await screen.findByLabelText('Client name');

    await restartApp();

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it('reopens the form if the system unmounted it in the background first', async () => {
    await fillClientForm();
    await emitAppState('background');
    screen.unmount();

    await emitAppState('active');
    await renderApp();

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it("opens the form once if the app starts on the form's URL", async () => {
    await fillClientForm();
    await restartApp(undefined, '/clients/new');

    await pressButton('Back');

    expect(screen).toHavePathname('/overview');
  });

  it('does not reopen a form that the user left', async () => {
    await fillClientForm();
    await pressButton('Back');

    await restartApp();

    expect(screen).toHavePathname('/overview');
  });

  it('reopens a form that the user left and returned to', async () => {
    await fillClientForm();
    await pressButton('Back');
    await pressButton('Add client');

    await restartApp();

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it('stops reopening a form whose record is gone', async () => {
    const api = signInAs('business');
    api.clients.push(buildClient());
    await renderApp(`/clients/${api.clients[0].id}/edit`);
    await fillFields({ 'Contact name': 'Zhao Min' });
    api.clients = [];
    await restartApp();

    await restartApp();

    expect(screen).toHavePathname('/overview');
  });

  it('reopens a dialog of a tab screen without stacking a second screen', async () => {
    const api = signInAs('finance');
    const bill = buildBill();
    const totals = {
      amountCents: 1_000_000,
      paidCents: 0,
      writtenOffCents: 0,
      balanceCents: 1_000_000,
    };
    api.bills.push(bill);
    api.addRoute('GET /bills', () => buildPage([bill], { totals }));
    await renderApp(`/reconciliation?dialog=payment&billId=${bill.id}`);
    await fillFields({ Amount: '4000' });

    await restartApp();

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('4000');
    expect(router.canGoBack()).toBe(false);
  });

  it('deletes the restored draft on "Discard"', async () => {
    await fillClientForm();
    await restartApp();

    await pressButton('Discard');
    await restartApp(undefined, '/clients/new');

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('');
  });
});

describe('after an expired session', () => {
  it('reopens the form with its text for the same user', async () => {
    await saveWithExpiredSession(await fillClientForm());

    await act(async () => signInAs('business'));

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });

  it('opens the home screen for another user', async () => {
    await saveWithExpiredSession(await fillClientForm());

    await act(async () => signInAs('admin'));
    await advanceTime(10);

    expect(screen).toHavePathname('/overview');
  });

  it('shows another user an empty form', async () => {
    await saveWithExpiredSession(await fillClientForm());
    await act(async () => signInAs('admin'));

    await pressButton('Add client');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('');
  });

  it('keeps the draft while another user fills in the same form', async () => {
    await saveWithExpiredSession(await fillClientForm());
    const adminApi = await act(async () => signInAs('admin'));
    await pressButton('Add client');
    await fillFields({ ...CLIENT_FIELDS, 'Client name': '百味茶饮' });
    await saveWithExpiredSession(adminApi);

    await act(async () => signInAs('business'));

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('Sample Foods');
  });
});
