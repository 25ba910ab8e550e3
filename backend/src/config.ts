import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('expected an e-mail address').includes('@'),
    UPLOAD_DIR: z.string().min(1).default('uploads'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().min(1).default('127.0.0.1'),
    COMPANY_NAME: z.string().min(1).default('Pactbook'),
    COMPANY_TIME_ZONE: z
      .string()
      .refine(isTimeZone, 'expected an IANA time zone')
      .default('Asia/Shanghai'),
    CURRENCY: z
      .string()
      .regex(/^[A-Z]{3}$/, 'expected an ISO 4217 code')
      .default('CNY'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    uploadDirectory: path.resolve(environment.UPLOAD_DIR),
    port: environment.PORT,
    host: environment.HOST,
    companyName: environment.COMPANY_NAME,
    timeZone: environment.COMPANY_TIME_ZONE,
    currency: environment.CURRENCY,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    logLevel: environment.LOG_LEVEL,
  }));

export type Config = z.output<typeof environmentSchema>;

/** Returns `process.env`, completed from the working directory's `.env` file if there is one. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid settings. ${causes.join('; ')}.`);
}
