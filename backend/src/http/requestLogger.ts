import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. Headers and bodies are left out because they hold tokens and codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({ id, method, url }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
    },
  });
}
