import { describe, expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations/index.ts';
import { queryRows } from '../../src/db/sql.ts';
import { config } from '../support/server.ts';
import { runEntryPoint, setUpProcessTests } from '../support/serverProcess.ts';
import { startTcpProxy, startTcpServer } from '../support/tcpProxy.ts';

setUpProcessTests();

function expectOneLineFailure({ exitCode, stderr }, expectedText) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

describe('server startup', () => {
  it('refuses an invalid setting', async () => {
    const result = await runEntryPoint('server.ts', { settings: { SMTP_URL: '' } });

    expectOneLineFailure(result, 'SMTP_URL: expected an smtp:// or smtps:// URL');
  });

  it('refuses to serve with a pending migration', async () => {
    const { name } = MIGRATIONS.at(-1);
    await queryRows('DELETE FROM migrations WHERE name = $name', { name });
    onTestFinished(() => queryRows('INSERT INTO migrations (name) VALUES ($name)', { name }));

    const result = await runEntryPoint('server.ts');

    expectOneLineFailure(result, `Pending migrations: ${name}. Run "npm run migrate".`);
  });

  it('reports an unreachable database', async () => {
    const proxy = await startTcpProxy(config.databaseUrl);
    proxy.stop();

    const result = await runEntryPoint('server.ts', { settings: { DATABASE_URL: proxy.url } });

    expectOneLineFailure(result, `Cannot connect to PostgreSQL at ${new URL(proxy.url).host} (`);
  });

  it('reports a port in use', async () => {
    const { port } = await startTcpServer((socket) => socket.end());

    const result = await runEntryPoint('server.ts', { settings: { PORT: String(port) } });

    expectOneLineFailure(result, `Port ${port} on 127.0.0.1 is in use`);
  });

  it('reports an UPLOAD_DIR that is not a directory', async () => {
    const settings = { UPLOAD_DIR: import.meta.filename };

    const result = await runEntryPoint('server.ts', { settings });

    expectOneLineFailure(result, 'is not a writable directory');
  });
});
