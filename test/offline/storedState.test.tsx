// A fixture is the AsyncStorage content of a release. Never edit one: add one for each new format.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { pressButton } from '../support/actions';
import { buildBill } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';
import storedState from './fixtures/storedState-1.0.0.json';

/** Returns the API for the stored user, after replacing the stored entries with `valuesByKey`. */
async function writeStorage(valuesByKey) {
  const api = signInAs('admin', { language: 'zh' });
  for (const [key, value] of Object.entries(valuesByKey)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  return api;
}

describe('state stored by release 1.0.0', () => {
  it('reopens the draft, in the stored language, without the server', async () => {
    const api = await writeStorage(storedState);
    api.isReachable = false;

    await renderApp();

    expect(await screen.findByLabelText('客户名称')).toHaveDisplayValue('百味茶饮');
  });

  it('repeats the unconfirmed payment with its key and date', async () => {
    const api = await writeStorage(storedState);
    api.bills.push(buildBill({ id: 'bill-id' }));
    await renderApp('/bills/bill-id?dialog=payment');

    await pressButton('保存');

    expect(api.requests.find(({ signature }) => signature.endsWith('/payments'))).toMatchObject({
      idempotencyKey: 'payment-key',
      body: { amountCents: 400_000, paidOn: '2026-03-05' },
    });
  });

  it('keeps the app lock on', async () => {
    await writeStorage(storedState);

    const { deviceLock } = await renderApp();

    expect(deviceLock.promptCount).toBe(1);
  });
});

describe('corrupt state', () => {
  it.each(['{"state":{"dra', 'null', '{"version":1,"state":{"drafts":7,"language":"xx"}}'])(
    'starts with the defaults if the entries contain %s',
    async (json) => {
      signInAs('admin');
      for (const name of ['drafts', 'preferences', 'connectivity']) {
        await AsyncStorage.setItem(`pactbook.${name}`, json);
      }

      await renderApp('/clients/new');

      expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('');
    },
  );

  it('opens Sign-in if the stored user is invalid', async () => {
    const state = { token: 'stored-token', user: { id: 'admin-id', role: 'owner' } };
    await AsyncStorage.setItem('pactbook.session', JSON.stringify({ version: 1, state }));

    await renderApp();

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });

  it('keeps the valid drafts beside an invalid one', async () => {
    const drafts = { ...storedState['pactbook.drafts'].state.drafts, invalid: { editedValues: 7 } };
    await writeStorage({ 'pactbook.drafts': { version: 1, state: { drafts, openForms: 7 } } });

    await renderApp('/clients/new');

    expect(await screen.findByLabelText('Client name')).toHaveDisplayValue('百味茶饮');
  });
});
