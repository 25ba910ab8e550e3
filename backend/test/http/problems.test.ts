import { expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

it('answers malformed JSON with a 400 problem', async () => {
  const response = await requestAs(await createUser('admin'))
    .post('/clients')
    .type('json')
    .send('{"name":');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({
    status: 400,
    title: 'Bad Request',
    code: 'malformed_request',
  });
});

it('checks the token before it reads the body', async () => {
  expect((await requestAs().post('/clients').type('json').send('{"name":')).status).toBe(401);
});

it('names the limit when the body is too large', async () => {
  const response = await requestAs(await createUser('admin'))
    .post('/clients')
    .send({ notes: 'x'.repeat(300_000) });

  expect(response.body).toMatchObject({ status: 413, detail: expect.stringContaining('256 KB') });
});

it('answers a malformed id with 404', async () => {
  expect((await requestAs(await createUser('admin')).get('/clients/not-a-uuid')).status).toBe(404);
});

it('names a malformed cursor', async () => {
  const response = await requestAs(await createUser('admin')).get('/clients?cursor=abc');

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'cursor' }] });
});
