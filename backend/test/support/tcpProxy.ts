import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/** Serves `handleConnection` on a loopback port until the test ends or `close` is called. */
export async function startTcpServer(handleConnection, port = 0) {
  const sockets = new Set();
  const server = net.createServer((socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    handleConnection(socket);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function close() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(close);
  return { port: server.address().port, close };
}

/** Starts a proxy that simulates outages of the service at `targetUrl`. Connect through `url`. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port: targetPort } = new URL(targetUrl);
  const forwardingSockets = [];
  let isForwarding = true;

  function forwardConnection(socket) {
    if (!isForwarding) return;
    const upstream = net.connect(Number(targetPort || 5432), hostname);
    upstream.on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
    forwardingSockets.push(socket, upstream);
  }

  let server = await startTcpServer(forwardConnection);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.port}`;

  return {
    url: url.href,
    /** Closes every connection and refuses new ones. */
    stop: () => server.close(),
    async restart() {
      server = await startTcpServer(forwardConnection, server.port);
    },
    /** Keeps connections open and accepts new ones, but forwards no data. */
    suspendForwarding() {
      isForwarding = false;
      for (const socket of forwardingSockets) socket.unpipe();
    },
    /** Forwards new connections. Suspended ones stay unresponsive, as after a firewall restart. */
    resumeForwarding() {
      isForwarding = true;
    },
  };
}
