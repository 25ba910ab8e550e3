import { describe, expect, it, onTestFinished } from 'vitest';
import { requestSignInCode } from '../support/processRequests.ts';
import { createUser } from '../support/factories.ts';
import { setUpProcessTests, startServerProcess } from '../support/serverProcess.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { startTcpProxy, startTcpServer } from '../support/tcpProxy.ts';

const SLOW_REPLY_DELAY_MS = 3_000;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'mail_unavailable' } };

setUpProcessTests();

async function startServerBehindProxy() {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);
  const proxy = await startTcpProxy(smtpServer.url);
  const server = await startServerProcess({ SMTP_URL: proxy.url });
  return { smtpServer, proxy, server, user: await createUser('business') };
}

/** Answers each SMTP command within the socket timeout, but a whole delivery after the app's. */
function replySlowly(socket) {
  socket.write('220 Ready\r\n');
  socket.on('data', () => setTimeout(() => socket.write('250 OK\r\n'), SLOW_REPLY_DELAY_MS));
}

describe('a sign-in code request answers 503 within the app timeout', () => {
  it('until the SMTP server accepts connections again', async () => {
    const { smtpServer, proxy, server, user } = await startServerBehindProxy();

    proxy.stop();
    expect(await requestSignInCode(server, user)).toMatchObject(UNAVAILABLE_RESPONSE);

    await proxy.restart();
    await requestSignInCode(server, user).expect(204);
    expect(smtpServer.messages).toMatchObject([{ to: user.email }]);
  });

  it('until the SMTP server responds again', async () => {
    const { smtpServer, proxy, server, user } = await startServerBehindProxy();

    proxy.suspendForwarding();
    expect(await requestSignInCode(server, user)).toMatchObject(UNAVAILABLE_RESPONSE);

    proxy.resumeForwarding();
    await requestSignInCode(server, user).expect(204);
    expect(smtpServer.messages).toMatchObject([{ to: user.email }]);
  });

  it('when the SMTP server delays every reply', async () => {
    const { port } = await startTcpServer(replySlowly);
    const server = await startServerProcess({ SMTP_URL: `smtp://127.0.0.1:${port}` });

    const response = await requestSignInCode(server, await createUser('business'));

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });
});
