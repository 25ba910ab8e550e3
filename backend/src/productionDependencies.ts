import { loadEnvironment, parseConfig } from './config.ts';
import { systemClock, type Dependencies } from './context.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mailer.ts';

export function createProductionDependencies(): Dependencies {
  const config = parseConfig(loadEnvironment());
  return {
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    logger: createLogger(config.logLevel),
  };
}
