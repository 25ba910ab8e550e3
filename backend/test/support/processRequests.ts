import sharp from 'sharp';

const PHOTO = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export const CLIENT_BODY = {
  name: 'Sample Foods',
  contactName: 'Li Ming',
  contactPhone: '13800000000',
  address: '18 Lake Road',
};

/** Sends the request at once, which supertest otherwise does only when it is awaited. */
export async function postClient(server, user, headers = {}) {
  return server.requestAs(user).post('/clients').set(headers).send(CLIENT_BODY);
}

export function requestSignInCode(server, user) {
  return server.requestAs().post('/auth/code').send({ email: user.email });
}

/** Advances `store` with one photo. */
export function postStageAdvance(agent, { id, updatedAt }, note = 'Visited') {
  return agent
    .post(`/stores/${id}/stages`)
    .field({ direction: 'advance', note, updatedAt: new Date(updatedAt).toISOString() })
    .attach('photos', PHOTO, 'photo.jpg');
}

/** Returns the content of the first photo of the store's latest stage change. */
export async function downloadPhoto(agent, store) {
  const stages = await agent.get(`/stores/${store.id}/stages`).expect(200);
  const photo = await agent.get(stages.body.items[0].photoPaths[0]).expect(200);
  return photo.body;
}
