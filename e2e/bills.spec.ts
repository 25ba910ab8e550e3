import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  expectText,
  expectValue,
  fillFields,
  openTab,
  pickOption,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import { createActiveContract, getMonth, getTestPartner, getToday } from './support/records';

/** Generates this month's three bills and pays the given cents on the bill of each kind. */
async function createBills(api, paidCentsByKind = {}) {
  await createActiveContract(api, { partnerId: (await getTestPartner(api)).id });
  await api.post(`/bills/generate?month=${getMonth()}`);
  for (const [kind, amountCents] of Object.entries(paidCentsByKind)) {
    const [{ id, updatedAt }] = (await api.get(`/bills?kind=${kind}`)).items;
    await api.post(`/bills/${id}/payments`, { amountCents, paidOn: getToday(), updatedAt });
  }
}

async function confirmWithReason(page, actionLabel, reason) {
  await pressButton(page, actionLabel);
  await fillFields(page, { Reason: reason });
  await pressButton(page, 'Confirm');
}

/** Taps the middle of one of the current month's three bars. */
async function pressBar(page, barIndex) {
  const target = page.getByRole('button', { name: /: income / }).last();
  const { width, height } = await target.boundingBox();
  await target.click({ position: { x: ((barIndex + 0.5) * width) / 3, y: height / 2 } });
}

test('exports the current tab as a dated CSV file', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'), { receivable: 400_000 });
  const page = await openApp('finance');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  expect(download.suggestedFilename()).toBe(`Client_receivables_${getMonth()}_${getToday()}.csv`);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFContract number,/),
    expect.stringMatching(/^HT-001,Sample Foods,.*,10000\.00,4000\.00,0\.00,6000\.00$/),
    '',
  ]);
});

test('opens the payments that add up to the expense bar', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'), {
    receivable: 400_000,
    payable: 250_000,
    partner_share: 50_000,
  });
  const page = await openApp('finance');
  await openTab(page, 'Reports');

  await pressBar(page, 1);

  await expect(page.getByRole('button', { name: 'HT-001' })).toHaveText([
    /Paid ¥500\.00/,
    /Paid ¥2,500\.00/,
  ]);
  await expectText(page, '¥3,000.00');
});

test('restores the balance when a payment is voided', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'), { receivable: 400_000 });
  const page = await openApp('admin');
  await openTab(page, 'Reconciliation');
  await pressText(page, 'Sample Foods');

  await confirmWithReason(page, 'Void payment', 'Entered twice');

  await expectValue(page, 'Outstanding', '¥10,000.00');
  await expectText(page, 'Reason: Entered twice');
});

test('writes off a balance and undoes it', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'), { receivable: 400_000 });
  const page = await openApp('admin');
  await openTab(page, 'Reconciliation');
  await pressText(page, 'Sample Foods');

  await confirmWithReason(page, 'Write off', 'Client defaulted');
  await expectText(page, 'Written off');
  await expectValue(page, 'Outstanding', '¥0.00');

  await pressButton(page, 'Undo write-off');
  await pressButton(page, 'Confirm');
  await expectValue(page, 'Outstanding', '¥6,000.00');
});

test('replaces a voided bill', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'));
  const page = await openApp('admin');
  await openTab(page, 'Reconciliation');
  await pressText(page, 'Sample Foods');
  await confirmWithReason(page, 'Void bill', 'Discount agreed');

  await pressButton(page, 'Create a replacement');
  await fillFields(page, { Amount: '9,000' });
  await pressButton(page, 'Save');

  await expectValue(page, 'Outstanding', '¥9,000.00');
});

test('refuses a manual bill in place of a scheduled one', async ({ openApp, connectApi }) => {
  await createActiveContract(await connectApi('admin'));
  const page = await openApp('finance');
  await openTab(page, 'Bills');

  await pressButton(page, 'Add bill');
  await pickOption(page, 'Contract', 'HT-001');
  await fillFields(page, { Amount: '500' });
  await pressButton(page, 'Save');

  await expectText(page, /Generate that month in Reconciliation instead\.$/);
});

test('shows a partner its share and the calculation', async ({ openApp, connectApi }) => {
  await createBills(await connectApi('admin'), { partner_share: 40_000 });
  const page = await openApp('partner');

  await openTab(page, 'My Shares');

  await expectValue(page, 'Outstanding', '¥600.00');
  await expectText(page, '(¥10,000.00 − ¥6,000.00) × 25%');
});
