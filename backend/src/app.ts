import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './context.ts';
import { runInRequestScope } from './db/outageHandling.ts';
import { handleError, rejectUnknownRoute } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { routes } from './modules/routes.ts';

/** Builds the HTTP app. `middleware` runs before every route. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), ...middleware);
  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      runInRequestScope(() =>
        route.execute({ ...dependencies, logger: request.log }, request, response),
      ),
    );
  }
  app.use(rejectUnknownRoute, handleError);
  return app;
}
