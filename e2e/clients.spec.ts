import { expect } from '@playwright/test';
import { expectText, fillFields, findText, pressButton, pressText } from './support/actions';
import { test } from './support/fixtures';
import { createActiveContract, createClient, createDraft, createStore } from './support/records';

test('blocks terminating a client without a reason', async ({ openApp, connectApi }) => {
  await createClient(await connectApi('business'));
  const page = await openApp('business');
  await pressText(page, 'Sample Foods');
  await pressButton(page, 'Terminate client');

  await pressButton(page, 'Confirm');

  await expectText(page, 'This is required.');
});

test('blocks terminating a client with an active contract', async ({ openApp, connectApi }) => {
  await createActiveContract(await connectApi('admin'));
  const page = await openApp('business');
  await pressText(page, 'Sample Foods');
  await pressButton(page, 'Terminate client');
  await fillFields(page, { Reason: 'Closed down' });

  await pressButton(page, 'Confirm');

  await expectText(page, 'This client still has active contracts (1). End or void them first.');
});

test('opens the branch of a contract number that is searched for', async ({
  openApp,
  connectApi,
}) => {
  const api = await connectApi('business');
  const store = await createStore(api);
  await createDraft(api, { clientId: store.clientId, storeId: store.id, number: 'HT-777' });
  const page = await openApp('business');

  await page.getByRole('searchbox').fill('ht-777');

  await expectText(page, 'HT-777');
});

test('pages the stores of a client that has 500', async ({ openApp, connectApi }) => {
  const api = await connectApi('business');
  const client = await createClient(api);
  for (let number = 1; number <= 500; number += 1) {
    await createStore(api, { clientId: client.id, name: `Store ${number}` });
  }
  const page = await openApp('business');
  await pressButton(page, 'Expand Sample Foods');

  await pressButton(page, 'Show more stores');

  await expectText(page, 'Store 490');
  expect(await findText(page, /^Store \d+$/).count()).toBeLessThan(60);
});
