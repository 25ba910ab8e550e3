import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, createImage, patchStore, PHOTO, postStageChange } from './support.ts';

setUpTestServer();

async function uploadPhotos(photos, storeValues = {}) {
  const { engineer, store } = await createAssignedStore({ stage: 2, ...storeValues });
  const { body } = await postStageChange(engineer, store, { photos });
  const events = await requestAs(engineer).get(`/stores/${store.id}/stages`);
  return { engineer, body, photoPaths: events.body.items[0]?.photoPaths };
}

async function getServedMetadata(photo, pathSuffix = '') {
  const { engineer, photoPaths } = await uploadPhotos([photo]);
  const response = await requestAs(engineer).get(`${photoPaths[0]}${pathSuffix}`);
  return sharp(response.body).metadata();
}

describe('a stored photo', () => {
  it('has its orientation applied', async () => {
    const photo = await createImage({ width: 40, height: 20 })
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await getServedMetadata(photo)).toMatchObject({ width: 20, height: 40 });
  });

  it('has no EXIF data', async () => {
    const photo = await createImage()
      .withExif({ IFD0: { Make: 'Phone' } })
      .toBuffer();

    expect((await getServedMetadata(photo)).exif).toBeUndefined();
  });

  it('is a JPEG even if a PNG was uploaded', async () => {
    expect((await getServedMetadata(await createImage().png().toBuffer())).format).toBe('jpeg');
  });

  it('has a square thumbnail', async () => {
    const photo = await createImage({ width: 1_200, height: 900 }).toBuffer();

    expect(await getServedMetadata(photo, '/thumbnail')).toMatchObject({ width: 256, height: 256 });
  });
});

describe.each(['', '/thumbnail'])('GET /photos/:id%s', (suffix) => {
  it('needs a token', async () => {
    const { photoPaths } = await uploadPhotos([PHOTO]);

    expect((await requestAs().get(photoPaths[0] + suffix)).status).toBe(401);
  });

  it("serves the store's partner", async () => {
    const partnerUser = await createUser('partner');
    const { photoPaths } = await uploadPhotos([PHOTO], { partnerId: partnerUser.partnerId });

    expect((await requestAs(partnerUser).get(photoPaths[0] + suffix)).type).toBe('image/jpeg');
  });

  it('answers 404 to another partner', async () => {
    const { photoPaths } = await uploadPhotos([PHOTO]);

    const response = await requestAs(await createUser('partner')).get(photoPaths[0] + suffix);

    expect(response.status).toBe(404);
  });

  it('answers 404 to the uploader after a reassignment', async () => {
    const { engineer, body: store, photoPaths } = await uploadPhotos([PHOTO]);

    await patchStore(store, { engineerId: null });

    expect((await requestAs(engineer).get(photoPaths[0] + suffix)).status).toBe(404);
  });
});

describe('limits', () => {
  it('accepts nine photos', async () => {
    expect((await uploadPhotos(Array(9).fill(PHOTO))).photoPaths).toHaveLength(9);
  });

  it('rejects ten photos', async () => {
    const { body } = await uploadPhotos(Array(10).fill(PHOTO));

    expect(body).toMatchObject({ status: 422, code: 'too_many_photos', params: { limit: 9 } });
  });

  it('rejects a photo above 15 MB', async () => {
    const { body } = await uploadPhotos([Buffer.alloc(15 * 1024 * 1024 + 1)]);

    expect(body).toMatchObject({ status: 413, code: 'photo_too_large', params: { limit: 15 } });
  });

  it('rejects a photo above 50 megapixels', async () => {
    const { body } = await uploadPhotos([
      await createImage({ width: 10_000, height: 5_001 }).toBuffer(),
    ]);

    expect(body).toMatchObject({ code: 'photo_resolution_too_high', params: { limit: 50 } });
  });
});

describe('invalid uploads', () => {
  it.each([
    ['text', Buffer.from('survey notes')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', PHOTO.subarray(0, -10)],
    ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('rejects %s', async (_description, content) => {
    expect((await uploadPhotos([content])).body).toMatchObject({
      status: 422,
      code: 'invalid_photo',
    });
  });

  it.each(['application/json', 'multipart/form-data; boundary=missing'])(
    'answers 400 to a body of type %s without parts',
    async (contentType) => {
      const { engineer, store } = await createAssignedStore({ stage: 3 });

      const response = await requestAs(engineer)
        .post(`/stores/${store.id}/stages`)
        .type(contentType)
        .send('{}');

      expect(response.status).toBe(400);
    },
  );
});
