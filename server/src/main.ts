import { scheduleCleanup } from './cleanup.js';
import { systemClock } from './clock.js';
import { openDatabase } from './database/database.js';
import { startHttpServer } from './http/httpServer.js';
import { createLogger } from './logger.js';
import { parseEnvironment, settingsSchema } from './settings.js';
import { generateShareCode } from './shares/shareCode.js';

const logger = createLogger();

try {
  const settings = parseEnvironment(settingsSchema, process.env);
  logger.level = settings.LOG_LEVEL;
  const database = openDatabase(settings.DATABASE_URL, logger);
  const dependencies = { settings, database, logger, clock: systemClock, generateShareCode };
  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

  const server = await startHttpServer(dependencies);
  const stopCleanup = scheduleCleanup(dependencies);
  logger.info({ port: server.port }, 'Relay listening');

  logger.info({ signal: await shutdownSignal }, 'Relay shutting down');
  await server.close();
  await stopCleanup();
  await database.close();
} catch (error) {
  logger.fatal({ error }, 'Relay failed');
  process.exitCode = 1;
}
