import { createTemporaryDatabase } from './postgres';
import { startRelayProcess } from './relayProcess';
import { assertServerPackagesInstalled, migrateDatabase } from './serverScripts';
import { LOOPBACK_SETTINGS, type RelaySettings } from './settings';

export interface TemporaryRelayOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Overrides, such as `{ SHARE_TTL_SECONDS: '1' }`. */
  settings?: RelaySettings;
}

export interface TemporaryRelay {
  url: string;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

/** Starts a real relay process on loopback, with a database of its own. */
export async function startTemporaryRelay({
  port = 0,
  settings,
}: TemporaryRelayOptions = {}): Promise<TemporaryRelay> {
  assertServerPackagesInstalled();
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    const relay = await startRelayProcess({
      ...LOOPBACK_SETTINGS,
      PORT: String(port),
      DATABASE_URL: database.url,
      ...settings,
    });
    return {
      url: relay.url,
      async stop() {
        await relay.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
