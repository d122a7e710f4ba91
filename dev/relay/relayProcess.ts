import { createInterface } from 'node:readline';
import { spawnServerScript, type ServerVariant } from './serverScripts';
import type { RelaySettings } from './settings';

const LISTENING_LOG_PATTERN = /"port":(\d+),"msg":"Relay listening"/;
const INFO_LOG_PREFIX = '{"level":30,';

export interface RelayProcess {
  /** The loopback URL, without a trailing slash. */
  url: string;
  processId: number | undefined;
  /** Resolves to the exit code, or to null when the signal killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Starts one instance on the migrated database of `settings.DATABASE_URL`, and resolves when it
 * listens. Its warnings and errors go to stderr; its request log is discarded.
 */
export async function startRelayProcess(
  settings: RelaySettings,
  variant?: ServerVariant,
): Promise<RelayProcess> {
  const { child, exitCode } = spawnServerScript(
    'main',
    { ...settings, LOG_LEVEL: 'info' },
    variant,
  );
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningPort = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (listeningPort) resolve(listeningPort);
      if (!line.startsWith(INFO_LOG_PREFIX)) process.stderr.write(`${line}\n`);
    });
    exitCode.then((code) => {
      reject(
        new Error(`The relay exited with code ${code} before listening on PORT=${settings.PORT}.`),
      );
    }, reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    processId: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
