import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.ts';

/**
 * Logs one line per request and sets `request.log`, whose lines carry the request ID. Headers,
 * query strings and bodies are left out because they hold tokens, codes and business data.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    // Leaves out the error that pino-http makes up for a 5xx status; handleError logs the real one.
    customErrorObject: (_request, _response, _error, { res, responseTime }) => ({
      res,
      responseTime,
    }),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path, ip }: Request) => ({ id, method, path, ip }),
      res: ({ statusCode, headersSent }: Response) => (headersSent ? { statusCode } : {}),
      err: serializeError,
    },
  });
}
