import { pino } from 'pino';
import { loadEnvironment, parseConfig } from './config.ts';
import { systemClock, type Dependencies } from './context.ts';
import { createSmtpMailer } from './mailer.ts';

export function createProductionDependencies(): Dependencies {
  const config = parseConfig(loadEnvironment());
  return {
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    logger: pino({ level: config.logLevel }),
  };
}
