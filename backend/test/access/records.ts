// Each `createVisible*` function creates a record inside the scope of `user`, if the role has one.
import sharp from 'sharp';
import {
  createBill,
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { postStageAdvance } from '../support/processRequests.ts';
import { requestAs } from '../support/server.ts';

export const PHOTO = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export function createVisibleStore(user, values = {}) {
  const engineerId = user.role === 'engineer' ? user.id : null;
  return createStore({ engineerId, partnerId: user.partnerId, ...values });
}

export async function createVisibleClient(user) {
  const client = await createClient();
  await createVisibleStore(user, { clientId: client.id });
  return client;
}

export function createVisibleContract(user, values = {}) {
  return createContract({ partnerId: user.partnerId, createdBy: user.id, ...values });
}

export async function createVisibleBill(user, values = {}) {
  const partnerId = user.partnerId ?? (await createPartner()).id;
  return createBill({ kind: 'partner_share', partnerId, ...values });
}

/** Advances `store` as `user` with one photo, and returns that photo. */
export async function uploadPhoto(user, store, note?) {
  await postStageAdvance(requestAs(user), store, note).expect(200);
  const { body } = await requestAs(user).get(`/stores/${store.id}/stages`).expect(200);
  return { id: body.items[0].photoPaths[0].split('/').at(-1) };
}

export async function createVisiblePhoto(user) {
  return uploadPhoto(await createUser('admin'), await createVisibleStore(user));
}
