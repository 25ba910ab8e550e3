import { beforeEach, describe, expect, it } from 'vitest';
import { getBill, listBills, postBillAction, voidPayment } from '../support/billing.ts';
import { createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import {
  createSharedClient,
  createTeam,
  listIdentifiers,
  listOccurrences,
  patchRecord,
  readAllRoutes,
} from './sharedClient.ts';

setUpTestServer();

let company;
let oldTeam;
let newTeam;

beforeEach(async () => {
  company = await createSharedClient();
  oldTeam = await createTeam(company, 'Alpha');
  newTeam = await createTeam(company, 'Bravo');
});

describe('after a store is given to another partner and engineer', () => {
  beforeEach(() =>
    patchRecord(company.admin, `/stores/${oldTeam.store.id}`, {
      partnerId: newTeam.partner.id,
      engineerId: newTeam.users.engineer.id,
    }),
  );

  describe.each(['partner', 'engineer'])('%s', (role) => {
    it('of the old team receives nothing of the store or the new team', async () => {
      const { store, photo, users } = oldTeam;
      const storeTexts = [store.id, store.name, photo.id, 'Alpha note', 'image/jpeg'];

      const responses = await readAllRoutes(users[role], oldTeam);

      expect(listOccurrences(responses, [...storeTexts, ...listIdentifiers(newTeam)])).toEqual([]);
    });

    it('of the old team loses the notifications about the store', async () => {
      const page = await getNotificationPage(oldTeam.users[role]);

      expect(page).toMatchObject({ items: [], unreadCount: 0 });
    });

    it("of the new team reads the store's earlier photo", async () => {
      const response = await requestAs(newTeam.users[role]).get(`/photos/${oldTeam.photo.id}`);

      expect(response.status).toBe(200);
    });
  });

  it("the new partner receives neither the old partner's name, comments, contract nor bills", async () => {
    const { partner, users, contract, bill } = oldTeam;
    const ids = [partner.id, users.partner.id, contract.id, bill.id];
    const texts = [partner.name, users.partner.displayName, contract.number, 'Alpha comment'];

    const responses = await readAllRoutes(newTeam.users.partner, oldTeam);

    expect(listOccurrences(responses, [...ids, ...texts])).toEqual([]);
  });

  it('the old partner keeps its contract, directly under the client', async () => {
    const response = await requestAs(oldTeam.users.partner).get('/overview');

    expect(response.body.items).toMatchObject([
      { storeCount: 0, stores: [], contracts: [{ id: oldTeam.contract.id }] },
    ]);
  });

  it('the old partner keeps its share bill', async () => {
    const { items } = await listBills(oldTeam.users.partner);

    expect(items).toMatchObject([{ id: oldTeam.bill.id }]);
  });

  it.each(['/overview', '/contracts', '/bills'])(
    "the old partner finds nothing in %s by the store's name",
    async (path) => {
      const response = await requestAs(oldTeam.users.partner)
        .get(path)
        .query({ search: oldTeam.store.name });

      expect(response.body.items).toEqual([]);
    },
  );
});

describe('after a user is linked to another partner', () => {
  beforeEach(() =>
    patchRecord(company.admin, `/users/${oldTeam.users.partner.id}`, {
      partnerId: newTeam.partner.id,
      displayName: 'Li',
    }),
  );

  it("the user's session receives nothing of the old partner", async () => {
    const user = oldTeam.users.partner;
    const identifiers = listIdentifiers(oldTeam).filter((identifier) => identifier !== user.id);

    const responses = await readAllRoutes(user, oldTeam);

    expect(listOccurrences(responses, identifiers)).toEqual([]);
  });

  it("the user's session reads the new partner's records", async () => {
    const responses = await readAllRoutes(oldTeam.users.partner, newTeam);

    expect(Object.values(responses)).not.toContain('404');
  });

  it("the user's earlier comments stay hidden from the new partner", async () => {
    const storePath = `/stores/${oldTeam.store.id}`;
    await patchRecord(company.admin, storePath, { partnerId: newTeam.partner.id });

    const response = await requestAs(newTeam.users.partner).get(`${storePath}/comments`);

    expect(response.body.items).toEqual([]);
  });
});

it('hides the notifications about other partners from a finance user who becomes a partner', async () => {
  const user = await createUser('finance');
  await createTeam(company, 'Charlie');
  expect((await getNotificationPage(user)).unreadCount).toBeGreaterThan(0);

  await patchRecord(company.admin, `/users/${user.id}`, {
    role: 'partner',
    partnerId: newTeam.partner.id,
  });

  expect(await getNotificationPage(user)).toMatchObject({ items: [], unreadCount: 0 });
});

it('hides a contract from its former partner, who has only a voided share bill of it', async () => {
  const { admin } = company;
  const { bill, contract, users } = oldTeam;
  await voidPayment(admin, bill.payments[0]).expect(200);
  await postBillAction(admin, await getBill(admin, bill), 'void', {
    reason: 'Wrong partner',
  }).expect(200);
  await patchRecord(admin, `/contracts/${contract.id}`, {
    partnerId: newTeam.partner.id,
    number: 'Bravo-002',
  });

  const responses = await readAllRoutes(users.partner, oldTeam);

  expect(listOccurrences(responses, [contract.id, 'Bravo-002'])).toEqual([]);
});
