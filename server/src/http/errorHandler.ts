import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../api/ApiError.js';
import type { ErrorResponse } from '../api/schemas.js';
import { TransactionError } from '../database/database.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError('invalid_request', 'The path has invalid percent-encoding.');
  }
  if (error instanceof TransactionError) {
    return new ApiError('database_unavailable', 'The database is unavailable.');
  }
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent) {
      logger.warn({ error }, 'Response interrupted');
      response.destroy();
      return;
    }
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) logger.error({ error }, 'Request failed');
    if (code === 'upload_timeout') response.set('Connection', 'close');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    const body: ErrorResponse = { error: { code, message, state: details.state } };
    response.status(status).json(body);
  };
}
