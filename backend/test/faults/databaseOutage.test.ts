import { describe, expect, it, vi } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { queryRow } from '../../src/db/sql.ts';
import { lockTable, terminateSession, waitForBlockedSession } from '../support/databaseSessions.ts';
import { createStore, createUser } from '../support/factories.ts';
import { postClient, postStageAdvance } from '../support/processRequests.ts';
import { config } from '../support/server.ts';
import { setUpProcessTests, startServerProcess, WAIT_OPTIONS } from '../support/serverProcess.ts';
import { startTcpProxy, startTcpServer } from '../support/tcpProxy.ts';

/** More than the connection pool holds. */
const CONCURRENT_REQUEST_COUNT = 15;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

setUpProcessTests();

async function startServerBehindProxy() {
  const proxy = await startTcpProxy(config.databaseUrl);
  const server = await startServerProcess({ DATABASE_URL: proxy.url });
  return { proxy, server, user: await createUser('business') };
}

/** Starts a write that has inserted its client and waits for a lock to insert its audit event. */
async function startBlockedWrite(server, user) {
  const releaseLock = await lockTable('audit_events');
  const pendingResponse = postClient(server, user);
  return { releaseLock, pendingResponse, pid: await waitForBlockedSession('audit_events') };
}

async function expectRecovery(server, user) {
  await vi.waitFor(async () => {
    expect((await postClient(server, user)).status).toBe(201);
  }, WAIT_OPTIONS);
}

function encodeBackendMessage(type, content) {
  const header = Buffer.alloc(5, type);
  header.writeInt32BE(content.length + 4, 1);
  return Buffer.concat([header, Buffer.from(content)]);
}

/** Answers like a PostgreSQL session that is terminated just after its handshake. */
function terminateAfterHandshake(socket) {
  const authenticationOk = encodeBackendMessage('R', '\0\0\0\0');
  const readyForQuery = encodeBackendMessage('Z', 'I');
  const errorResponse = encodeBackendMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0');
  socket.once('data', () =>
    socket.end(Buffer.concat([authenticationOk, readyForQuery, errorResponse])),
  );
}

describe('the server answers 503 within the app timeout and recovers', () => {
  it('when the database refuses connections', async () => {
    const { proxy, server, user } = await startServerBehindProxy();

    proxy.stop();
    expect(await postClient(server, user)).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await server.requestAs().get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);

    await proxy.restart();
    await expectRecovery(server, user);
  });

  it('when the database stops responding', async () => {
    const { proxy, server, user } = await startServerBehindProxy();

    proxy.suspendForwarding();
    const responses = await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => postClient(server, user)),
    );
    for (const response of responses) expect(response).toMatchObject(UNAVAILABLE_RESPONSE);

    proxy.resumeForwarding();
    await expectRecovery(server, user);
  });

  it('when the database stops responding during a transaction', async () => {
    const { proxy, server, user } = await startServerBehindProxy();
    const { releaseLock, pendingResponse } = await startBlockedWrite(server, user);

    proxy.suspendForwarding();
    await releaseLock();
    expect(await pendingResponse).toMatchObject(UNAVAILABLE_RESPONSE);

    proxy.resumeForwarding();
    await expectRecovery(server, user);
  });

  it('when the database stops responding during a photo upload', async () => {
    const { proxy, server, user } = await startServerBehindProxy();
    const store = await createStore();
    await lockTable('stage_events');

    const [response] = await Promise.all([
      postStageAdvance(server.requestAs(user), store),
      waitForBlockedSession('stage_events').then(proxy.suspendForwarding),
    ]);
    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);

    proxy.resumeForwarding();
    await expectRecovery(server, user);
  });

  it('when a connection is terminated during a transaction', async () => {
    const { server, user } = await startServerBehindProxy();
    const { releaseLock, pendingResponse, pid } = await startBlockedWrite(server, user);

    await terminateSession(pid);
    expect(await pendingResponse).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await Client.count()).toBe(0);

    await releaseLock();
    await expectRecovery(server, user);
  });

  it('when connections are terminated just after their handshake', async () => {
    const { proxy, server, user } = await startServerBehindProxy();

    proxy.stop();
    const stub = await startTcpServer(terminateAfterHandshake, Number(new URL(proxy.url).port));
    expect(await postClient(server, user)).toMatchObject(UNAVAILABLE_RESPONSE);

    stub.close();
    await proxy.restart();
    await expectRecovery(server, user);
  });

  it('when a lock outlasts the lock timeout', async () => {
    const { server, user } = await startServerBehindProxy();

    const { releaseLock, pendingResponse } = await startBlockedWrite(server, user);
    expect(await pendingResponse).toMatchObject(UNAVAILABLE_RESPONSE);

    await releaseLock();
    await expectRecovery(server, user);
  });
});

it('sets the statement, lock and idle transaction timeouts on its database sessions', async () => {
  const timeouts = await queryRow(
    `SELECT current_setting('statement_timeout') AS statement, current_setting('lock_timeout') AS lock,
       current_setting('idle_in_transaction_session_timeout') AS "idleTransaction"`,
  );

  expect(timeouts).toEqual({ statement: '8s', lock: '7s', idleTransaction: '1min' });
});
