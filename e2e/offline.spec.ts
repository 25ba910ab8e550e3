import { expect } from '@playwright/test';
import { expectText, fillFields, findText, openTab, pressButton } from './support/actions';
import { test as base } from './support/fixtures';
import { createDraft, createStore } from './support/records';

const test = base.extend({
  /** A business user's app on Overview. The other lists are prefetched but were never opened. */
  page: async ({ connectApi, openApp }, provide) => {
    const api = await connectApi('admin');
    const store = await createStore(api);
    await createDraft(api, { clientId: store.clientId, storeId: store.id });
    const page = await openApp('business');
    for (const listPath of ['/stores', '/contracts', '/clients']) {
      await page.waitForFunction(
        (pathname) =>
          performance
            .getEntriesByType('resource')
            .some(({ name }) => new URL(name).pathname === pathname),
        listPath,
      );
    }
    await provide(page);
  },
});

async function expectCachedLists(page) {
  await expectText(page, 'Offline');
  await expectText(page, 'Sample Foods');
  await openTab(page, 'Stores');
  await expectText(page, 'Harbor Road');
  await openTab(page, 'Contracts');
  await expectText(page, 'HT-001');
}

test('shows cached lists and the "Offline" banner with the network off', async ({ page }) => {
  await page.context().setOffline(true);

  await expectCachedLists(page);
});

test('disables Save while the network is off', async ({ page }) => {
  await pressButton(page, 'Add client');
  const saveButton = page.getByRole('button', { name: 'Save' });

  await page.context().setOffline(true);
  await expect(saveButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(saveButton).toBeEnabled();
  await expect(findText(page, 'Offline')).toHaveCount(0);
});

test('shows cached lists on a cold start with the server unreachable', async ({ page, stack }) => {
  await openTab(page, 'Contracts');
  await expectText(page, 'HT-001');
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());

  await page.goto(stack.appUrl);

  await expectCachedLists(page);
});

test('reopens a draft on a cold start with the server unreachable', async ({ page, stack }) => {
  await pressButton(page, 'Add client');
  await fillFields(page, { 'Client name': '百味茶饮' });
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());

  await page.goto(stack.appUrl);

  await expect(page.getByRole('textbox', { name: 'Client name' })).toHaveValue('百味茶饮');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
