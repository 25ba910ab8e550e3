import { fireEvent, screen } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/actions';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { fillAdvanceDialog, openStore } from './screenActions';
import { addStoreRoutes, buildStore } from './storeRoutes';

describe('the list', () => {
  it('shows the days in the current stage', async () => {
    const stageUpdatedAt = new Date(Date.now() - 3 * 24 * 60 * 60_000).toISOString();
    addStoreRoutes(signInAs('business'), [buildStore({ stageUpdatedAt })]);

    await renderApp('/stores');

    expect(await screen.findByText('3 days in this stage')).toBeOnTheScreen();
  });

  it.each([
    ['Installation', { stage: 7 }],
    ['Archived', { archived: true }],
  ])('filters by %s', async (name, values) => {
    addStoreRoutes(signInAs('business'), [
      buildStore(),
      buildStore({ name: 'Old Town', ...values }),
    ]);
    await renderApp('/stores');

    fireEvent.press(await screen.findByRole('radio', { name }));

    expect(await screen.findByText('Old Town')).toBeOnTheScreen();
    expect(screen.queryByText('West Lake')).toBeNull();
  });
});

describe('the detail', () => {
  it.each([
    ['engineer', { stage: 2 }, 'Stage 2 of 8 · you act next'],
    ['engineer', { stage: 5 }, 'Stage 5 of 8 · Business acts next'],
    ['business', { stage: 2 }, 'Stage 2 of 8 · Zhang Wei acts next'],
    ['business', { engineerName: null }, 'Stage 2 of 8 · needs an engineer'],
  ])('tells %s who acts next on %j', async (role, storeValues, expectedText) => {
    await openStore(role, storeValues);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a partner no change but a comment', async () => {
    await openStore('partner');

    expect(screen.queryByRole('button', { name: /Advance|Return|Edit|Archive/ })).toBeNull();
    expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
  });

  it('moves a posted comment from the box to the timeline', async () => {
    await openStore('partner');
    await fillFields({ Comment: 'The side door opens at 9.' });

    await pressButton('Post comment');

    expect(await screen.findByText('The side door opens at 9.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('keeps an unposted comment through an app kill', async () => {
    const { adapters } = await openStore('partner');
    await fillFields({ Comment: 'The side door' });

    await restartApp(adapters);

    expect(await screen.findByDisplayValue('The side door')).toBeOnTheScreen();
  });

  it('becomes read-only when the store is archived', async () => {
    await openStore('business');
    await pressButton('Archive store');

    await pressButton('Confirm');

    expect(await screen.findByRole('button', { name: 'Restore store' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Advance|Edit|Post comment/ })).toBeNull();
  });

  it('saves an edit of an imported store that has no address', async () => {
    const { store } = await openStore('business', { address: '' });
    await pressButton('Edit store');
    await fillFields({ 'Store name': 'East Station' });

    await pressButton('Save');

    expect(store.name).toBe('East Station');
  });
});

describe('a stage change', () => {
  it('shows "Not permitted" to an engineer at stage 5', async () => {
    await openStore('engineer', { stage: 5 });

    await pressButton('Advance to Proposal approved');

    expect(screen.getByText(/^Not permitted/)).toBeOnTheScreen();
  });

  it('asks for a photo before stage 3', async () => {
    await openStore('engineer');
    await pressButton('Advance to On-site survey');
    await fillFields({ Note: 'Arrived' });

    await pressButton('Confirm');

    expect(screen.getByText('Add at least one photo to reach this stage.')).toBeOnTheScreen();
  });

  it('returns a store with a reason', async () => {
    const { timeline } = await openStore('engineer');
    await pressButton('Return to previous stage');
    await fillFields({ Reason: 'The site was closed.' });

    await pressButton('Confirm');

    expect(timeline).toMatchObject([{ toStage: 1, note: 'The site was closed.' }]);
  });

  it('links to Settings when the camera is denied', async () => {
    const { photoPicker } = (await openStore('engineer')).adapters;
    photoPicker.isCameraDenied = true;
    await fillAdvanceDialog();

    await pressButton('Settings');

    expect(photoPicker.openSettings).toHaveBeenCalled();
  });

  it('takes a library photo when the camera is denied', async () => {
    const { store, adapters } = await openStore('engineer');
    adapters.photoPicker.isCameraDenied = true;
    await fillAdvanceDialog();

    await pressButton('Library');
    await pressButton('Confirm');

    expect(store.stage).toBe(3);
  });

  it("deletes a removed photo's file", async () => {
    const { photoPicker } = (await openStore('engineer')).adapters;
    await fillAdvanceDialog();

    await pressButton('Remove photo 1');

    expect(photoPicker.storedPaths).toEqual([]);
  });

  it("deletes a discarded draft's photos", async () => {
    const { photoPicker } = (await openStore('engineer')).adapters;
    await fillAdvanceDialog();
    await pressButton('Cancel');
    await pressButton('Advance to On-site survey');

    await pressButton('Discard');

    expect(photoPicker.storedPaths).toEqual([]);
  });

  it('keeps its note and photo through an app kill', async () => {
    const { adapters } = await openStore('engineer');
    await fillAdvanceDialog();

    await restartApp(adapters);

    expect(await screen.findByDisplayValue('Power panel is in the basement.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('can be sent again after a conflict', async () => {
    const { api, store } = await openStore('engineer');
    await fillAdvanceDialog();
    api.changeRecord(store, { name: 'Renamed' });
    await pressButton('Confirm');
    expect(store.stage).toBe(2);

    await pressButton('Confirm');

    expect(store.stage).toBe(3);
  });
});
