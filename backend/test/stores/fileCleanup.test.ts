import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { DatabaseError } from 'sequelize';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { StageEvent } from '../../src/db/models/StageEvent.ts';
import { config, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, listFileNames, PHOTO, postStageChange } from './support.ts';

setUpTestServer();

const NO_FILES = { temporary: 0, stored: 0 };
const ONE_PHOTO_WITH_THUMBNAIL = { temporary: 0, stored: 2 };

let temporaryDirectory;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pactbook-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  await rm(temporaryDirectory, { recursive: true });
});

function countFiles() {
  return {
    temporary: listFileNames(temporaryDirectory).length,
    stored: listFileNames(config.uploadDirectory).length,
  };
}

it('leaves no file after a refused change', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 5 });

  await postStageChange(engineer, store, { photos: [PHOTO] }).expect(403);

  expect(countFiles()).toEqual(NO_FILES);
});

it('leaves no file when a later photo is invalid', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });

  await postStageChange(engineer, store, { photos: [PHOTO, Buffer.from('text')] }).expect(422);

  expect(countFiles()).toEqual(NO_FILES);
});

it('leaves no file past the photo limit', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });

  await postStageChange(engineer, store, { photos: Array(10).fill(PHOTO) }).expect(422);

  expect(countFiles()).toEqual(NO_FILES);
});

it('leaves no file after a rollback', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });
  vi.spyOn(StageEvent, 'create').mockRejectedValueOnce(new Error('INSERT failed'));

  await postStageChange(engineer, store, { photos: [PHOTO] }).expect(500);

  expect(countFiles()).toEqual(NO_FILES);
});

it('leaves no file after an aborted upload', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });
  const unfinishedPhoto = new PassThrough();
  unfinishedPhoto.write(PHOTO);
  const request = postStageChange(engineer, store, { photos: [unfinishedPhoto] });
  const completion = Promise.allSettled([request]);
  await expect.poll(countFiles, { timeout: 10_000 }).toEqual({ temporary: 1, stored: 0 });

  request.abort();
  await completion;

  await expect.poll(countFiles, { timeout: 10_000 }).toEqual(NO_FILES);
});

it('stores a photo once when the transaction is retried after a deadlock', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });
  const deadlock = Object.assign(new Error('deadlock detected'), { code: '40P01' });
  vi.spyOn(StageEvent, 'create').mockRejectedValueOnce(new DatabaseError(deadlock));

  await postStageChange(engineer, store, { photos: [PHOTO] }).expect(200);

  expect(countFiles()).toEqual(ONE_PHOTO_WITH_THUMBNAIL);
});

it('stores a photo once when the change is repeated', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 2 });
  const change = { photos: [PHOTO], idempotencyKey: 'key-1' };
  await postStageChange(engineer, store, change);

  await postStageChange(engineer, store, change).expect(200);

  expect(countFiles()).toEqual(ONE_PHOTO_WITH_THUMBNAIL);
});
