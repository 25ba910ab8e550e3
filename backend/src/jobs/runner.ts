import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../context.ts';
import { createWorkerPool, startWorker } from './worker.ts';

const RESTART_DELAY_MS = 3_000;

export interface JobRunner {
  /** Waits for the running job, if any, and closes the runner's connections. */
  stop(): Promise<void>;
}

/** Keeps a worker running until `signal` aborts. A worker stops by itself in a database outage. */
async function superviseWorker(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const pool = createWorkerPool(dependencies);
  const stopRequested = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const worker = await startWorker(dependencies, pool);
      await Promise.race([worker.promise, stopRequested]);
      if (signal.aborted) await worker.stop();
    } catch (error) {
      dependencies.logger.error({ err: error }, 'The job worker failed');
    }
    // The timer rejects when `signal` aborts, which also ends the loop.
    await Promise.allSettled([setTimeout(RESTART_DELAY_MS, undefined, { signal })]);
  }
  await pool.end();
}

/** Runs the scheduled jobs in this process. Any number of processes may share one database. */
export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  const controller = new AbortController();
  const supervisorStopped = superviseWorker(dependencies, controller.signal);
  return {
    stop(): Promise<void> {
      controller.abort();
      return supervisorStopped;
    },
  };
}
