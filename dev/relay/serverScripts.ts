import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { RelaySettings } from './settings';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** `source` runs the TypeScript through tsx; `build` runs the output of `npm run build`. */
export type ServerVariant = 'source' | 'build';

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new Error("The server's packages are missing. Install them:\n  npm ci --prefix server");
  }
}

/** Spawns Node directly, not through npm, so that signals and the process id are the script's. */
export function spawnServerScript(
  scriptName: 'main' | 'migrate',
  settings: RelaySettings,
  variant: ServerVariant = 'source',
) {
  const nodeArguments =
    variant === 'build' ? [`dist/${scriptName}.js`] : ['--import', 'tsx', `src/${scriptName}.ts`];
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve, reject) => {
    child.once('close', resolve).once('error', reject);
  });
  return { child, exitCode };
}

export async function migrateDatabase(databaseUrl: string, variant?: ServerVariant): Promise<void> {
  const { child, exitCode } = spawnServerScript('migrate', { DATABASE_URL: databaseUrl }, variant);
  const output = await text(child.stdout);
  if ((await exitCode) !== 0) throw new Error(`The migration failed.\n${output}`);
}
