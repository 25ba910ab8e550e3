import { expect } from '@playwright/test';
import {
  expectText,
  expectValue,
  fillFields,
  openTab,
  pickDate,
  pickOption,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import {
  createActiveContract,
  createClient,
  createStore,
  getMonth,
  getTestPartner,
} from './support/records';

async function billPreviousMonth(api) {
  await createActiveContract(api, {
    startDate: `${getMonth(-1)}-01`,
    partnerId: (await getTestPartner(api)).id,
  });
  await api.post(`/bills/generate?month=${getMonth(-1)}`);
}

test('records one transfer for 30 stores in five taps', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const { id: clientId } = await createClient(api);
  for (let number = 1; number <= 30; number += 1) {
    const store = await createStore(api, { clientId, name: `Store ${number}` });
    await createActiveContract(api, { clientId, storeId: store.id, number: `HT-${number}` });
  }
  await api.post(`/bills/generate?month=${getMonth()}`);
  const page = await openApp('finance');

  await pressButton(page, 'Record transfer');
  await page.getByRole('radio', { name: 'Sample Foods' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).click();
  await page.keyboard.type('300,000');
  await page.getByRole('textbox', { name: 'Reference' }).click();
  await page.keyboard.type('BANK-42');
  await pressButton(page, 'Save');

  await expectText(page, 'Recorded on 30 bills');
  await expectValue(page, 'Received', '¥300,000.00');
});

for (const [amount, expectedError] of [
  ['100.005', 'Use at most two decimal places.'],
  ['10,500', 'That is ¥500.00 more than the ¥10,000.00 outstanding.'],
]) {
  test(`shows the error of the transfer amount ${amount} before Save`, async ({
    openApp,
    connectApi,
  }) => {
    await billPreviousMonth(await connectApi('admin'));
    const page = await openApp('finance');
    await pickOption(page, 'Record transfer', 'Sample Foods');

    await fillFields(page, { Amount: amount });

    await expectText(page, expectedError);
  });
}

test("opens a client's statement from its aged balance", async ({ openApp, connectApi }) => {
  await billPreviousMonth(await connectApi('admin'));
  const page = await openApp('finance');
  await page.getByRole('radio', { name: 'Balances' }).click();
  await expectText(page, '1 unpaid bill');

  await pressButton(page, 'Statement');

  await expectValue(page, 'Opening balance', '¥10,000.00');
});

test("shows finance a partner's dispute", async ({ openApp, connectApi }) => {
  await billPreviousMonth(await connectApi('admin'));
  const partnerPage = await openApp('partner');
  await openTab(partnerPage, 'My Shares');
  await pressText(partnerPage, 'To confirm');
  await pressButton(partnerPage, 'Dispute');
  await fillFields(partnerPage, { Comment: 'One store is missing' });
  await pressButton(partnerPage, 'Dispute');
  await expectText(partnerPage, 'Disputed');

  const financePage = await openApp('finance');
  await openTab(financePage, 'Notifications');
  await pressText(financePage, 'Statement disputed');

  await expectText(financePage, 'One store is missing');
});

test('refuses a payment dated in a month that finance has closed', async ({
  openApp,
  connectApi,
}) => {
  await billPreviousMonth(await connectApi('admin'));
  const page = await openApp('finance');
  await pressButton(page, 'Month close');
  await pressButton(page, /^Close \w+ \d{4}$/);
  await pressButton(page, 'Confirm');
  await expectText(page, 'Closed');
  await pressButton(page, 'Back');

  await pickOption(page, 'Record transfer', 'Sample Foods');
  await fillFields(page, { Amount: '100' });
  await pickDate(page, 'Payment date', `${getMonth(-1)}-15`);
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert').first()).toHaveText(
    /is closed\. An administrator can reopen it\./,
  );
});
