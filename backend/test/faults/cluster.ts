import { terminateSessions } from '../support/databaseSessions.ts';
import { config } from '../support/server.ts';
import { startServerProcess } from '../support/serverProcess.ts';

/** Distinguishes the servers' database sessions from those of the test. */
const APPLICATION_NAME = 'pactbook-cluster';

/** Starts two server processes on the test database, with functions that inject faults. */
export async function startCluster() {
  const databaseUrl = new URL(config.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const startServer = () => startServerProcess({ DATABASE_URL: databaseUrl.href });
  const servers = await Promise.all([startServer(), startServer()]);
  const faultCounts = { killedServers: 0, terminatedConnections: 0 };

  function assertServersRunning() {
    const stoppedServer = servers.find((server) => !server.isRunning());
    if (!stoppedServer) return;
    const { stdout, stderr } = stoppedServer.output;
    throw new Error(`A server exited by itself: ${stdout.slice(-2_000)}${stderr.slice(-2_000)}`);
  }

  async function killAndRestartServer() {
    assertServersRunning();
    const index = faultCounts.killedServers % servers.length;
    await servers[index].stop('SIGKILL');
    faultCounts.killedServers += 1;
    servers[index] = await startServer();
  }

  async function terminateConnections() {
    faultCounts.terminatedConnections += await terminateSessions(APPLICATION_NAME);
  }

  return { servers, faultCounts, assertServersRunning, killAndRestartServer, terminateConnections };
}
