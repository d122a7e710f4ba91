import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route template, never the URL, which contains the share code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      const route = request.route as IRoute | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path ?? null,
          status: response.headersSent ? response.statusCode : null,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
