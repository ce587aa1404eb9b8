import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import { createCallerMiddleware } from './auth/caller';
import type { ServerContext } from './context';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { parseJsonBody } from './http/request';
import { createRequestLogger } from './http/requestLogger';
import { createPublicRouter, createTeamRouter } from './routers';
import { createBrowserErrorHandler } from './web/pageErrors';

const compressResponse = compression({ level: zlibConstants.Z_BEST_SPEED });

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(context.logger));
  // With helmet's default, no-referrer, a browser posts the server's own forms with `Origin: null`.
  app.use(helmet({ referrerPolicy: { policy: 'same-origin' } }));
  app.use(createPublicRouter(context));
  // Only the API is compressed. A page holds a CSRF token beside reflected input, which its compressed size would leak.
  app.use('/v1', compressResponse, createCallerMiddleware(context), parseJsonBody, createTeamRouter(context));
  app.use(handleUnknownRoute);
  app.use(createBrowserErrorHandler(context), handleError);
  return app;
}
