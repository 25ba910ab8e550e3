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

function isCurrency(currency: string): boolean {
  return Intl.supportedValuesOf('currency').includes(currency);
}

function isPercentEncoded(url: string): boolean {
  return !/#|%(?![0-9a-f]{2})/i.test(url);
}

function createUrlSchema(protocol: RegExp, error: string): z.ZodType<string, string> {
  return z
    .url({ protocol, error })
    .refine(isPercentEncoded, 'expected # and % in the password to be encoded as %23 and %25');
}

const environmentSchema = z
  .object({
    DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'expected a postgres:// URL'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'expected an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string('expected an e-mail address').includes('@'),
    UPLOAD_DIR: z.string().min(1).default('uploads'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().min(1).default('127.0.0.1'),
    COMPANY_NAME: z.string().min(1).default('Pactbook'),
    COMPANY_TIME_ZONE: z
      .string()
      .refine(isTimeZone, 'expected an IANA time zone')
      .default('Asia/Shanghai'),
    CURRENCY: z.string().refine(isCurrency, 'expected an ISO 4217 code').default('CNY'),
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

/** Validates the settings in `environment`. An empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid settings. ${causes.join('; ')}.`);
}
