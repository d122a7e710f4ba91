import { describeSetupError } from './describeSetupError';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './postgres';
import { startRelayProcess } from './relayProcess';
import { assertServerPackagesInstalled, migrateDatabase } from './serverScripts';
import {
  DEVELOPMENT_DATABASE_NAME,
  DEVELOPMENT_RELAY_PORT,
  DEVELOPMENT_SETTINGS,
  getEnvironmentVariable,
} from './settings';

async function startDevelopmentRelay(): Promise<void> {
  const databaseUrl =
    getEnvironmentVariable('DATABASE_URL') ?? getLocalDatabaseUrl(DEVELOPMENT_DATABASE_NAME);
  const port = getEnvironmentVariable('PORT') ?? String(DEVELOPMENT_RELAY_PORT);

  assertServerPackagesInstalled();
  await createDatabaseIfMissing(databaseUrl).catch((cause: unknown) => {
    throw new Error(describeSetupError(cause), { cause });
  });
  await migrateDatabase(databaseUrl);
  const relay = await startRelayProcess({
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });

  const stopRelay = () => void relay.stop();
  process.on('SIGINT', stopRelay).on('SIGTERM', stopRelay);
  process.stdout.write(`The share relay is listening on ${relay.url} and on the local network.\n`);
}

// A failure leaves the exit code at 0, because the app runs without the relay.
startDevelopmentRelay().catch((error: unknown) => {
  const reason = error instanceof Error ? error.message : String(error);
  process.stderr.write(
    `\nThe share relay did not start. The app runs without share codes.\n${reason}\nThen restart \`npm run dev\`.\n\n`,
  );
});
