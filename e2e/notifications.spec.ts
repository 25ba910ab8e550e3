import { expect } from '@playwright/test';
import {
  expectText,
  fillFields,
  findText,
  openTab,
  pressButton,
  pressText,
} from './support/actions';
import { test } from './support/fixtures';
import { createDraft } from './support/records';

const DRAFT_TITLE = 'Contract awaiting activation';
const MESSAGE = { title: 'Office closed', body: 'Back on Monday.' };

function findTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

test('a notification opens its record and becomes read', async ({ openApp, connectApi }) => {
  const draft = await createDraft(await connectApi('business'));
  const page = await openApp('finance');
  await findTab(page, 'Notifications, 1 unread').click();
  await expect(findText(page, DRAFT_TITLE)).toHaveCSS('font-weight', '700');

  await pressText(page, DRAFT_TITLE);
  await expect(page).toHaveURL(new RegExp(`/contracts/${draft.id}$`));
  await pressButton(page, 'Back');

  await expect(findText(page, DRAFT_TITLE)).toHaveCSS('font-weight', '400');
});

test("Mark all read clears the administrator's badge", async ({ openApp, connectApi }) => {
  const api = await connectApi('admin');
  await api.post('/notifications', MESSAGE);
  await api.post('/notifications', MESSAGE);
  const page = await openApp('admin');
  await findTab(page, 'Menu, 2 unread').click();
  await pressText(page, '2 unread');

  await pressButton(page, 'Mark all read');

  await expectText(page, 'All marked as read');
  await expect(page.getByRole('tab', { name: /unread/ })).toHaveCount(0);
});

test('a message reaches only the selected roles', async ({ openApp, connectApi }) => {
  const adminPage = await openApp('admin');
  await openTab(adminPage, 'Menu');
  await pressText(adminPage, 'Send message');
  await fillFields(adminPage, { Title: MESSAGE.title, Message: MESSAGE.body });
  await adminPage.getByRole('checkbox', { name: 'Partner' }).click();

  await pressButton(adminPage, 'Send');

  await expectText(adminPage, 'Message sent to 4 people');
  const engineerPage = await openApp('engineer');
  await openTab(engineerPage, 'Notifications');
  await expectText(engineerPage, MESSAGE.body);
  const partnerApi = await connectApi('partner');
  expect((await partnerApi.get('/notifications')).items).toEqual([]);
});

test('a pressed alert opens its record', async ({ openApp, connectApi }) => {
  const draft = await createDraft(await connectApi('business'));
  const page = await openApp('finance');
  const message = await page.waitForFunction(() => globalThis.pushGateway.shownMessages[0]);

  await message.evaluate((shownMessage) => globalThis.pushGateway.pressMessage(shownMessage));

  await expect(page).toHaveURL(new RegExp(`/contracts/${draft.id}$`));
});

test('the list follows a change of language', async ({ openApp, connectApi }) => {
  await createDraft(await connectApi('business'));
  const page = await openApp('finance');
  await openTab(page, 'Notifications');
  await expectText(page, DRAFT_TITLE);

  await openTab(page, 'Menu');
  await pressText(page, 'Settings');
  await pressText(page, '中文');
  await pressButton(page, '返回');
  await openTab(page, '通知');

  await expectText(page, '合同待生效');
});
