import { expect } from '@playwright/test';
import { addDaysToDate, getFirstDayOfMonth, getLastDayOfMonth } from '@domain/calendar';
import {
  expectText,
  expectValue,
  fillFields,
  findText,
  openTab,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import {
  createActiveContract,
  createDraft,
  getMonth,
  getTestPartner,
  getToday,
} from './support/records';

async function openContract(page, { id }) {
  await page.goto(new URL(`/contracts/${id}`, page.url()).href);
}

async function confirmWithReason(page, action) {
  await pressButton(page, action);
  await fillFields(page, { Reason: 'The store closed' });
  await pressButton(page, 'Confirm');
}

test('blocks voiding a parent that has an active child', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const parent = await createActiveContract(api);
  await createActiveContract(api, {
    number: 'HT-001-A',
    clientId: parent.clientId,
    parentId: parent.id,
  });
  const page = await openApp('admin');
  await openContract(page, parent);

  await confirmWithReason(page, 'Void contract');

  await expectText(page, 'Child contract HT-001-A is not voided. Void every child contract first.');
  expect((await api.get(`/contracts/${parent.id}`)).status).toBe('active');
});

test('voids a contract with its bills', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const contract = await createActiveContract(api);
  await api.post(`/bills/generate?month=${getMonth()}`);
  const page = await openApp('admin');
  await openContract(page, contract);

  await confirmWithReason(page, 'Void contract');

  await expectValue(page, 'Terms', 'Voided');
  await expect(page.getByRole('button', { name: /^Client receivable/ })).toContainText('Voided');
});

test('ends a contract early and keeps only the paid bill of a dropped cycle', async ({
  openApp,
  connectApi,
}) => {
  const api = await connectApi('admin');
  const contract = await createActiveContract(api, { startDate: getFirstDayOfMonth(getMonth(-1)) });
  await api.post(`/bills/generate?month=${getMonth(1)}`);
  const [{ id, updatedAt }] = (await api.get('/bills?kind=receivable')).items;
  await api.post(`/bills/${id}/payments`, { updatedAt, amountCents: 400_000, paidOn: getToday() });
  const page = await openApp('finance');
  await openContract(page, contract);

  await confirmWithReason(page, 'End early');

  await expectValue(page, 'Terms', 'Ended');
  await expectText(page, 'Bills kept after the early end');
  await expect(page.getByRole('button', { name: /^Client receivable/ }).last()).toContainText(
    'Partial',
  );
  await expect(page.getByRole('button', { name: /^Operating-company payable/ })).toContainText(
    'Voided',
  );
});

test('renews an expiring contract as a linked draft for the next term', async ({
  openApp,
  connectApi,
}) => {
  const api = await connectApi('admin');
  const contract = await createActiveContract(api, {
    startDate: getFirstDayOfMonth(getMonth(-11)),
    endDate: getLastDayOfMonth(getMonth()),
  });
  await createActiveContract(api, { number: 'HT-LATER' });
  const page = await openApp('business');
  await openTab(page, 'Contracts');
  await pressText(page, 'Expiring');
  await expectText(page, 'HT-001');
  await expect(findText(page, 'HT-LATER')).toHaveCount(0);
  await pressText(page, 'HT-001');

  await pressButton(page, 'Renew');
  await fillFields(page, { 'Contract number': 'HT-002', 'Client fee': '11000' });
  await pressButton(page, 'Save as Draft');

  await expectValue(page, 'Renewal of', 'HT-001');
  expect((await api.get('/contracts?status=draft')).items).toMatchObject([
    {
      startDate: addDaysToDate(contract.endDate, 1),
      endDate: getLastDayOfMonth(getMonth(12)),
      clientFeeCents: 1_100_000,
    },
  ]);
});

test("applies a new fee to next month's bill only", async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const contract = await createActiveContract(api);
  await api.post(`/bills/generate?month=${getMonth()}`);
  await api.post(`/bills/generate?month=${getMonth(1)}`);
  const page = await openApp('admin');
  await openContract(page, contract);

  await pressButton(page, 'Edit contract');
  await fillFields(page, { 'Client fee': '12000' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Client receivable/ })).toContainText([
    '¥12,000.00',
    '¥10,000.00',
  ]);
});

test('lets its creator delete a draft', async ({ openApp, connectApi }) => {
  await createDraft(await connectApi('business'));
  const page = await openApp('business');
  await openTab(page, 'Contracts');
  await pressText(page, 'HT-001');

  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Confirm');

  await expectText(page, 'No contracts yet');
});

test('shows a partner its share but no company profit', async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  const contract = await createActiveContract(api, { partnerId: (await getTestPartner(api)).id });
  const page = await openApp('partner');

  await openContract(page, contract);

  await expectValue(page, 'Partner share per cycle', '¥1,000.00');
  await expect(page.getByText(/profit|¥3,000\.00|¥36,000\.00/i)).toHaveCount(0);
});
