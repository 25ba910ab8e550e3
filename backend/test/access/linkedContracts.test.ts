import { beforeEach, describe, expect, it } from 'vitest';
import { Contract } from '../../src/db/models/Contract.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import {
  createSharedClient,
  createTeam,
  listIdentifiers,
  listOccurrences,
  readAllRoutes,
} from './sharedClient.ts';

setUpTestServer();

let ownTeam;
let otherTeam;

beforeEach(async () => {
  const company = await createSharedClient();
  ownTeam = await createTeam(company, 'Alpha');
  otherTeam = await createTeam(company, 'Bravo');
});

/** Unlike an edit through the API, it changes neither `updatedAt` nor the history. */
function updateContractRow({ contract }, values) {
  return Contract.update(values, { where: { id: contract.id } });
}

describe.each(['parentId', 'renewedFromId'])(
  "a partner's responses are unchanged by a %s",
  (field) => {
    it("from its contract to another partner's", async () => {
      const responsesBefore = await readAllRoutes(ownTeam.users.partner, ownTeam);

      await updateContractRow(ownTeam, { [field]: otherTeam.contract.id });

      expect(await readAllRoutes(ownTeam.users.partner, ownTeam)).toEqual(responsesBefore);
    });

    it("from another partner's contract to its own", async () => {
      const responsesBefore = await readAllRoutes(ownTeam.users.partner, ownTeam);

      await updateContractRow(otherTeam, { [field]: ownTeam.contract.id });

      expect(await readAllRoutes(ownTeam.users.partner, ownTeam)).toEqual(responsesBefore);
    });
  },
);

it('lists a contract as expiring for its partner although another partner has the renewal', async () => {
  await updateContractRow(ownTeam, { endDate: '2026-03-31' });
  await updateContractRow(otherTeam, { renewedFromId: ownTeam.contract.id });

  const response = await requestAs(ownTeam.users.partner).get('/contracts?expiring=true');

  expect(response.body.items).toMatchObject([{ id: ownTeam.contract.id }]);
});

it("hides another partner's store from a partner whose contract is for that store", async () => {
  await updateContractRow(ownTeam, { storeId: otherTeam.store.id });

  const responses = await readAllRoutes(ownTeam.users.partner, ownTeam);

  expect(listOccurrences(responses, listIdentifiers(otherTeam))).toEqual([]);
});

it("does not reveal another partner's parent contract through the canBeParent filter", async () => {
  await updateContractRow(ownTeam, { parentId: otherTeam.contract.id });

  const response = await requestAs(ownTeam.users.partner).get('/contracts?canBeParent=true');

  expect(response.body.items).toMatchObject([{ id: ownTeam.contract.id }]);
});
