import type { Request } from 'express';
import type { ServiceContext, UserContext } from '../context.ts';
import { resumeSession } from '../modules/auth/sessions.ts';
import { ProblemError } from './problems.ts';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    throw new ProblemError(401, 'unauthenticated', 'The Authorization header has no bearer token');
  }
  return token;
}

export async function authenticateRequest(
  context: ServiceContext,
  request: Request,
  { isPolled }: { isPolled?: boolean },
): Promise<UserContext> {
  const user = await resumeSession(context, getBearerToken(request), !isPolled);
  if (!user) {
    throw new ProblemError(
      401,
      'unauthenticated',
      'The bearer token is unknown, expired or revoked',
    );
  }
  return { ...context, user };
}
