import { describe, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from '../access/operations.ts';
import { preparePermittedRequest } from '../access/validRequests.ts';
import { createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

const JSON_ROUTES = OPERATIONS.filter(({ contentType }) => contentType === 'application/json').map(
  ({ route }) => route,
);
/** A truncated escape, an invalid UTF-8 byte and an unpaired surrogate. */
const MALFORMED_ESCAPES = ['%E4%B', '%FF', '%ED%A0%80'];

describe.each(JSON_ROUTES)('%s', (route) => {
  const limitKilobytes = route === 'POST /payments/batch' ? 1024 : 256;

  function sendRawBody(user, { params }, text, headers = {}) {
    return sendRequest(user, route, { params }).type('json').set(headers).send(text);
  }

  it('refuses a body that is not a JSON object', async () => {
    const { user, request } = await preparePermittedRequest(route);
    const json = JSON.stringify(request.body);
    const cases = [
      { text: json.slice(0, -1), status: 400 },
      { text: `${json}\0`, status: 400 },
      { text: 'null', status: 400 },
      { text: `[${json}]`, status: 422 },
      { text: json, headers: { 'Content-Encoding': 'gzip' }, status: 400 },
      { text: json, headers: { 'Content-Type': 'application/json; charset=unknown' }, status: 400 },
    ];

    for (const { text, headers, status } of cases) {
      const response = await sendRawBody(user, request, text, headers);
      expect.soft(response.status, JSON.stringify({ text, headers })).toBe(status);
    }
  });

  it(`refuses a body above ${limitKilobytes} KB and names the limit`, async () => {
    const { user, request } = await preparePermittedRequest(route);
    const text = JSON.stringify(request.body).padEnd(limitKilobytes * 1024 + 1);

    const response = await sendRawBody(user, request, text);

    expect(response.status).toBe(413);
    expect(response.body.detail).toContain(`${limitKilobytes} KB`);
  });
});

it('refuses a deeply nested field', async () => {
  const name = '['.repeat(50_000) + ']'.repeat(50_000);

  const response = await requestAs(await createUser('admin'))
    .post('/clients')
    .type('json')
    .send(`{"name":${name}}`);

  expect(response.status).toBe(422);
});

describe.each(MALFORMED_ESCAPES)('the percent-encoding %s', (escape) => {
  it('is 400 in a path', async () => {
    const response = await requestAs(await createUser('admin')).get(`/clients/${escape}`);

    expect(response.status).toBe(400);
  });

  it('matches nothing in a search', async () => {
    const response = await requestAs(await createUser('admin')).get(`/users?search=${escape}`);

    expect(response.body.items).toEqual([]);
  });
});

it.each([
  ['is empty', ''],
  ['has no token', 'Bearer'],
  ['has another scheme', 'Basic bGk='],
  ['has two tokens', 'Bearer a b'],
  ['has quotes and placeholders', `Bearer '"$1\\`],
  ['has a long token', `Bearer ${'x'.repeat(8_000)}`],
])('answers 401 to an Authorization header that %s', async (_description, authorization) => {
  const response = await requestAs().get('/me').set('Authorization', authorization);

  expect(response.status).toBe(401);
});
