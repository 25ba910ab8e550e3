import { z } from 'zod';
import { createServiceContext, type Dependencies } from '../context.ts';
import { queryRows } from '../db/sql.ts';
import { sendDigest } from '../modules/notifications/digest.ts';
import { runOncePerDay } from './oncePerDay.ts';

export const DIGEST_TASK = 'send_digest';
/** With graphile-worker's exponential backoff, the last attempt is about 10 hours after the first. */
const MAX_ATTEMPT_COUNT = 11;

const digestPayloadSchema = z.object({ userId: z.string() });

/** Enqueues one job per user, so that a rejected address is retried without repeating the others. */
export async function enqueueDigests(): Promise<void> {
  await queryRows(
    `SELECT graphile_worker.add_job($task, json_build_object('userId', id),
       max_attempts => $maxAttemptCount, job_key => 'digest/' || id)
     FROM users
     WHERE active AND notifications_enabled
       AND EXISTS (SELECT FROM notifications WHERE user_id = users.id AND NOT read)`,
    { task: DIGEST_TASK, maxAttemptCount: MAX_ATTEMPT_COUNT },
  );
}

export async function runDigestTask(dependencies: Dependencies, payload: unknown): Promise<void> {
  const { userId } = digestPayloadSchema.parse(payload);
  await runOncePerDay(createServiceContext(dependencies), `digest/${userId}`, (context) =>
    sendDigest(context, userId),
  );
}
