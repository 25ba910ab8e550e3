import type { Problem } from './types';

/** The server answered with a problem. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

/** No answer arrived, so a write may or may not have been applied. */
export class NetworkError extends Error {}

/** Returns the problem of a 4xx answer, after which the server is known to have written nothing. */
export function getRefusal(error: unknown): Problem | undefined {
  return error instanceof ApiError && error.problem.status < 500 ? error.problem : undefined;
}
