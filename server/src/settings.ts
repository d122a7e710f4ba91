import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MEBIBYTE = 1024 * 1024;

const positiveInteger = z.coerce.number().pipe(z.int32().positive());
const byteCount = z.coerce.number().pipe(z.int().positive());
const timerSeconds = positiveInteger.pipe(z.number().max(3600));
const commaSeparatedList = z.string().transform((text) => text.trim().split(/\s*,\s*/));

const proxyHopCount = z.string().regex(/^\d+$/).transform(Number);
const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const corsOrigin = z
  .string()
  .refine(
    (text) => text === '*' || URL.parse(text)?.origin === text,
    'Expected "*" or an origin without a path, such as https://example.org',
  );

export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgresql:// URL' }),
  SHARE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .union([proxyHopCount, commaSeparatedList.pipe(z.array(proxyAddress))], {
      error: 'Expected a hop count, or comma-separated IP addresses and subnets',
    })
    .default([]),
  CORS_ORIGINS: commaSeparatedList.pipe(z.array(corsOrigin)).default([]),
  SHARE_TTL_SECONDS: positiveInteger.default(600),
  SESSION_RETENTION_SECONDS: positiveInteger.default(3600),
  CLEANUP_INTERVAL_SECONDS: timerSeconds.default(10),
  MAX_SNAPSHOT_BYTES: positiveInteger.default(32 * MEBIBYTE),
  MAX_IN_FLIGHT_BYTES: byteCount.default(96 * MEBIBYTE),
  MAX_STORED_BYTES: byteCount.default(4096 * MEBIBYTE),
  UPLOAD_IDLE_TIMEOUT_SECONDS: timerSeconds.default(15),
  SHUTDOWN_TIMEOUT_SECONDS: timerSeconds.default(300),
  FAILED_LOOKUP_ADDRESS_LIMIT: positiveInteger.default(40),
  FAILED_LOOKUP_OVERALL_LIMIT: positiveInteger.default(60),
  FAILED_LOOKUP_OVERALL_CEILING: positiveInteger.default(300),
  UPLOAD_ADDRESS_LIMIT: positiveInteger.default(300),
  UPLOAD_ADDRESS_BYTES: byteCount.default(512 * MEBIBYTE),
  ADDRESS_WINDOW_SECONDS: positiveInteger.default(600),
  OVERALL_WINDOW_SECONDS: positiveInteger.default(60),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
  }
  return result.data;
}
