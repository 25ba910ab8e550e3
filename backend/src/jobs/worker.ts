import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Dependencies } from '../context.ts';
import { runDailyJobs } from './dailyJobs.ts';
import { DIGEST_TASK, runDigestTask } from './digests.ts';

const CONNECT_TIMEOUT_MS = 3_000;
const DAILY_JOBS_TASK = 'run_daily_jobs';
/** graphile-worker's cron is in UTC, so it only polls; `runDailyJobs` applies the company's time. */
const CRONTAB = `*/5 * * * * ${DAILY_JOBS_TASK} ?jobKey=${DAILY_JOBS_TASK}`;

/** graphile-worker reports every poll at `info`. */
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

function createWorkerLogger(logger: Logger): WorkerLogger {
  const childLogger = logger.child({ component: 'graphile-worker' });
  return new WorkerLogger(() => (level, message) => childLogger[PINO_LEVELS[level]](message));
}

export function createWorkerPool({ config, logger }: Dependencies): pg.Pool {
  // Without these listeners, a dropped connection would be an uncaught exception.
  function logConnectionError(error: Error): void {
    logger.warn(`A job queue connection failed: ${error.message}`);
  }
  return new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'pactbook-jobs',
    max: 3,
  })
    .on('error', logConnectionError)
    .on('connect', (client) => client.on('error', logConnectionError));
}

/** Starts graphile-worker with a first run of the daily jobs, which catches up after downtime. */
export async function startWorker(dependencies: Dependencies, pgPool: pg.Pool): Promise<Runner> {
  await pgPool.query('SELECT graphile_worker.add_job($1, job_key => $1)', [DAILY_JOBS_TASK]);
  return run({
    pgPool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      [DAILY_JOBS_TASK]: () => runDailyJobs(dependencies),
      [DIGEST_TASK]: (payload) => runDigestTask(dependencies, payload),
    },
    // With batching, a failure to record a job's outcome stops the worker. Without it, that
    // failure is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
