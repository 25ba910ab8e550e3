import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { Express } from 'express';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Dependencies } from './context.ts';
import { closeDatabase, connectDatabase } from './db/connection.ts';
import { getErrorCode } from './db/errors.ts';
import { assertNoPendingMigrations } from './db/migrator.ts';
import { startJobRunner } from './jobs/runner.ts';
import { OperatorError } from './operatorError.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Node's default of five minutes would cut off a slow photo upload that is making progress. */
const REQUEST_RECEIVE_TIMEOUT_MS = 60 * 60_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

async function prepareUploadDirectory({ uploadDirectory }: Config): Promise<void> {
  try {
    await mkdir(uploadDirectory, { recursive: true });
    await access(uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `UPLOAD_DIR ${uploadDirectory} is not a writable directory (${getErrorCode(error)}).`,
    );
  }
}

async function openHttpServer(app: Express, { host, port }: Config): Promise<Server> {
  const server = app.listen(port, host);
  server.requestTimeout = REQUEST_RECEIVE_TIMEOUT_MS;
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    const code = getErrorCode(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use. Stop the other process or set PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  }
}

/** Stops accepting connections and waits for the requests in progress. */
async function closeHttpServer(server: Server): Promise<void> {
  server.close();
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(server, 'close');
  clearInterval(timer);
}

/** The listeners stay, because npm forwards a signal that the process has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function scheduleForcedExit(logger: Logger): void {
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

/** Serves `app` and runs the jobs until the process receives SIGINT or SIGTERM. */
export async function startServer(app: Express, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  // Node's default handler would print every property of the error, SQL parameters included.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  await prepareUploadDirectory(config);
  await connectDatabase(config.databaseUrl);
  await assertNoPendingMigrations();
  const server = await openHttpServer(app, config);
  const stopSignal = waitForStopSignal();
  const jobRunner = await startJobRunner(dependencies);
  logger.info({ address: server.address() }, 'Server is listening');

  logger.info({ signal: await stopSignal }, 'Server is stopping');
  scheduleForcedExit(logger);
  await Promise.all([closeHttpServer(server), jobRunner.stop()]);
  await closeDatabase();
  logger.info('Server has stopped');
}
