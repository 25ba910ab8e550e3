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
import { createStore } from './support/records';

const NOTE = 'Power panel is in the basement.';

async function addPhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (await fileChooser).setFiles('assets/icon.png');
  await expectText(page, '1 of at most 9 photos');
}

async function advanceStore(page, stageName, { hasPhoto = false } = {}) {
  await pressButton(page, `Advance to ${stageName}`);
  await fillFields(page, { Note: NOTE });
  if (hasPhoto) await addPhoto(page);
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveCount(0);
}

/** Business assigns a new store to the engineer and advances it to stage 2. */
async function scheduleSurvey({ connectApi, openApp }) {
  const api = await connectApi('admin');
  const store = await createStore(api);
  const page = await openApp('business');
  await openTab(page, 'Stores');
  await pressText(page, 'Harbor Road');
  await pressButton(page, 'Edit store');
  await pickOption(page, 'Engineer', '张伟');
  await pressButton(page, 'Save');
  await advanceStore(page, 'Survey scheduled');
  await page.close();
  return { listStageEvents: async () => (await api.get(`/stores/${store.id}/stages`)).items };
}

test('lets an engineer reach stage 3 only with a photo', async ({ connectApi, openApp }) => {
  await scheduleSurvey({ connectApi, openApp });
  const page = await openApp('engineer');
  await pressText(page, 'Harbor Road');
  await pressButton(page, 'Advance to On-site survey');
  await fillFields(page, { Note: NOTE });

  await pressButton(page, 'Confirm');
  await expectText(page, 'Add at least one photo to reach this stage.');
  await addPhoto(page);
  await pressButton(page, 'Confirm');

  await expectText(page, 'Stage 3 of 8 · you act next');
});

test('shows an engineer "Not permitted" at stage 5', async ({ connectApi, openApp }) => {
  await scheduleSurvey({ connectApi, openApp });
  const page = await openApp('engineer');
  await pressText(page, 'Harbor Road');
  await advanceStore(page, 'On-site survey', { hasPhoto: true });
  await advanceStore(page, 'Survey report');
  await advanceStore(page, 'Proposal');

  await pressButton(page, 'Advance to Proposal approved');

  await expectText(page, 'Not permitted. Business acts at this stage.');
});

test('opens an uploaded photo in the viewer', async ({ connectApi, openApp }) => {
  await scheduleSurvey({ connectApi, openApp });
  const page = await openApp('engineer');
  await pressText(page, 'Harbor Road');
  await advanceStore(page, 'On-site survey', { hasPhoto: true });
  // Until the server's event is listed, the thumbnail belongs to the temporary queue entry.
  await expectText(page, /^张伟 · /);

  await pressButton(page, 'Photo 1 of 1');

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1_024);
});

test('sends offline stage changes in order on reconnect', async ({ connectApi, openApp }) => {
  const { listStageEvents } = await scheduleSurvey({ connectApi, openApp });
  const page = await openApp('engineer');
  await expectText(page, 'Harbor Road');
  await page.context().setOffline(true);
  await pressText(page, 'Harbor Road');
  await advanceStore(page, 'On-site survey', { hasPhoto: true });
  await advanceStore(page, 'Survey report');
  await expectText(page, '2 to send');

  await page.context().setOffline(false);

  await expect(findText(page, /^\d+ to send$/)).toHaveCount(0);
  expect(await listStageEvents()).toMatchObject([
    { toStage: 4 },
    { toStage: 3, note: NOTE, photoPaths: [expect.any(String)] },
    { toStage: 2 },
  ]);
});

test('applies a change once after a lost response and a restart', async ({
  connectApi,
  openApp,
}) => {
  const { listStageEvents } = await scheduleSurvey({ connectApi, openApp });
  const page = await openApp('engineer');
  await pressText(page, 'Harbor Road');
  await advanceStore(page, 'On-site survey', { hasPhoto: true });
  await page.route('**/health', (route) => route.abort());
  await page.route('**/stages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await advanceStore(page, 'Survey report');
  await expectText(page, '1 to send');

  const repeatResponse = page.waitForResponse('**/stages');
  await page.reload();

  expect((await repeatResponse).status()).toBe(200);
  expect(await listStageEvents()).toMatchObject([{ toStage: 4 }, { toStage: 3 }, { toStage: 2 }]);
});
