import { describe, expect, it } from 'vitest';
import { queryRows } from '../../src/db/sql.ts';
import { createLogger } from '../../src/logger.ts';
import { createSmtpMailer } from '../../src/mailer.ts';
import { lockTable, terminateSession, waitForBlockedSession } from '../support/databaseSessions.ts';
import { createUser } from '../support/factories.ts';
import { config } from '../support/server.ts';
import { setUpProcessTests, signInByMail, startServerProcess } from '../support/serverProcess.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { startTcpServer } from '../support/tcpProxy.ts';
import { CLIENT_BODY, postClient, requestSignInCode } from '../support/processRequests.ts';

setUpProcessTests();

function formatErrorLine(error) {
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines[0];
}

async function startServerWithFailingSmtp() {
  const { port } = await startTcpServer((socket) => socket.end('421 Service not available\r\n'));
  return startServerProcess({ SMTP_URL: `smtp://user:smtp-secret@127.0.0.1:${port}` });
}

describe('the server log', () => {
  it('has a JSON line for each request, with the ID that the response carries', async () => {
    const server = await startServerProcess();

    const response = await server.requestAs().get('/health');

    expect(await server.waitForLogEntry('request completed')).toMatchObject({
      req: { id: response.get('X-Request-Id'), method: 'GET', path: '/health', ip: '127.0.0.1' },
      res: { statusCode: 200 },
    });
  });

  it("adds the request ID to a service's lines", async () => {
    const server = await startServerWithFailingSmtp();

    const response = await requestSignInCode(server, await createUser('business'));

    const entry = await server.waitForLogEntry('Sending the sign-in code failed');
    expect(entry.req.id).toBe(response.get('X-Request-Id'));
  });

  it('contains no sign-in code, token or search text at the debug level', async () => {
    const server = await startServerProcess({ LOG_LEVEL: 'debug' });
    const session = await signInByMail(server, (await createUser('business')).email);

    await server.requestAs(session).get('/clients?search=confidential').expect(200);
    await server.stop('SIGTERM');

    const output = server.output.stdout + server.output.stderr;
    expect(output).toContain('/clients');
    expect(output).not.toMatch(new RegExp(`\\b${session.code}\\b|${session.token}|confidential`));
  });

  it('contains no SMTP password after a failed delivery', async () => {
    const server = await startServerWithFailingSmtp();

    await requestSignInCode(server, await createUser('business')).expect(503);
    await server.stop('SIGTERM');

    expect(server.output.stdout + server.output.stderr).not.toContain('smtp-secret');
  });

  it('contains no SQL parameter after a failed request', async () => {
    const server = await startServerProcess();
    const user = await createUser('business');
    await lockTable('audit_events');
    const pendingResponse = postClient(server, user);

    await terminateSession(await waitForBlockedSession('audit_events'));
    await pendingResponse;

    expect((await server.waitForLogEntry('Request failed')).err.code).toBe('57P01');
    expect(server.output.stdout + server.output.stderr).not.toContain(CLIENT_BODY.name);
  });
});

describe('a logged error', () => {
  it('has the type, message and stack frames', () => {
    const { err } = JSON.parse(formatErrorLine(new RangeError('index 3 is out of range')));

    expect(err).toMatchObject({ type: 'RangeError', message: 'index 3 is out of range' });
    expect(err.stackFrames[0]).toContain('logging.test.ts');
  });

  it("leaves out a parameter that PostgreSQL's message quotes", async () => {
    const line = await queryRows('SELECT $id::uuid', { id: 'secret' }).catch(formatErrorLine);

    expect(line).toContain('22P02');
    expect(line).not.toContain('secret');
  });

  it('leaves out the value that violates a unique constraint', async () => {
    await createUser('finance', { email: 'secret@example.com' });

    const line = await createUser('finance', { email: 'secret@example.com' }).catch(
      formatErrorLine,
    );

    expect(line).toContain('23505');
    expect(line).not.toContain('secret');
  });

  it("leaves out mail text that an SMTP server's refusal quotes", async () => {
    const smtpServer = await startSmtpServer({
      findRefusal: ({ text }) => new Error(`Spam: ${text}`),
    });
    const mailer = createSmtpMailer({ ...config, smtpUrl: smtpServer.url });

    const line = await mailer
      .sendMail({ to: 'li@example.com', subject: 'Code', text: 'secret' })
      .catch(formatErrorLine);
    await smtpServer.close();

    expect(JSON.parse(line).err).toMatchObject({ code: 'EMESSAGE', smtpStatus: 450 });
    expect(line).not.toContain('secret');
  });
});
