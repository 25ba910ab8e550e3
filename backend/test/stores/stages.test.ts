import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { StageEvent } from '../../src/db/models/StageEvent.ts';
import { STAGES } from '../../src/domain/stages.ts';
import { createStore, createUser } from '../support/factories.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, createImage, PHOTO, postStageChange } from './support.ts';

setUpTestServer();

describe('permission', () => {
  it.each([
    ['admin', 'advance', [1, 2, 3, 4, 5, 6, 7]],
    ['admin', 'return', [2, 3, 4, 5, 6, 7, 8]],
    ['business', 'advance', [1, 5, 6]],
    ['business', 'return', [5, 6, 8]],
    ['engineer', 'advance', [2, 3, 4, 7]],
    ['engineer', 'return', [2, 3, 4, 7]],
    ['finance', 'advance', []],
    ['partner', 'advance', []],
  ])('lets %s %s from stages %j', async (role, direction, expectedStages) => {
    const user = await createUser(role);
    const engineerId = role === 'engineer' ? user.id : null;
    const acceptedStages = [];

    for (const stage of STAGES) {
      const store = await createStore({ stage, engineerId, partnerId: user.partnerId });
      const response = await postStageChange(user, store, { direction, photos: [PHOTO] });
      if (response.status === 200) acceptedStages.push(stage);
    }

    expect(acceptedStages).toEqual(expectedStages);
  });

  it('answers 403 to an engineer at stage 5', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 5 });

    expect((await postStageChange(engineer, store)).body).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  it("answers 404 for another engineer's store", async () => {
    const { store } = await createAssignedStore({ stage: 3 });

    expect((await postStageChange(await createUser('engineer'), store)).status).toBe(404);
  });
});

describe('rules', () => {
  it.each([
    [{ stage: 2 }, {}, 'photo_required'],
    [{ stage: 7 }, {}, 'photo_required'],
    [{ stage: 8 }, {}, 'stage_out_of_range'],
    [{ stage: 1 }, { direction: 'return' }, 'stage_out_of_range'],
    [{ stage: 3 }, { note: ' ' }, 'validation_failed'],
    [{ stage: 3 }, { direction: 'return', note: '' }, 'validation_failed'],
    [{ archived: true }, {}, 'store_archived'],
  ])('rejects store %j with change %j as %s', async (storeValues, change, code) => {
    const response = await postStageChange(
      await createUser('admin'),
      await createStore(storeValues),
      change,
    );

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it('needs no photo to return into stage 3', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 4 });

    expect((await postStageChange(engineer, store, { direction: 'return' })).body.stage).toBe(3);
  });

  it('applies one of two concurrent changes', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 3 });

    const responses = await Promise.all([
      postStageChange(engineer, store),
      postStageChange(engineer, store),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('an applied change', () => {
  it('restarts the time in stage', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 3 });
    clock.advanceTime({ days: 2 });

    const response = await postStageChange(engineer, store);

    expect(response.body).toMatchObject({ stage: 4, stageUpdatedAt: clock.now.toISOString() });
  });

  it('is listed with its note and actor', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 3 });

    await postStageChange(engineer, store, { note: '配电箱在地下室' });

    const response = await requestAs(engineer).get(`/stores/${store.id}/stages`);
    expect(response.body.items).toMatchObject([
      { fromStage: 3, toStage: 4, note: '配电箱在地下室', actorName: engineer.displayName },
    ]);
  });

  it('writes an audit event', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 3 });

    await postStageChange(engineer, store);

    expect(await AuditEvent.findAll({ where: { recordId: store.id } })).toMatchObject([
      { action: 'stage_changed', oldValues: { stage: 3 }, newValues: { stage: 4 } },
    ]);
  });
});

describe('Idempotency-Key', () => {
  const change = { idempotencyKey: 'key-1', photos: [PHOTO] };

  it('returns the first response although the role may not act at the new stage', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 4 });
    const first = await postStageChange(engineer, store, change);

    const repeat = await postStageChange(engineer, store, change);

    expect(repeat.status).toBe(200);
    expect(repeat.body).toEqual(first.body);
  });

  it('applies concurrent repeats once', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 2 });

    const responses = await Promise.all([
      postStageChange(engineer, store, change),
      postStageChange(engineer, store, change),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await StageEvent.count()).toBe(1);
  });

  it('rejects the same key with another photo', async () => {
    const { engineer, store } = await createAssignedStore({ stage: 2 });
    await postStageChange(engineer, store, change);
    const photos = [await createImage({ background: 'blue' }).toBuffer()];

    const response = await postStageChange(engineer, store, { ...change, photos });

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});
