import { applyMigrations } from './database/applyMigrations.js';
import { createLogger } from './logger.js';
import { parseEnvironment, settingsSchema } from './settings.js';

const logger = createLogger();

try {
  const settings = parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await applyMigrations(settings.DATABASE_URL);
  logger.info('Database migrated');
} catch (error) {
  logger.fatal({ error }, 'Migration failed');
  process.exitCode = 1;
}
