import { expect } from '@playwright/test';
import {
  expectText,
  fillFields,
  findText,
  openTab,
  pickOption,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import { createDraft, createStore, getTestPartner } from './support/records';

test('lets an invited user sign in for a new partner', async ({ openApp }) => {
  const page = await openApp('admin');
  await openTab(page, 'Menu');
  await pressButton(page, 'Partners');
  await pressButton(page, 'Add partner');
  await fillFields(page, {
    'Partner name': 'Northgate',
    'Contact phone': '(010) 6500 0000',
    'Default share (%)': '30',
  });
  await pressButton(page, 'Save');
  await openTab(page, 'Menu');
  await pressButton(page, 'Users');
  await pressButton(page, 'Invite user');
  await fillFields(page, { 'Work e-mail': ' Nora@Example.com ', Name: 'Nora Lin' });
  await page.getByRole('radio', { name: 'Partner' }).click();
  await pickOption(page, 'Partner', 'Northgate');
  await pressButton(page, 'Send invitation');
  await expectText(page, 'nora@example.com');

  const partnerPage = await openApp('nora');
  await openTab(partnerPage, 'Menu');

  await expectText(partnerPage, 'Partner · Northgate');
});

test('blocks the sign-in of an account that was disabled', async ({ openApp }) => {
  const page = await openApp('admin');
  await openTab(page, 'Menu');
  await pressButton(page, 'Users');
  await pressText(page, 'engineer@example.com');
  await pressButton(page, 'Disable account');
  await pressButton(page, 'Confirm');
  await expectText(page, 'Enable account');

  const engineerPage = await openApp();
  await fillFields(engineerPage, { 'Work e-mail': 'engineer@example.com' });
  await pressButton(engineerPage, 'Send code');

  await expectText(engineerPage, 'This account is disabled. Ask an administrator.');
});

test('shows a partner only its linked stores', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const { clientId } = await createStore(api, {
    name: 'Linked Store',
    partnerId: (await getTestPartner(api)).id,
  });
  await createStore(api, { clientId, name: 'Other Store' });
  const page = await openApp('partner');

  await pressButton(page, 'Expand Sample Foods');

  await expect(findText(page, / Store$/)).toHaveText(['Linked Store']);
});

test("shows a partner nothing of another partner's contract", async ({
  stack,
  openApp,
  connectApi,
}) => {
  const api = await connectApi('admin');
  const otherPartner = await api.post('/partners', {
    name: 'Northgate',
    contactPhone: '01065000000',
    defaultSharePct: 30,
  });
  const contract = await createDraft(api, { partnerId: otherPartner.id });
  const page = await openApp('partner');

  await page.goto(`${stack.appUrl}/contracts/${contract.id}`);

  await expectText(page, 'This record no longer exists, or you no longer have access to it.');
});
