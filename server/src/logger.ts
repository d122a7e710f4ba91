import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps fixed fields of the root cause only. Drizzle's wrapper errors quote the query's parameters,
 * and pg attaches row values and its client to an error.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error.cause instanceof Error) return serializeError(error.cause);
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: serializeError } },
    destination,
  );
}
