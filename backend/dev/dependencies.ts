import { loadEnvironment, parseConfig } from '../src/config.ts';
import { systemClock, type Dependencies } from '../src/context.ts';
import { createLogger } from '../src/logger.ts';
import { getDatabaseUrl } from './databases.ts';
import { terminalMailer } from './terminalMailer.ts';

export function getDevDatabaseName(): string {
  return loadEnvironment().DEV_DATABASE_NAME ?? 'pactbook_dev';
}

export function createDevDependencies(): Dependencies {
  const config = parseConfig({
    // All interfaces, so that a phone on the same network can connect.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    // The settings schema requires these two; terminalMailer reads neither.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'pactbook@example.com',
    ...loadEnvironment(),
    DATABASE_URL: getDatabaseUrl(getDevDatabaseName()),
  });
  return {
    config,
    clock: systemClock,
    mailer: terminalMailer,
    logger: createLogger(config.logLevel),
  };
}
