import type { Actor } from '../context.ts';
import type { ErrorParams } from '../domain/parseResult.ts';
import { hasPermission, type Permission } from '../domain/permissions.ts';
import type { ErrorCode } from '../modules/errorCodes.ts';

export interface FieldError {
  field: string;
  code: ErrorCode;
  params?: ErrorParams;
}

interface ProblemExtensions {
  errors?: FieldError[];
  params?: ErrorParams;
}

/** A refusal that the error handler sends as an RFC 9457 problem. `message` becomes `detail`. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(message);
  }
}

/** A record that does not exist or is outside the user's scope; the two are indistinguishable. */
export class NotFoundError extends ProblemError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} ${id} was not found`);
  }
}

/** A broken business rule. With `field`, the app shows the message under that form field. */
export class BusinessRuleError extends ProblemError {
  constructor(
    code: ErrorCode,
    message: string,
    { field, params }: { field?: string; params?: ErrorParams } = {},
  ) {
    super(422, code, message, { params, errors: field ? [{ field, code, params }] : undefined });
  }
}

export class RateLimitError extends ProblemError {
  constructor(
    limitDescription: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', `Exceeded the limit of ${limitDescription}`, {
      params: { minutes: Math.ceil(retryAfterSeconds / 60) },
    });
  }
}

export function assertPermission(user: Actor, permission: Permission): void {
  if (!hasPermission(user.role, permission)) {
    throw new ProblemError(403, 'forbidden', `Role ${user.role} lacks permission ${permission}`);
  }
}
