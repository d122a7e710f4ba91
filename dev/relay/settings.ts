/** The relay's environment variables, which docs/relay.md lists. */
export type RelaySettings = Record<string, string>;

export const DEVELOPMENT_RELAY_PORT = 4000;
export const DEVELOPMENT_DATABASE_NAME = 'trailmark_development';

export const DEVELOPMENT_SETTINGS: RelaySettings = {
  SHARE_SECRET: 'development-only-secret-never-use-in-production',
  CORS_ORIGINS: '*',
};

/** Listens on a free loopback port. */
export const LOOPBACK_SETTINGS: RelaySettings = {
  ...DEVELOPMENT_SETTINGS,
  HOST: '127.0.0.1',
  PORT: '0',
};

/** Returns undefined for an unset or empty variable. */
export function getEnvironmentVariable(name: 'DATABASE_URL' | 'PORT'): string | undefined {
  const environment: Record<string, string | undefined> = process.env;
  return environment[name] === '' ? undefined : environment[name];
}
