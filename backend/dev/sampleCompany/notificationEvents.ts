import type { ServiceContext } from '../../src/context.ts';
import { User } from '../../src/db/models/User.ts';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { endExpiredContracts } from '../../src/modules/contracts/expiry.ts';
import { writeRenewalReminders } from '../../src/modules/contracts/renewalReminders.ts';
import { writeBillReminders } from '../../src/modules/notifications/billReminders.ts';
import {
  markAllNotificationsRead,
  sendSystemMessage,
} from '../../src/modules/notifications/service.ts';
import { createUserEvent } from './accounts.ts';
import { getRelativeDate, MONTH_OFFSETS, type TimelineEvent } from './timeline.ts';

const UNREAD_DAY_COUNT = 4;
/** The days around the sample's due dates and end dates. A run on every day would be slow. */
const JOB_DAYS_OF_MONTH = [1, 13, 16, 28];

/** Unlike `runDailyJobs`, this joins the current transaction and enqueues no digest mail. */
async function runScheduledJobs(context: ServiceContext): Promise<void> {
  await endExpiredContracts(context);
  await writeRenewalReminders(context);
  await writeBillReminders(context);
}

async function markNotificationsReadForAllUsers(context: ServiceContext): Promise<void> {
  for (const user of await User.findAll()) await markAllNotificationsRead({ ...context, user });
}

export function listNotificationEvents(today: string): TimelineEvent[] {
  const jobDates = MONTH_OFFSETS.flatMap((offset) =>
    JOB_DAYS_OF_MONTH.map((day) => getRelativeDate(today, offset, day)),
  );
  return [
    ...[...jobDates, today].map((date) => ({ date, run: runScheduledJobs })),
    { date: addDaysToDate(today, -UNREAD_DAY_COUNT), run: markNotificationsReadForAllUsers },
    createUserEvent(addDaysToDate(today, -1), 'admin', (context) =>
      sendSystemMessage(context, {
        title: '月结提醒',
        body: '请财务尽快登记回款，并请各合作方在结账前确认对账单。',
      }),
    ),
  ];
}
