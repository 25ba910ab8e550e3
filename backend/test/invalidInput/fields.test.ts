import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from '../access/operations.ts';
import { preparePermittedRequest } from '../access/validRequests.ts';
import { setUpTestServer } from '../support/server.ts';
import { getInputValue, listInputs, replaceInputValue } from './inputs.ts';
import {
  listInvalidFormValues,
  listInvalidHeaderValues,
  listInvalidJsonValues,
  listInvalidPathValues,
  MONTH_PATTERN,
  UNKNOWN_ID,
} from './invalidValues.ts';

setUpTestServer();

const VALUE_GENERATORS = {
  path: listInvalidPathValues,
  query: listInvalidFormValues,
  header: listInvalidHeaderValues,
  json: listInvalidJsonValues,
  multipart: listInvalidFormValues,
};

const ALL_INPUTS = OPERATIONS.flatMap((operation) =>
  listInputs(operation).map((input) => ({ route: operation.route, ...input })),
);

function listBoundaryValues({ format, pattern, minimum, maximum }) {
  if (format === 'date') return ['2000-01-01', '2099-12-31'];
  if (pattern === MONTH_PATTERN) return ['2000-01', '2099-12'];
  return [minimum, maximum].filter((limit) => limit !== undefined);
}

describe('an invalid value is refused, and the valid request then succeeds', () => {
  const routes = new Set(ALL_INPUTS.map(({ route }) => route));

  it.each([...routes])('%s', async (route) => {
    const { user, request, successStatus } = await preparePermittedRequest(route);

    for (const input of ALL_INPUTS.filter((candidate) => candidate.route === route)) {
      const fieldError = expect.objectContaining({ field: expect.stringContaining(input.name) });
      const expectedProblem =
        input.name === 'id'
          ? { status: 404 }
          : { status: 422, errors: expect.arrayContaining([fieldError]) };
      const validValue = getInputValue(request, input);
      for (const value of VALUE_GENERATORS[input.in]({ ...input, validValue })) {
        const response = await sendRequest(user, route, replaceInputValue(request, input, value));
        const description = `${input.name} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 2 })}`;
        expect.soft(response.body, description).toMatchObject(expectedProblem);
      }
    }

    expect((await sendRequest(user, route, request)).status).toBe(successStatus);
  });
});

describe('a well-formed ID that no record has', () => {
  const idInputs = ALL_INPUTS.filter(({ schema }) => schema.format === 'uuid');

  async function sendUnknownId(input) {
    const { user, request } = await preparePermittedRequest(input.route);
    return sendRequest(user, input.route, replaceInputValue(request, input, UNKNOWN_ID));
  }

  it.each(idInputs.filter((input) => input.in === 'path'))(
    'is 404 in the path of $route',
    async (input) => {
      expect((await sendUnknownId(input)).status).toBe(404);
    },
  );

  it.each(idInputs.filter((input) => input.in === 'json'))(
    'is 422 in $name of $route',
    async (input) => {
      expect((await sendUnknownId(input)).body).toMatchObject({
        status: 422,
        errors: [{ field: input.name }],
      });
    },
  );
});

describe('a value on a limit passes validation and causes no server error', () => {
  const cases = ALL_INPUTS.flatMap((input) =>
    listBoundaryValues(input.schema).map((value) => ({ ...input, value })),
  );

  it.each(cases)('$route with $name = $value', async ({ value, ...input }) => {
    const { user, request } = await preparePermittedRequest(input.route);

    const response = await sendRequest(user, input.route, replaceInputValue(request, input, value));

    expect(response.status).toBeLessThan(500);
    expect(response.body.code).not.toBe('validation_failed');
  });
});
