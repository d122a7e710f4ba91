import { expect, test } from 'vitest';
import { parseEnvironment, settingsSchema } from './settings.js';

function parseSettings(overrides: NodeJS.ProcessEnv = {}) {
  return parseEnvironment(settingsSchema, {
    DATABASE_URL: 'postgresql://relay@localhost/trailmark',
    SHARE_SECRET: 's'.repeat(32),
    ...overrides,
  });
}

test('trusts no proxy and allows no origin by default', () => {
  expect(parseSettings()).toMatchObject({ TRUSTED_PROXIES: [], CORS_ORIGINS: [] });
});

test('has the failed-lookup defaults from which docs/relay.md derives the odds of a guess', () => {
  expect(parseSettings()).toMatchObject({
    SHARE_TTL_SECONDS: 600,
    FAILED_LOOKUP_ADDRESS_LIMIT: 40,
    ADDRESS_WINDOW_SECONDS: 600,
    FAILED_LOOKUP_OVERALL_CEILING: 300,
    OVERALL_WINDOW_SECONDS: 60,
  });
});

test.for([
  ['PORT', '8080', 8080],
  ['PORT', '', 4000],
  ['DATABASE_URL', 'postgres:///trailmark?host=/tmp', 'postgres:///trailmark?host=/tmp'],
  ['TRUSTED_PROXIES', '2', 2],
  ['TRUSTED_PROXIES', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['CORS_ORIGINS', 'https://a.test,http://b.test:81', ['https://a.test', 'http://b.test:81']],
] as const)('parses %s=%s', ([name, value, expectedValue]) => {
  expect(parseSettings({ [name]: value })[name]).toEqual(expectedValue);
});

test.for([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/trailmark'],
  ['SHARE_SECRET', undefined],
  ['SHARE_SECRET', 's'.repeat(31)],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', 'https://example.org/path'],
  ['UPLOAD_ADDRESS_LIMIT', '0'],
  ['SHARE_TTL_SECONDS', '10m'],
] as const)('rejects %s=%s and names the variable', ([name, value]) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});
