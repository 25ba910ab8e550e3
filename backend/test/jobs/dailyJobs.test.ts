import { afterEach, expect, it, vi } from 'vitest';
import { Contract } from '../../src/db/models/Contract.ts';
import { Notification } from '../../src/db/models/Notification.ts';
import { Session } from '../../src/db/models/Session.ts';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { runDailyJobs } from '../../src/jobs/dailyJobs.ts';
import { createBill, createContract, createUser } from '../support/factories.ts';
import { clock, config, dependencies, setUpTestServer } from '../support/server.ts';

setUpTestServer();

afterEach(() => vi.restoreAllMocks());

function runJobsAt(timestamp, timeZone = config.timeZone) {
  clock.setNow(timestamp);
  return runDailyJobs({ ...dependencies, config: { ...config, timeZone } });
}

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

function countReminders() {
  return Notification.count({ where: { type: 'bill_due' } });
}

async function createOverdueBillAndRecipient() {
  await createUser('finance');
  await createBill({ dueDate: '2026-02-28' });
}

it.each([
  ['Asia/Shanghai', '2026-03-15T23:59:00Z', 0],
  ['Asia/Shanghai', '2026-03-16T00:00:00Z', 1],
  // Daylight saving time starts in New York on 2026-03-08.
  ['America/New_York', '2026-03-07T12:00:00Z', 0],
  ['America/New_York', '2026-03-08T12:00:00Z', 1],
])(
  'starts reminders at 08:00 in %s: a run at %s writes %i',
  async (timeZone, now, expectedCount) => {
    await createOverdueBillAndRecipient();

    await runJobsAt(now, timeZone);

    expect(await countReminders()).toBe(expectedCount);
  },
);

it.each([
  ['2026-03-31T15:59:00Z', 'active'],
  ['2026-03-31T16:00:00Z', 'ended'],
])('a run at %s leaves a contract that ends on 2026-03-31 %s', async (now, expectedStatus) => {
  const { id } = await createContract({ endDate: '2026-03-31' });

  await runJobsAt(now);

  expect((await Contract.findByPk(id)).status).toBe(expectedStatus);
});

it('writes renewal reminders', async () => {
  const { id } = await createContract({ endDate: '2026-04-14' });

  await runJobsAt('2026-03-15T08:00:00+08:00');

  expect(await Notification.count({ where: { targetId: id } })).toBe(1);
});

it('runs a job once a day on any number of servers', async () => {
  vi.spyOn(Session, 'destroy');

  await Promise.all(Array.from({ length: 5 }, () => runDailyJobs(dependencies)));

  expect(Session.destroy).toHaveBeenCalledTimes(1);
});

it('runs the later jobs when one fails', async () => {
  await createOverdueBillAndRecipient();
  vi.spyOn(Session, 'destroy').mockRejectedValue(new Error('Cleanup failed'));

  await runDailyJobs(dependencies);

  expect(await countReminders()).toBe(1);
});

it('runs a failed job again on the same day', async () => {
  await createUser('finance');
  clock.advanceTime({ days: 15 });
  vi.spyOn(Session, 'destroy').mockRejectedValueOnce(new Error('Cleanup failed'));
  await runDailyJobs(dependencies);

  await runDailyJobs(dependencies);

  expect(await Session.count()).toBe(0);
});

it('writes each reminder exactly once through a quarter with days of downtime', async () => {
  const users = [await createUser('finance'), await createUser('finance')];
  const bills = await Promise.all(
    listDates('2026-04-04', 87).map((dueDate) => createBill({ dueDate })),
  );
  const downtimeDates = [...listDates('2026-04-29', 3), ...listDates('2026-06-10', 2)];
  const uptimeDates = listDates('2026-04-01', 91).filter((date) => !downtimeDates.includes(date));

  for (const date of uptimeDates) {
    const now = `${date}T09:00:00+08:00`;
    await Promise.all([runJobsAt(now), runJobsAt(now)]);
  }

  const findRunDate = (dueDate, dayOffset) =>
    uptimeDates.find((date) => date >= addDaysToDate(dueDate, dayOffset));
  const expectedReminders = users.flatMap((user) =>
    bills.flatMap(({ id, dueDate }) => [
      [user.id, id, findRunDate(dueDate, -3), 'Receivable of ¥10,000.00 is due soon'],
      [user.id, id, findRunDate(dueDate, 1), 'Receivable of ¥10,000.00 is overdue'],
    ]),
  );
  const reminders = (await Notification.findAll()).map(({ userId, targetId, at, translations }) => [
    userId,
    targetId,
    at.toISOString().slice(0, 10),
    translations.en.title,
  ]);
  expect(reminders.sort()).toEqual(expectedReminders.sort());
});

it('writes only the overdue reminder after downtime that covers the whole notice period', async () => {
  await createUser('finance');
  await createBill({ dueDate: '2026-03-31' });
  await runJobsAt('2026-03-27T09:00:00+08:00');

  await runJobsAt('2026-04-03T09:00:00+08:00');

  expect(await Notification.findAll({ raw: true })).toMatchObject([
    { translations: { en: { title: 'Receivable of ¥10,000.00 is overdue' } } },
  ]);
});
