import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';
import { getDriverError, getErrorCode } from './db/errors.ts';

/**
 * PostgreSQL's data exceptions quote the rejected parameter, and an SMTP server's refusal of the
 * credentials or of the content may quote either.
 */
const CODES_WITH_SENSITIVE_MESSAGE = /^(22...|EAUTH|EMESSAGE)$/;

/**
 * Returns the fields of `error` that are safe to log. pino's default serializer copies every
 * property, which for a database error includes the SQL, its parameters and the failing row.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const driverError = getDriverError(error);
  const code = getErrorCode(error);
  return {
    type: error.constructor.name,
    code,
    message: CODES_WITH_SENSITIVE_MESSAGE.test(code ?? '') ? undefined : driverError.message,
    smtpStatus: 'responseCode' in error ? error.responseCode : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** Returns a logger that writes one JSON object per line, by default to standard output. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
