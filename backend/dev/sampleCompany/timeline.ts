import { addMinutes } from 'date-fns/addMinutes';
import { min as getEarliestDate } from 'date-fns/min';
import { createServiceContext, type ServiceContext } from '../../src/context.ts';
import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  getFirstDayOfMonth,
  getMonthOfDate,
} from '../../src/domain/calendar.ts';
import { getZonedDateTime } from '../../src/domain/companyTime.ts';

const MINUTES_PER_DAY = 24 * 60;
const WORKDAY_START_MINUTES = 9 * 60;
const EVENT_INTERVAL_MINUTES = 7;

/** The billed months, as offsets from the current month: -12 to 0. */
export const MONTH_OFFSETS = Array.from({ length: 13 }, (_, index) => index - 12);

export interface TimelineEvent {
  date: string;
  run(context: ServiceContext): Promise<unknown>;
}

export function getRelativeMonth(today: string, monthOffset: number): string {
  return addMonthsToMonth(getMonthOfDate(today), monthOffset);
}

export function getRelativeDate(today: string, monthOffset: number, dayOfMonth: number): string {
  return addDaysToDate(getFirstDayOfMonth(getRelativeMonth(today, monthOffset)), dayOfMonth - 1);
}

function getStartOfToday({ now, config }: ServiceContext): Date {
  const { time } = getZonedDateTime(now, config.timeZone);
  return addMinutes(now, -(Number(time.slice(0, 2)) * 60 + Number(time.slice(3))));
}

/**
 * Runs the events up to today by date, and those of one date in the order given. Each gets a clock
 * set to working hours on its date, but never later than `context.now`.
 */
export async function runTimeline(context: ServiceContext, events: TimelineEvent[]): Promise<void> {
  const startOfToday = getStartOfToday(context);
  const dates = new Set(events.map(({ date }) => date).filter((date) => date <= context.today));
  for (const date of [...dates].sort()) {
    let minutes = countDaysBetween(context.today, date) * MINUTES_PER_DAY + WORKDAY_START_MINUTES;
    for (const event of events.filter((candidate) => candidate.date === date)) {
      minutes += EVENT_INTERVAL_MINUTES;
      const now = getEarliestDate([addMinutes(startOfToday, minutes), context.now]);
      await event.run(createServiceContext({ ...context, clock: { getNow: () => now } }));
    }
  }
}
