import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { getZonedDateTime } from './domain/companyTime.ts';
import type { Language, Role } from './domain/enums.ts';
import type { Mailer } from './mailer.ts';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** What an entry point passes to the HTTP app, the jobs and the commands. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

export interface Actor {
  id: string;
  displayName: string;
  role: Role;
  partnerId: string | null;
  language: Language;
}

/** One request, job run or command. It reads the clock once, so all of its writes agree. */
export interface ServiceContext extends Dependencies {
  now: Date;
  /** The date of `now` in the company's time zone. */
  today: string;
  user?: Actor;
}

export interface UserContext extends ServiceContext {
  user: Actor;
}

export function createServiceContext(dependencies: Dependencies): ServiceContext {
  const now = dependencies.clock.getNow();
  const today = getZonedDateTime(now, dependencies.config.timeZone).date;
  return { ...dependencies, now, today };
}
