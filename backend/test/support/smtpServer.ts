import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback that keeps the messages it receives. It refuses a message for
 * which `findRefusal` returns an error.
 */
export async function startSmtpServer({ findRefusal } = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, reply) {
      const { to, subject, text } = await simpleParser(stream);
      const message = { to: to.text, subject, text };
      messages.push(message);
      reply(findRefusal?.(message));
    },
  });
  // A client that is killed during a delivery resets its connection, which is no test failure.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
