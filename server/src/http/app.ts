import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from '../api/ApiError.js';
import { partHeadersSchema } from '../api/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { MemoryBudget } from '../rateLimits/MemoryBudget.js';
import { createErrorHandler } from './errorHandler.js';
import { removeForwardedPorts } from './forwardedPorts.js';
import { createHealthRouter } from './healthRouter.js';
import { createRequestLogger } from './requestLogger.js';
import { createShareRouter } from './shareRouter.js';
import { createUploadRouter } from './uploadRouter.js';

export function createApp(dependencies: Dependencies): Express {
  const { database, logger, settings } = dependencies;
  const memoryBudget = new MemoryBudget(settings.MAX_IN_FLIGHT_BYTES);
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.disable('etag');

  app.use(removeForwardedPorts);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    cors({
      origin: settings.CORS_ORIGINS.includes('*') ? '*' : settings.CORS_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'DELETE'],
      allowedHeaders: ['Content-Type', 'Content-Encoding', ...Object.keys(partHeadersSchema.shape)],
      exposedHeaders: ['Retry-After', 'Date', 'Snapshot-Length'],
    }),
  );

  app.use(createHealthRouter(database));
  app.use(createUploadRouter(dependencies, memoryBudget));
  app.use(createShareRouter(dependencies, memoryBudget));
  app.use(() => {
    throw new ApiError('route_not_found', 'No route matches the method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
