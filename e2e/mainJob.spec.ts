import { expect } from '@playwright/test';
import {
  expectText,
  expectValue,
  fillFields,
  findText,
  openTab,
  pickOption,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import { createActiveContract, createDraft, getMonth, getTestPartner } from './support/records';

test('shows "No clients yet" to an administrator of an empty database', async ({ openApp }) => {
  const page = await openApp('admin');

  await expectText(page, 'No clients yet');
});

test('nests a new client, store and contract in the tree', async ({ openApp }) => {
  const page = await openApp('business');

  await pressButton(page, 'Add client');
  await fillFields(page, {
    'Client name': 'Sample Foods',
    'Contact name': 'Li Ming',
    'Contact phone': '+86 138-0000-0000',
    Address: '18 Lake Road',
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Add store');
  await fillFields(page, { 'Store name': 'Harbor Road', 'Store address': '1 Harbor Road' });
  await pickOption(page, 'Partner', 'Eastbridge Partners');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add contract');
  await fillFields(page, {
    'Contract number': 'HT-001',
    'Client fee': '10,000.00',
    Payable: '6000',
  });
  await pressButton(page, 'Save as Draft');
  for (const title of ['HT-001', 'Harbor Road', 'Sample Foods']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Expand Sample Foods');
  await pressButton(page, 'Expand Harbor Road');

  await expectText(page, 'HT-001');
  await expect(page.getByRole('button', { name: /^Sample Foods/ })).toContainText('Prospect');
});

test('previews the partner share and the profit while typing', async ({ openApp }) => {
  const page = await openApp('business');
  await openTab(page, 'Contracts');
  await pressButton(page, 'Add contract');

  await fillFields(page, {
    'Client fee': '10,000.00',
    Payable: '6,000.00',
    'Partner share (%)': '25%',
  });

  await expectValue(page, 'Partner share per cycle', '¥1,000.00');
  await expectValue(page, 'Profit per cycle', '¥3,000.00');
  await expectValue(page, 'Whole term, 12 cycles', '¥36,000.00');
});

test('signs the client when finance activates its contract', async ({ openApp, connectApi }) => {
  await createDraft(await connectApi('business'));
  const page = await openApp('finance');
  await openTab(page, 'Menu');
  await pressButton(page, 'Contracts');
  await pressText(page, 'HT-001');

  await pressButton(page, 'Activate');
  await page.getByRole('dialog').getByRole('button', { name: 'Activate' }).click();
  await expectText(page, 'Active');
  await page.getByRole('link', { name: 'Sample Foods' }).click();

  await expectText(page, 'Signed');
});

test("creates a month's bills only once", async ({ openApp, connectApi }) => {
  await createActiveContract(await connectApi('admin'));
  const page = await openApp('finance');

  for (const expectedMessage of ['2 bills created', 'No new bills were needed']) {
    await pressButton(page, "Generate this month's bills");
    await pressButton(page, 'Generate');
    await expectText(page, expectedMessage);
  }

  await expect(findText(page, 'Sample Foods')).toHaveCount(1);
});

test('refuses an overpayment on a partly paid bill', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  await createActiveContract(api);
  await api.post(`/bills/generate?month=${getMonth()}`);
  const page = await openApp('finance');
  await pressText(page, 'Sample Foods');
  await expectText(page, 'No payments yet.');
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '4,000.00' });
  await pressButton(page, 'Save');
  await expectText(page, 'Partial');

  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '7,000.00' });
  await pressButton(page, 'Save');

  await expectText(page, 'That is more than the ¥6,000.00 still due.');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('7,000.00');
});

test('reports the sums of the settled bills', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  await createActiveContract(api, { partnerId: (await getTestPartner(api)).id });
  await api.post(`/bills/generate?month=${getMonth()}`);
  const page = await openApp('finance');

  for (const [tabName, amount] of [
    ['Client receivables', '¥10,000.00'],
    ['Operating-company payables', '¥6,000.00'],
    ['Partner shares', '¥1,000.00'],
  ]) {
    await openTab(page, tabName);
    await expectValue(page, 'Outstanding', amount);
    await pressButton(page, 'Mark settled');
    await pressButton(page, 'Confirm');
    await expect(page.getByRole('button', { name: 'HT-001' })).toContainText('Settled');
  }
  await openTab(page, 'Reports');

  await expectValue(page, 'Income', '¥10,000.00');
  await expectValue(page, 'Expense', '¥7,000.00');
  await expectValue(page, 'Profit', '¥3,000.00');
});
