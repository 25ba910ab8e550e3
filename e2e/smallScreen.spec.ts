import { expect } from '@playwright/test';
import { fillFields, findText, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { createActiveContract, getMonth } from './support/records';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

async function fillContractForm(page) {
  await openTab(page, 'Contracts');
  await pressButton(page, 'Add contract');
  await fillFields(page, {
    'Contract number': 'HT-001',
    'Client fee': '10000',
    Payable: '6000',
    'Partner share (%)': '25',
  });
}

test('keeps the profit in view while amounts are typed', async ({ openApp }) => {
  const page = await openApp('business', SMALL_PHONE);

  await fillContractForm(page);

  await expect(findText(page, 'Profit ¥3,000.00 a cycle')).toBeInViewport();
});

test('scrolls to a required picker that was left empty', async ({ openApp }) => {
  const page = await openApp('business', SMALL_PHONE);
  await fillContractForm(page);

  await pressButton(page, 'Save as Draft');

  await expect(findText(page, 'This is required.')).toBeInViewport();
});

test("shows Reconciliation's first bill without scrolling", async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  await createActiveContract(api);
  await api.post(`/bills/generate?month=${getMonth()}`);

  const page = await openApp('finance', SMALL_PHONE);

  await expect(findText(page, 'Sample Foods')).toBeInViewport();
});
