import { z } from 'zod';
import { getSequelize } from '../../db/connection.ts';
import { definePublicRoute } from '../../http/route.ts';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    response: z.object({ status: z.literal('ok') }),
    handle: async () => {
      await getSequelize().authenticate();
      return { status: 'ok' as const };
    },
  }),
];
