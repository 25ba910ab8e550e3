import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { getErrorCode, isDatabaseUnavailable } from '../db/errors.ts';
import { ProblemError, RateLimitError } from './problems.ts';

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
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters.
  _next: NextFunction,
): void {
  // The client canceled a download.
  if (getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE' && response.destroyed) return;

  const problem = convertToProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) {
    // Only a broken connection tells the client that a streamed body is incomplete.
    response.destroy();
    return;
  }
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
