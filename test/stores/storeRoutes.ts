import { randomUUID } from 'node:crypto';
import { canChangeStage, getTargetStage } from '@domain/stages';
import { buildPage, FakeProblem } from '../support/FakeApi';

export function buildStore(values = {}) {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    clientName: 'Sample Foods',
    name: 'West Lake',
    address: '18 Lake Road',
    engineerId: 'engineer-id',
    engineerName: 'Zhang Wei',
    partnerId: null,
    partnerName: null,
    partnerDefaultSharePct: null,
    stage: 2,
    stageUpdatedAt: '2026-03-01T02:00:00.000Z',
    archived: false,
    createdAt: '2026-03-01T02:00:00.000Z',
    updatedAt: '2026-03-01T02:00:00.000Z',
    ...values,
  };
}

/** Serves `stores` from `api`. Returns their stage events and comments, oldest first. */
export function addStoreRoutes(api, stores) {
  const timeline = [];

  function addTimelineItem(storeId, values) {
    timeline.push({ id: randomUUID(), storeId, at: new Date().toISOString(), ...values });
    return timeline.at(-1);
  }

  api.addRoute('GET /contracts', () => buildPage([]));
  api.addRoute('GET /stores', ({ query: { stage, archived = false } }) =>
    buildPage(
      stores.filter((store) => store.archived === archived && (!stage || store.stage === stage)),
    ),
  );
  api.addRoute('GET /stores/:id', ({ id }) => api.findRecord(stores, id));
  api.addRoute('PATCH /stores/:id', ({ id, body }) =>
    api.changeRecord(api.findRecord(stores, id), body),
  );
  api.addRoute('GET /stores/:id/timeline', ({ id }) =>
    buildPage(timeline.filter(({ storeId }) => storeId === id).reverse()),
  );
  api.addRoute('POST /stores/:id/comments', ({ id, body }) =>
    addTimelineItem(api.findRecord(stores, id).id, {
      type: 'comment',
      authorName: api.user.displayName,
      ...body,
    }),
  );
  api.addRoute('POST /stores/:id/stages', ({ id, body }) => {
    const store = api.findRecord(stores, id);
    api.assertCurrentVersion(store, body.get('updatedAt'));
    if (!canChangeStage(api.user.role, store.stage)) throw new FakeProblem(403, 'forbidden');
    if (store.archived) throw new FakeProblem(422, 'store_archived');
    const toStage = getTargetStage(store.stage, body.get('direction'));
    addTimelineItem(id, {
      type: 'stage_event',
      fromStage: store.stage,
      toStage,
      note: body.get('note'),
      photoPaths: body.getAll('photos'),
      actorName: api.user.displayName,
    });
    return api.changeRecord(store, { stage: toStage });
  });
  return timeline;
}
