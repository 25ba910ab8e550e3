import { expect, it } from 'vitest';
import { createClient, createContract, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function postStatus(role, { id, updatedAt }, body) {
  return requestAs(await createUser(role))
    .post(`/clients/${id}/status`)
    .send({ reason: 'Closed down', ...body, updatedAt });
}

it.each([
  ['business', 'prospect', 'signed', 200],
  ['business', 'prospect', 'terminated', 200],
  ['business', 'signed', 'terminated', 200],
  ['business', 'terminated', 'prospect', 403],
  ['admin', 'terminated', 'prospect', 200],
  ['admin', 'terminated', 'signed', 422],
  ['admin', 'signed', 'prospect', 422],
  ['admin', 'signed', 'signed', 422],
])(
  'answers a move by %s from %s to %s with %i',
  async (role, fromStatus, status, expectedStatus) => {
    const client = await createClient({ status: fromStatus });

    expect((await postStatus(role, client, { status })).status).toBe(expectedStatus);
  },
);

it('requires a reason to terminate', async () => {
  const response = await postStatus('business', await createClient(), {
    status: 'terminated',
    reason: ' ',
  });

  expect(response.body.errors).toEqual([{ field: 'reason', code: 'required' }]);
});

it('does not terminate a client with an active contract', async () => {
  const client = await createClient({ status: 'signed' });
  await createContract({ clientId: client.id });

  expect((await postStatus('business', client, { status: 'terminated' })).body.code).toBe(
    'client_has_active_contracts',
  );
});
