import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Database } from './database/database.js';
import type { Settings } from './settings.js';

export interface Dependencies {
  settings: Settings;
  database: Database;
  logger: Logger;
  clock: Clock;
  generateShareCode: () => string;
}
