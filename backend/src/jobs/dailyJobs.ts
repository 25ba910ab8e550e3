import { createServiceContext, type Dependencies, type ServiceContext } from '../context.ts';
import { getZonedDateTime } from '../domain/companyTime.ts';
import { endExpiredContracts } from '../modules/contracts/expiry.ts';
import { writeRenewalReminders } from '../modules/contracts/renewalReminders.ts';
import { writeBillReminders } from '../modules/notifications/billReminders.ts';
import { deleteExpiredRows } from './cleanup.ts';
import { enqueueDigests } from './digests.ts';
import { runOncePerDay } from './oncePerDay.ts';

interface DailyJob {
  /** The job's key in `daily_job_runs`. */
  name: string;
  /** `HH:mm` in the company's time zone. */
  startTime: string;
  run(context: ServiceContext): Promise<unknown>;
}

const MIDNIGHT = '00:00';
/** Reminders raise phone alerts, so they are not written at night. */
const WORKDAY_START = '08:00';

/** In running order: the digests come last, to include the day's reminders. */
const DAILY_JOBS: DailyJob[] = [
  { name: 'end_expired_contracts', startTime: MIDNIGHT, run: endExpiredContracts },
  { name: 'delete_expired_rows', startTime: MIDNIGHT, run: deleteExpiredRows },
  { name: 'write_bill_reminders', startTime: WORKDAY_START, run: writeBillReminders },
  { name: 'write_renewal_reminders', startTime: WORKDAY_START, run: writeRenewalReminders },
  { name: 'enqueue_digests', startTime: WORKDAY_START, run: enqueueDigests },
];

/**
 * Runs each daily job whose start time has passed and that has not completed today. A job that
 * fails does not block the others, and the next call runs it again.
 */
export async function runDailyJobs(dependencies: Dependencies): Promise<void> {
  const context = createServiceContext(dependencies);
  const { time } = getZonedDateTime(context.now, context.config.timeZone);
  for (const { name, run } of DAILY_JOBS.filter(({ startTime }) => startTime <= time)) {
    try {
      const hasRun = await runOncePerDay(context, name, run);
      if (hasRun) context.logger.info({ job: name }, 'Daily job completed');
    } catch (error) {
      context.logger.error({ err: error, job: name }, 'Daily job failed');
    }
  }
}
