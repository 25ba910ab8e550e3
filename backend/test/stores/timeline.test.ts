import { describe, expect, it } from 'vitest';
import { ROLES } from '../../src/domain/enums.ts';
import { createStore, createUser } from '../support/factories.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';
import { createAssignedStore, patchStore, postComment, postStageChange } from './support.ts';

setUpTestServer();

function listTexts(response) {
  return response.body.items.map((item) => item.note ?? item.body);
}

describe('POST /stores/:id/comments', () => {
  it.each(ROLES)('accepts a comment from %s', async (role) => {
    const user = await createUser(role);
    const engineerId = role === 'engineer' ? user.id : null;
    const store = await createStore({ engineerId, partnerId: user.partnerId });

    const response = await postComment(user, store, 'The side door opens at 9.');

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      body: 'The side door opens at 9.',
      authorName: user.displayName,
    });
  });

  it('answers 404 to the partner of another store', async () => {
    expect(
      (await postComment(await createUser('partner'), await createStore(), 'Hello')).status,
    ).toBe(404);
  });

  it('rejects a comment on an archived store', async () => {
    const { engineer, store } = await createAssignedStore({ archived: true });

    expect((await postComment(engineer, store, 'Hello')).body.code).toBe('store_archived');
  });

  it('rejects a comment above 2,000 characters', async () => {
    const { engineer, store } = await createAssignedStore();

    const response = await postComment(engineer, store, 'x'.repeat(2_001));

    expect(response.body.errors).toEqual([
      { field: 'body', code: 'too_long', params: { limit: 2_000 } },
    ]);
  });
});

it('pages through stage events and comments together, newest first', async () => {
  const { engineer, store } = await createAssignedStore({ stage: 3 });
  await postComment(engineer, store, 'First');
  await postStageChange(engineer, store, { note: 'Second' });
  clock.advanceTime({ minutes: 1 });
  await postComment(engineer, store, 'Third');
  const getPage = (cursor?) =>
    requestAs(engineer).get(`/stores/${store.id}/timeline`).query({ limit: 2, cursor });

  const firstPage = await getPage();
  const lastPage = await getPage(firstPage.body.nextCursor);

  expect([listTexts(firstPage), listTexts(lastPage)]).toEqual([['Third', 'Second'], ['First']]);
  expect(lastPage.body.nextCursor).toBeNull();
});

describe.each(['comments', 'timeline'])(
  'GET /stores/:id/%s after a change of partner',
  (resource) => {
    async function reassignCommentedStore() {
      const formerPartner = await createUser('partner');
      const partner = await createUser('partner');
      const business = await createUser('business');
      const store = await createStore({ partnerId: formerPartner.partnerId });
      await postComment(business, store, 'From business');
      await postComment(formerPartner, store, 'From the former partner');
      await patchStore(store, { partnerId: partner.partnerId });
      await postComment(partner, store, 'From the partner');
      return { partner, business, path: `/stores/${store.id}/${resource}` };
    }

    it("hides the former partner's comments from the new partner", async () => {
      const { partner, path } = await reassignCommentedStore();

      expect(listTexts(await requestAs(partner).get(path))).toEqual([
        'From the partner',
        'From business',
      ]);
    });

    it('shows staff every comment', async () => {
      const { business, path } = await reassignCommentedStore();

      expect(listTexts(await requestAs(business).get(path))).toHaveLength(3);
    });
  },
);
