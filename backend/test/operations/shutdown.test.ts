import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it } from 'vitest';
import { lockTable, waitForBlockedSession } from '../support/databaseSessions.ts';
import { createUser } from '../support/factories.ts';
import { setUpProcessTests, startServerProcess } from '../support/serverProcess.ts';
import { postClient } from '../support/processRequests.ts';

setUpProcessTests();

describe('server shutdown', () => {
  it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
    const server = await startServerProcess();

    expect(await server.stop(signal)).toBe(0);
  });

  it('finishes a request in progress', async () => {
    const server = await startServerProcess();
    const user = await createUser('business');
    const releaseLock = await lockTable('audit_events');
    const pendingResponse = postClient(server, user);
    await waitForBlockedSession('audit_events');

    const exit = server.stop('SIGTERM');
    await server.waitForLogEntry('Server is stopping');
    await releaseLock();

    expect((await pendingResponse).status).toBe(201);
    expect(await exit).toBe(0);
  });

  it('exits with code 1 when a request outlasts the shutdown timeout', async () => {
    const server = await startServerProcess();
    const requestWithoutBody = http.request(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    const disconnection = once(requestWithoutBody, 'error');
    await once(requestWithoutBody, 'continue');

    const [exitCode] = await Promise.all([server.stop('SIGTERM'), disconnection]);

    expect(exitCode).toBe(1);
    expect(server.output.stdout).toContain('Shutdown timed out');
  });
});
