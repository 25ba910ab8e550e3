import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import { getSqlState } from '../db/transaction.ts';
import { ProblemError, RateLimitError } from './problems.ts';

/** Connection, deadlock, resource, lock timeout and shutdown states, and Node's socket errors. */
const TRANSIENT_SQL_STATE = /^(08|40|53|55P03|57|E[A-Z]+$)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const sqlState = getSqlState(error);
  // pg reports a dropped connection without a code.
  return sqlState === undefined || TRANSIENT_SQL_STATE.test(sqlState);
}

/** Express and its body parser mark the errors that the request caused with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isRequestError(error)) {
    if (error.limit === undefined) return new ProblemError(400, 'malformed_request', error.message);
    return new ProblemError(
      413,
      'body_too_large',
      `The request body exceeds ${error.limit / 1024} KB`,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ProblemError(503, 'service_unavailable', 'The database is unavailable or busy');
  }
  return new ProblemError(500, 'internal_error', 'Unexpected server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ProblemError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const problem = convertToProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (problem instanceof RateLimitError) {
    response.set('Retry-After', String(problem.retryAfterSeconds));
  }
  response
    .status(problem.status)
    .type('application/problem+json')
    .json({
      status: problem.status,
      title: STATUS_CODES[problem.status],
      detail: problem.message,
      code: problem.code,
      ...problem.extensions,
    });
}
