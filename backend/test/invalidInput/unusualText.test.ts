import { describe, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from '../access/operations.ts';
import { buildValidRequest, preparePermittedRequest } from '../access/validRequests.ts';
import { exportBills } from '../support/billing.ts';
import {
  createBill,
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

/** Texts with a meaning in SQL, LIKE, Sequelize, `String.replace`, JSON, CSV or a URL. */
const ASCII_TERMS = [
  "O'Neil",
  '"a,b"',
  '$1',
  '$name',
  '$$',
  "$&$'",
  '$id$',
  ':name',
  '?',
  '%',
  '_',
  ';--',
  '{a}',
  '\\n',
  'C:\\',
];
const TERMS = [...ASCII_TERMS, 'a  b', '合账', '👩‍🔧', '𠮷'];
const TEXT = TERMS.join(' ');

/** A write, its text fields, and the read that returns them. */
const ROUND_TRIPS = [
  ['POST /users', ['displayName'], 'GET /users'],
  ['PATCH /users/{id}', ['displayName'], 'GET /users/{id}'],
  ['POST /partners', ['name'], 'GET /partners'],
  ['PATCH /partners/{id}', ['name'], 'GET /partners/{id}'],
  ['POST /clients', ['name', 'contactName', 'address', 'notes'], 'GET /clients'],
  ['PATCH /clients/{id}', ['name', 'contactName', 'address', 'notes'], 'GET /clients/{id}'],
  ['PATCH /clients/{id}', ['name'], 'GET /clients/{id}/history'],
  ['POST /clients/{id}/status', ['reason'], 'GET /clients/{id}/history'],
  ['POST /stores', ['name', 'address'], 'GET /stores'],
  ['PATCH /stores/{id}', ['name', 'address'], 'GET /stores/{id}'],
  ['POST /stores/{id}/stages', ['note'], 'GET /stores/{id}/stages'],
  ['POST /stores/{id}/comments', ['body'], 'GET /stores/{id}/comments'],
  ['POST /contracts', ['number'], 'GET /contracts'],
  ['PATCH /contracts/{id}', ['number'], 'GET /contracts/{id}'],
  ['POST /contracts/{id}/renew', ['number'], 'GET /contracts'],
  ['POST /contracts/{id}/end', ['reason'], 'GET /contracts/{id}/history'],
  ['POST /contracts/{id}/void', ['reason'], 'GET /contracts/{id}/history'],
  ['POST /bills/{id}/void', ['reason'], 'GET /bills/{id}/history'],
  ['POST /bills/{id}/write-off', ['reason'], 'GET /bills/{id}/history'],
  ['POST /bills/{id}/payments', ['reference'], 'GET /bills/{id}'],
  ['POST /bills/{id}/settle', ['reference'], 'GET /bills/{id}'],
  ['POST /payments/batch', ['reference'], 'GET /bills', { paidMonth: '2026-03' }],
  [
    'POST /statements/review',
    ['comment'],
    'GET /statements',
    { kind: 'partner_share', month: '2026-02' },
  ],
  ['POST /notifications', ['title', 'body'], 'GET /notifications'],
];

const SEARCH_ROUTES = OPERATIONS.filter(
  ({ path, parameters }) =>
    !path.endsWith('.csv') && parameters.some(({ name }) => name === 'search'),
).map(({ route }) => route);

/** Creates one record of each searchable type, with `name` in a searched field. */
async function createNamedRecords(name, { id: clientId, ownerId }) {
  await createUser('engineer', { displayName: name });
  const partner = await createPartner({ name });
  await createStore({ name, clientId });
  const contract = await createContract({
    number: name,
    clientId,
    partnerId: partner.id,
    createdBy: ownerId,
  });
  await createBill({ contractId: contract.id, kind: 'partner_share' });
  await createClient({ contactName: name, ownerId });
}

describe('unusual text', () => {
  it.for(ROUND_TRIPS)(
    'is stored unchanged by %s in %j and returned by %s',
    async ([route, fields, readRoute, query]) => {
      const { user, request, successStatus } = await preparePermittedRequest(route);
      const body = { ...request.body, ...Object.fromEntries(fields.map((field) => [field, TEXT])) };
      await sendRequest(user, route, { ...request, body }).expect(successStatus);

      const response = await sendRequest(user, readRoute, { params: request.params, query });

      for (const field of fields) {
        expect(response.text).toContain(`"${field}":${JSON.stringify(TEXT)}`);
      }
    },
  );

  it("is stored unchanged as a payment's void reason", async () => {
    const route = 'POST /payments/{id}/void';
    const { user, request } = await preparePermittedRequest(route);

    const response = await sendRequest(user, route, { ...request, body: { reason: TEXT } });

    expect(response.body.voidReason).toBe(TEXT);
  });

  it.each(SEARCH_ROUTES)('is matched literally by the search of %s', async (route) => {
    const admin = await createUser('admin');
    const client = await createClient({ ownerId: admin.id });
    await createNamedRecords(TEXT, client);
    await createNamedRecords('Plain a b', client);

    for (const search of [...TERMS, TEXT]) {
      const query = { search, kind: 'partner_share' };
      const response = await sendRequest(admin, route, { params: { id: client.id }, query });
      expect.soft(response.body.items, search).toHaveLength(1);
    }
  });

  it('is searched and exported unchanged as CSV', async () => {
    await createBill({ clientId: (await createClient({ name: TEXT })).id });

    const rows = await exportBills(await createUser('finance'), { search: TEXT });

    expect(rows).toMatchObject([{ Client: TEXT }]);
  });

  it('is compared literally as a contract number', async () => {
    const { user, request } = await preparePermittedRequest('POST /contracts');
    await createContract({ number: TEXT });

    const response = await sendRequest(user, 'POST /contracts', {
      body: { ...request.body, number: TEXT },
    });

    expect(response.body.code).toBe('duplicate_contract_number');
  });

  it('is unchanged in the repeated response for an unusual Idempotency-Key', async () => {
    const { user, request } = await preparePermittedRequest('POST /clients');
    const repeatedRequest = {
      body: { ...request.body, name: TEXT },
      headers: { 'Idempotency-Key': ASCII_TERMS.join(' ') },
    };
    const first = await sendRequest(user, 'POST /clients', repeatedRequest).expect(201);

    const repeat = await sendRequest(user, 'POST /clients', repeatedRequest);

    expect(repeat.body).toEqual(first.body);
  });

  it('signs in as an e-mail address', async () => {
    const user = await createUser('finance', { email: "$1+o'neil?$name@example.com" });

    const response = await sendRequest(
      undefined,
      'POST /auth/verify',
      await buildValidRequest(user, 'POST /auth/verify'),
    );

    expect(response.body.user.email).toBe(user.email);
  });
});
