import { describe, expect, it } from 'vitest';
import { createClient, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';
import { ACCESS_TABLE, NO_TOKEN, ROLES } from './accessTable.ts';
import { OPERATIONS, sendRequest } from './operations.ts';
import { buildValidRequest } from './validRequests.ts';

setUpTestServer();

it('has exactly one access table row for each route in openapi.json', () => {
  const listRoutes = (rows) => rows.map(({ route }) => route).sort();

  expect(listRoutes(ACCESS_TABLE)).toEqual(listRoutes(OPERATIONS));
});

for (const { route, successStatus, permittedCallers } of ACCESS_TABLE) {
  describe(route, () => {
    const roleCases = ROLES.map((role) => [
      permittedCallers.includes(role) ? successStatus : 403,
      role,
    ]);
    const statusWithoutToken = permittedCallers.includes(NO_TOKEN) ? successStatus : 401;

    it.each(roleCases)('answers %i to %s', async (expectedStatus, role) => {
      const user = await createUser(role);

      const response = await sendRequest(user, route, await buildValidRequest(user, route));

      expect(response.status, response.text).toBe(expectedStatus);
    });

    it(`answers ${statusWithoutToken} without a token`, async () => {
      const request = await buildValidRequest(await createUser('admin'), route);

      const response = await sendRequest(undefined, route, request);

      expect(response.status, response.text).toBe(statusWithoutToken);
    });
  });
}

describe('a business user, on a route that the role may call', () => {
  it('cannot list bills without a contractId', async () => {
    const response = await requestAs(await createUser('business')).get('/bills');

    expect(response.status).toBe(403);
  });

  it('cannot edit an active contract', async () => {
    const user = await createUser('business');
    const { id, updatedAt } = await createContract({ createdBy: user.id });

    const response = await requestAs(user)
      .patch(`/contracts/${id}`)
      .send({ payableCents: 1, updatedAt });

    expect(response.status).toBe(403);
  });

  it("cannot delete another user's draft", async () => {
    const { id } = await createContract({ status: 'draft' });

    const response = await requestAs(await createUser('business')).delete(`/contracts/${id}`);

    expect(response.status).toBe(403);
  });

  it('cannot reopen a terminated client', async () => {
    const user = await createUser('business');
    const { id, updatedAt } = await createClient({ status: 'terminated', statusReason: 'Closed' });

    const response = await requestAs(user)
      .post(`/clients/${id}/status`)
      .send({ status: 'prospect', updatedAt });

    expect(response.status).toBe(403);
  });
});
