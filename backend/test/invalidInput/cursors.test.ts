import { describe, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from '../access/operations.ts';
import { preparePermittedRequest } from '../access/validRequests.ts';
import { DEFAULT_NOW } from '../support/fakes.ts';
import { setUpTestServer } from '../support/server.ts';
import { UNKNOWN_ID } from './invalidValues.ts';

setUpTestServer();

const NEWEST_FIRST_KEY = [DEFAULT_NOW, UNKNOWN_ID];
const SORT_KEYS_BY_ROUTE = {
  'GET /bills': ['2026-03', UNKNOWN_ID],
  'GET /balances': [0, 0, UNKNOWN_ID],
  'GET /statements': ['2026-03-15', 'bill', UNKNOWN_ID],
};

const PAGED_LISTS = [
  ...OPERATIONS.filter(({ parameters }) => parameters.some(({ name }) => name === 'cursor')).map(
    ({ route }) => [route, {}, SORT_KEYS_BY_ROUTE[route] ?? NEWEST_FIRST_KEY],
  ),
  ['GET /contracts', { expiring: true }, ['2026-03-15', UNKNOWN_ID]],
];

const INVALID_KEY_VALUES = [
  null,
  [],
  1.5,
  1e30,
  "'",
  'a\0b',
  '2026-02-30',
  '2026-02-30T02:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
];

describe.each(PAGED_LISTS)('%s %j', (route, filter, sortKey) => {
  /** Returns the response status for a cursor with each of `contents`. */
  async function listStatuses(contents) {
    const { user, request } = await preparePermittedRequest(route);
    const statuses = [];
    for (const content of contents) {
      const cursor = Buffer.from(JSON.stringify(content)).toString('base64url');
      const query = { ...request.query, ...filter, cursor };
      statuses.push((await sendRequest(user, route, { ...request, query })).status);
    }
    return statuses;
  }

  it('accepts a cursor with a valid sort key', async () => {
    expect(await listStatuses([sortKey])).toEqual([200]);
  });

  it('refuses a cursor without a complete sort key', async () => {
    const contents = [null, 1, 'text', {}, [], sortKey.slice(0, -1)];

    expect(await listStatuses(contents)).toEqual(contents.map(() => 422));
  });

  it('refuses a cursor with one invalid value in its sort key', async () => {
    const contents = [...sortKey.keys()].flatMap((index) =>
      INVALID_KEY_VALUES.map((value) => sortKey.with(index, value)),
    );

    expect(await listStatuses(contents)).toEqual(contents.map(() => 422));
  });
});
