import { describe, expect, it, vi } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { createStore, createUser } from '../support/factories.ts';
import {
  downloadPhoto,
  postClient,
  postStageAdvance,
  requestSignInCode,
} from '../support/processRequests.ts';
import {
  setUpProcessTests,
  signInByMail,
  startServerProcess,
  WAIT_OPTIONS,
} from '../support/serverProcess.ts';

setUpProcessTests();

function startTwoServers() {
  return Promise.all([startServerProcess(), startServerProcess()]);
}

describe('two server processes', () => {
  it('run a daily job once', async () => {
    const servers = await startTwoServers();
    const listRuns = () =>
      servers
        .flatMap((server) => server.listLogEntries())
        .filter(({ job }) => job === 'delete_expired_rows');

    await vi.waitUntil(() => listRuns().length > 0, WAIT_OPTIONS);
    await Promise.all(servers.map((server) => server.stop('SIGTERM')));

    expect(listRuns()).toMatchObject([{ msg: 'Daily job completed' }]);
  });

  it('share sessions and their revocation', async () => {
    const [first, second] = await startTwoServers();
    const session = await signInByMail(first, (await createUser('business')).email);

    await second.requestAs(session).post('/auth/sign-out').expect(204);

    expect((await first.requestAs(session).get('/me')).status).toBe(401);
  });

  it('count toward one limit of 10 codes an hour', async () => {
    const [first, second] = await startTwoServers();
    const user = await createUser('business');

    for (let index = 0; index < 5; index += 1) {
      await requestSignInCode(first, user).expect(204);
      await requestSignInCode(second, user).expect(204);
    }

    expect((await requestSignInCode(first, user)).status).toBe(429);
  });

  it('write once when both receive one Idempotency-Key', async () => {
    const servers = await startTwoServers();
    const user = await createUser('business');

    const responses = await Promise.all(
      servers.map((server) => postClient(server, user, { 'Idempotency-Key': 'key-1' })),
    );

    expect(responses[1]).toMatchObject({ status: 201, body: responses[0].body });
    expect(await Client.count()).toBe(1);
  });

  it("serve each other's photos", async () => {
    const [first, second] = await startTwoServers();
    const user = await createUser('admin');
    const store = await createStore();

    await postStageAdvance(first.requestAs(user), store).expect(200);

    expect(await downloadPhoto(second.requestAs(user), store)).not.toHaveLength(0);
  });
});
