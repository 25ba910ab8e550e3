import { randomUUID } from 'node:crypto';
import { StageQueue } from '@/services/offline/StageQueue';
import { markOffline, markSynced } from '@/state/connectivity';
import { startSession } from '@/state/session';
import { buildProfile } from '../support/builders';
import { FakeProblem } from '../support/FakeApi';
import { FakePhotoPicker } from '../support/FakePhotoPicker';
import { signInAs } from '../support/renderApp';
import { createDatabaseOpener } from '../support/sqlite';
import { addStoreRoutes, buildStore } from './storeRoutes';

let api, store, otherStore, stores, timeline, photoPicker, openDatabase, queue;

/** A new queue on the same SQLite file, as after a cold start. */
function createQueue(userId = 'engineer-id') {
  return new StageQueue({ userId, openDatabase, photoPicker, onServerChange: jest.fn() });
}

beforeEach(() => {
  api = signInAs('engineer');
  stores = [buildStore(), buildStore()];
  [store, otherStore] = stores;
  timeline = addStoreRoutes(api, stores);
  photoPicker = new FakePhotoPicker();
  openDatabase = createDatabaseOpener();
  queue = createQueue();
});

function buildChange(values = {}) {
  return {
    id: randomUUID(),
    storeId: store.id,
    storeName: store.name,
    storeUpdatedAt: store.updatedAt,
    fromStage: 2,
    toStage: 3,
    note: 'Power panel is in the basement.',
    photoPaths: [photoPicker.addPhoto()],
    ...values,
  };
}

async function queueOffline(values = {}) {
  const change = buildChange(values);
  markOffline();
  await queue.submitChange(change);
  markSynced();
  return change;
}

function listEntries() {
  return queue.state.getState().entries;
}

describe('an online change', () => {
  it('deletes its photos once it is sent', async () => {
    await queue.submitChange(buildChange());

    expect(photoPicker.storedPaths).toEqual([]);
  });

  it('throws a refusal and keeps the photos for the form', async () => {
    store.archived = true;
    const change = buildChange();

    await expect(queue.submitChange(change)).rejects.toThrow('store_archived');

    expect(photoPicker.storedPaths).toEqual(change.photoPaths);
  });

  it('is queued after a lost response and applied once', async () => {
    api.dropsNextWriteResponse = true;
    expect(await queue.submitChange(buildChange())).toBe('queued');

    markSynced();
    await queue.syncEntries();

    expect(timeline).toHaveLength(1);
    expect(listEntries()).toEqual([]);
  });
});

describe('a queued change', () => {
  it('is sent with its note and photos after a kill and restart', async () => {
    const { note, photoPaths } = await queueOffline();

    await createQueue().syncEntries();

    expect(timeline).toMatchObject([{ toStage: 3, note, photoPaths }]);
  });

  it('deletes its photos once it is sent', async () => {
    await queueOffline();

    await queue.syncEntries();

    expect(photoPicker.storedPaths).toEqual([]);
  });

  it("follows the store's earlier changes in order, with one request each", async () => {
    await queueOffline();
    await queueOffline({ fromStage: 3, toStage: 4 });
    await queueOffline({ fromStage: 4, toStage: 3 });

    await Promise.all([queue.syncEntries(), queue.syncEntries()]);

    expect(timeline.map(({ toStage }) => toStage)).toEqual([3, 4, 3]);
    expect(api.requests).toHaveLength(3);
  });

  it('is applied once if its response is lost and the app restarts', async () => {
    await queueOffline();
    api.dropsNextWriteResponse = true;
    await queue.syncEntries();

    markSynced();
    queue = createQueue();
    await queue.syncEntries();

    expect(timeline).toHaveLength(1);
    expect(listEntries()).toEqual([]);
  });

  it('is resent after a 409 if the store is still at its starting stage', async () => {
    await queueOffline();
    api.changeRecord(store, { name: 'Renamed' });

    await queue.syncEntries();

    expect(store.stage).toBe(3);
  });

  it.each([
    [500, 'internal_error'],
    [429, 'rate_limited'],
  ])('stays pending through any number of %i answers', async (status, code) => {
    await queueOffline();
    api.addRoute('POST /stores/:id/stages', () => Promise.reject(new FakeProblem(status, code)));

    for (let attempt = 0; attempt < 10; attempt += 1) await queue.syncEntries();

    expect(listEntries()).toMatchObject([{ refusal: null }]);
  });
});

describe('a refused change', () => {
  it('stays in the queue if the store was moved in the meantime', async () => {
    await queueOffline();
    api.changeRecord(store, { stage: 3 });

    await queue.syncEntries();

    expect(timeline).toEqual([]);
    expect(listEntries()).toMatchObject([{ refusal: { code: 'stale_record' } }]);
  });

  it('keeps its reason through a restart if the store was reassigned', async () => {
    await queueOffline();
    stores.shift();
    await queue.syncEntries();

    markOffline();
    queue = createQueue();
    await queue.syncEntries();

    expect(listEntries()).toMatchObject([{ refusal: { code: 'not_found' } }]);
  });

  it('results from a missing photo file', async () => {
    photoPicker.deletePhotos((await queueOffline()).photoPaths);

    await queue.syncEntries();

    expect(listEntries()).toMatchObject([{ refusal: { code: 'invalid_photo' } }]);
  });

  it('blocks the later changes of its own store only', async () => {
    await queueOffline();
    await queueOffline({ fromStage: 3, toStage: 4 });
    await queueOffline({ storeId: otherStore.id });
    api.changeRecord(store, { stage: 3 });

    await queue.syncEntries();

    expect(timeline).toMatchObject([{ storeId: otherStore.id }]);
  });

  it('is applied by a retry once the cause is gone', async () => {
    await queueOffline();
    api.changeRecord(store, { archived: true });
    await queue.syncEntries();
    api.changeRecord(store, { archived: false });

    await queue.retryEntry(listEntries()[0]);

    expect(store.stage).toBe(3);
  });

  it('stays in the queue if posting it as a comment fails', async () => {
    await queueOffline();
    stores.shift();
    await queue.syncEntries();

    await expect(queue.postEntryAsComment(listEntries()[0])).rejects.toThrow('not_found');

    expect(listEntries()).toHaveLength(1);
  });
});

it('does not apply a later change in place of a discarded one', async () => {
  await queueOffline();
  await queueOffline({ fromStage: 3, toStage: 4 });
  await queue.removeEntry(listEntries()[0]);

  await queue.syncEntries();

  expect(store.stage).toBe(2);
});

describe('sessions', () => {
  it('sends an entry after a 401 once its author signs in again', async () => {
    await queueOffline();
    api.isSessionExpired = true;
    await queue.syncEntries();

    api.isSessionExpired = false;
    startSession({ token: 'new-token', user: api.user });
    await createQueue().syncEntries();

    expect(store.stage).toBe(3);
  });

  it("neither shows nor sends another user's entries", async () => {
    await queueOffline();
    startSession({ token: 'admin-token', user: buildProfile('admin') });

    queue = createQueue('admin-id');
    await queue.syncEntries();

    expect(listEntries()).toEqual([]);
    expect(api.requests).toEqual([]);
  });

  it('stops a running sync when another user signs in', async () => {
    await queueOffline();
    await queueOffline({ storeId: otherStore.id });
    api.addRoute('POST /stores/:id/stages', () => {
      startSession({ token: 'admin-token', user: buildProfile('admin') });
      throw new FakeProblem(409, 'stale_record');
    });

    await queue.syncEntries();

    expect(api.requests).toHaveLength(1);
  });
});

it('opens its database again after a failure', async () => {
  openDatabase = jest.fn(openDatabase).mockRejectedValueOnce(new Error('disk is full'));
  queue = createQueue();
  await expect(queue.syncEntries()).rejects.toThrow('disk is full');

  await queueOffline();

  expect(listEntries()).toHaveLength(1);
});
