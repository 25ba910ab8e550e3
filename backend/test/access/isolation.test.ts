import { beforeEach, describe, expect, it } from 'vitest';
import { exportBills, listBills } from '../support/billing.ts';
import { createClient } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { postStageAdvance } from '../support/processRequests.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { ACCESS_TABLE } from './accessTable.ts';
import { sendRequest } from './operations.ts';
import {
  CONTACT_DETAILS,
  createSharedClient,
  createTeam,
  findRecordId,
  listIdentifiers,
  listOccurrences,
  MONTH,
  readAllRoutes,
} from './sharedClient.ts';
import { buildValidRequest } from './validRequests.ts';

setUpTestServer();

let company;
let ownTeam;

beforeEach(async () => {
  company = await createSharedClient();
  ownTeam = await createTeam(company, 'Alpha');
});

/** Lists the routes that the role of `user` may call and that find a record of `team` by its ID. */
async function listReachableRoutes(user, team) {
  const routes = [];
  for (const { route, permittedCallers } of ACCESS_TABLE) {
    const id = findRecordId(team, route);
    if (!id || !permittedCallers.includes(user.role)) continue;
    const request = { ...(await buildValidRequest(user, route)), params: { id } };
    if ((await sendRequest(user, route, request)).status !== 404) routes.push(route);
  }
  return routes;
}

describe.each(['partner', 'engineer'])('%s', (role) => {
  it("reads its own team's records on every route", async () => {
    const responses = await readAllRoutes(ownTeam.users[role], ownTeam);

    expect(Object.values(responses)).not.toContain('404');
    expect(responses['GET /stores?search=Alpha']).toContain(ownTeam.store.id);
  });

  it('gets the same lists, counts, totals and files after another team joins the client', async () => {
    const responsesBefore = await readAllRoutes(ownTeam.users[role], ownTeam);

    await createTeam(company, 'Bravo');

    expect(await readAllRoutes(ownTeam.users[role], ownTeam)).toEqual(responsesBefore);
  });

  it('finds nothing of another team by search or filter', async () => {
    const otherTeam = await createTeam(company, 'Bravo');

    const responses = await readAllRoutes(ownTeam.users[role], otherTeam);

    expect(listOccurrences(responses, listIdentifiers(otherTeam))).toEqual([]);
  });

  it("reaches only the shared client by another team's IDs", async () => {
    const otherTeam = await createTeam(company, 'Bravo');

    const routes = await listReachableRoutes(ownTeam.users[role], otherTeam);

    expect(routes.filter((route) => !route.includes('/clients/{id}'))).toEqual([]);
  });

  it('reaches nothing by the IDs of a client that it does not work for', async () => {
    const otherTeam = await createTeam({ ...company, client: await createClient() }, 'Bravo');

    expect(await listReachableRoutes(ownTeam.users[role], otherTeam)).toEqual([]);
  });

  it("receives none of the client's contact details", async () => {
    const responses = await readAllRoutes(ownTeam.users[role], ownTeam);

    expect(listOccurrences(responses, Object.values(CONTACT_DETAILS))).toEqual([]);
  });

  it.each(['contactName', 'contactPhone'])('finds no client by its %s', async (field) => {
    const response = await requestAs(ownTeam.users[role])
      .get('/clients')
      .query({ search: CONTACT_DETAILS[field] });

    expect(response.body.items).toEqual([]);
  });

  it("does not mark another team's notifications as read", async () => {
    const otherUser = (await createTeam(company, 'Bravo')).users[role];

    await requestAs(ownTeam.users[role]).post('/notifications/read-all').expect(204);

    expect((await getNotificationPage(otherUser)).unreadCount).toBeGreaterThan(0);
  });
});

describe('partner', () => {
  it("does not find the client in the tree by another team's store or contract", async () => {
    await createTeam(company, 'Bravo');

    const response = await requestAs(ownTeam.users.partner).get('/overview?search=Bravo');

    expect(response.body.items).toEqual([]);
  });

  it('receives no company profit', async () => {
    const { body } = await requestAs(ownTeam.users.partner).get(
      `/contracts/${ownTeam.contract.id}`,
    );

    expect(body.profit).toEqual({ cycleCount: 12, partnerShareCents: 100_000 });
    expect(body.totals).not.toHaveProperty('profitCents');
  });

  it("receives neither its contract's receivable and payable nor their status", async () => {
    const { items } = await listBills(company.admin);
    const billIds = items.filter(({ kind }) => kind !== 'partner_share').map(({ id }) => id);

    const responses = await readAllRoutes(ownTeam.users.partner, ownTeam);

    expect(billIds).toHaveLength(2);
    expect(listOccurrences(responses, [...billIds, 'receivableStatus'])).toEqual([]);
  });

  it('exports only its share bill', async () => {
    expect(await exportBills(ownTeam.users.partner)).toMatchObject([{ Amount: '1000.00' }]);
  });

  describe.each(['receivable', 'payable'])('with the kind %s', (kind) => {
    it("gets 404 for its own contract's bill", async () => {
      const [bill] = (await listBills(company.admin, { kind })).items;

      const response = await requestAs(ownTeam.users.partner).get(`/bills/${bill.id}`);

      expect(response.status).toBe(404);
    });

    it.each(['/statements', '/statements.csv'])('gets 403 from %s', async (path) => {
      const query = { kind, month: MONTH, clientId: company.client.id };

      const response = await requestAs(ownTeam.users.partner).get(path).query(query);

      expect(response.status).toBe(403);
    });
  });
});

describe('engineer', () => {
  it("gets 404, not 409, for a stale stage change on another engineer's store", async () => {
    const { store: staleStore } = await createTeam(company, 'Bravo');

    const response = await postStageAdvance(requestAs(ownTeam.users.engineer), staleStore);

    expect(response.status).toBe(404);
  });

  it('receives nothing about the contract and the bills of its store', async () => {
    const { users, contract, bill } = ownTeam;

    const responses = await readAllRoutes(users.engineer, ownTeam);

    expect(listOccurrences(responses, [contract.id, contract.number, bill.id, 'Cents'])).toEqual(
      [],
    );
  });
});
