import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from '../api/ApiError.js';
import type { Dependencies } from '../dependencies.js';
import { createErrorHandler } from './errorHandler.js';
import { createHealthRouter } from './healthRouter.js';
import { createRequestLogger } from './requestLogger.js';
import { createShareRouter } from './shareRouter.js';

export function createApp(dependencies: Dependencies): Express {
  const { database, logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.disable('etag');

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
      allowedHeaders: ['Content-Type', 'Content-Encoding'],
      exposedHeaders: ['Retry-After', 'Date'],
    }),
  );

  app.use(createHealthRouter(database));
  app.use(createShareRouter(dependencies));
  app.use(() => {
    throw new ApiError('route_not_found', 'No route matches the method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
