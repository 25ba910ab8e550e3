import type { z } from 'zod';
import { ProblemError, type FieldError } from './problems.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;

function describeIssue(issue: z.core.$ZodIssue): Omit<FieldError, 'field'> {
  if (issue.code === 'custom') return { code: 'invalid_value', ...issue.params };
  if (issue.input === undefined || issue.input === null) return { code: 'required' };
  if (issue.code === 'too_small') {
    if (typeof issue.input !== 'number') return { code: 'required' };
    return { code: 'too_small', params: { limit: Number(issue.minimum) } };
  }
  if (issue.code === 'too_big') {
    const params = { limit: Number(issue.maximum) };
    if (issue.origin === 'array') return { code: 'too_many_items', params };
    return { code: issue.origin === 'string' ? 'too_long' : 'too_large', params };
  }
  return { code: 'invalid_value' };
}

/** Returns `input` as parsed by `schema`, or throws a 422 problem that names each invalid field. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.') || 'request', issue }));
  const detail = issues.map(({ field, issue }) => `${field}: ${issue.message}`).join('; ');
  const errors = issues.map(({ field, issue }) => ({ field, ...describeIssue(issue) }));
  throw new ProblemError(422, 'validation_failed', detail, { errors });
}
