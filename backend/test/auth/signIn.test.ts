import { describe, expect, it } from 'vitest';
import { queryRows } from '../../src/db/sql.ts';
import { createUser } from '../support/factories.ts';
import { clock, mailer, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

function postCodeRequest(email) {
  return requestAs().post('/auth/code').send({ email });
}

function postCode(email, code) {
  return requestAs().post('/auth/verify').send({ email, code });
}

async function receiveCode(email) {
  await postCodeRequest(email).expect(204);
  return mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) await sendRequest();
}

describe('POST /auth/code', () => {
  it('mails one six-digit number', async () => {
    const { email } = await createUser('finance');

    await postCodeRequest(email);

    expect(mailer.messages[0].text.match(/\d{6}/g)).toHaveLength(1);
  });

  it('answers 404 for an unknown e-mail address', async () => {
    expect((await postCodeRequest('nobody@example.com')).body).toMatchObject({
      status: 404,
      code: 'no_account',
    });
  });

  it('answers 403 for a disabled account', async () => {
    const { email } = await createUser('finance', { active: false });

    expect((await postCodeRequest(email)).body).toMatchObject({
      status: 403,
      code: 'account_disabled',
    });
  });

  it('answers 503 when the mail cannot be sent', async () => {
    const { email } = await createUser('finance');
    mailer.isFailing = true;

    expect((await postCodeRequest(email)).body).toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
  });

  it('refuses the 11th code in an hour with Retry-After', async () => {
    const { email } = await createUser('finance');
    await repeatRequest(10, () => receiveCode(email));

    const response = await postCodeRequest(email);

    expect(response.status).toBe(429);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(3_000);
  });

  it('refuses the 301st sign-in request from one IP address', async () => {
    await repeatRequest(300, () => postCodeRequest('nobody@example.com').expect(404));

    expect((await postCodeRequest('nobody@example.com')).status).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  it('signs in regardless of the case and spaces in the e-mail address', async () => {
    const user = await createUser('finance', { email: 'li@example.com' });

    const response = await postCode(' Li@Example.com ', await receiveCode(' LI@example.com'));

    expect((await requestAs(response.body).get('/me')).body).toMatchObject({
      id: user.id,
      currency: 'CNY',
    });
  });

  it('accepts a code once', async () => {
    const { email } = await createUser('finance');
    const code = await receiveCode(email);

    const responses = await Promise.all([postCode(email, code), postCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it.each([
    [9, 200],
    [10, 422],
  ])('answers a code that is %i minutes old with %i', async (minutes, status) => {
    const { email } = await createUser('finance');
    const code = await receiveCode(email);
    clock.advanceTime({ minutes });

    expect((await postCode(email, code)).status).toBe(status);
  });

  it('rejects a code that a newer one replaced', async () => {
    const { email } = await createUser('finance');
    const firstCode = await receiveCode(email);
    await receiveCode(email);

    expect((await postCode(email, firstCode)).body.code).toBe('wrong_code');
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, status) => {
    const { email } = await createUser('finance');
    const code = await receiveCode(email);
    await repeatRequest(attemptCount, () => postCode(email, 'wrong'));

    expect((await postCode(email, code)).status).toBe(status);
  });

  it('refuses even the right code after 30 wrong attempts in a day', async () => {
    const { email } = await createUser('finance');
    await repeatRequest(30, () => postCode(email, 'wrong').expect(422));

    expect((await postCode(email, await receiveCode(email))).status).toBe(429);
  });

  it('stores codes and tokens only as hashes', async () => {
    const { email, token } = await createUser('finance');
    const code = await receiveCode(email);

    const [row] = await queryRows('SELECT * FROM sign_in_codes, sessions');

    expect(Object.values(row).filter((value) => value === code || value === token)).toEqual([]);
  });
});
