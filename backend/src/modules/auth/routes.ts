import { getBearerToken } from '../../http/authentication.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { getClientNetwork } from './clientNetwork.ts';
import { consumeRateLimit } from './rateLimits.ts';
import { requestCodeBodySchema, sessionSchema, verifyCodeBodySchema } from './schemas.ts';
import { sendSignInCode, verifySignInCode } from './service.ts';
import { revokeSession } from './sessions.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'Mail a one-time sign-in code',
    body: requestCodeBodySchema,
    handle: async (context, { body, request }) => {
      await consumeRateLimit('ipRequests', getClientNetwork(request.ip));
      await sendSignInCode(context, body.email);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    body: verifyCodeBodySchema,
    response: sessionSchema,
    handle: async (context, { body, request }) => {
      await consumeRateLimit('ipRequests', getClientNetwork(request.ip));
      return verifySignInCode(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the session token',
    permission: 'account.use',
    handle: (_context, { request }) => revokeSession(getBearerToken(request)),
  }),
];
