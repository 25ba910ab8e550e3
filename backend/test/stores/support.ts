import { existsSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import { createStore, createUser } from '../support/factories.ts';
import { requestAs } from '../support/server.ts';

export function createImage({ width = 40, height = 20, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export const PHOTO = await createImage().toBuffer();

export async function createAssignedStore(values = {}) {
  const engineer = await createUser('engineer');
  return { engineer, store: await createStore({ engineerId: engineer.id, ...values }) };
}

export function postStageChange(
  user,
  store,
  { direction = 'advance', note = 'Done', photos = [], idempotencyKey } = {},
) {
  const request = requestAs(user)
    .post(`/stores/${store.id}/stages`)
    .field({ direction, note, updatedAt: new Date(store.updatedAt).toISOString() });
  if (idempotencyKey) request.set('Idempotency-Key', idempotencyKey);
  for (const photo of photos) request.attach('photos', photo, 'site.jpg');
  return request;
}

export function postComment(user, store, body) {
  return requestAs(user).post(`/stores/${store.id}/comments`).send({ body });
}

export async function patchStore(store, changes) {
  return requestAs(await createUser('business'))
    .patch(`/stores/${store.id}`)
    .send({ updatedAt: store.updatedAt, ...changes });
}

export function listFileNames(directory) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}
