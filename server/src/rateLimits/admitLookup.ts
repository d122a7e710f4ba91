import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import type { Settings } from '../settings.js';
import { findBlockedUntil, lockQuota, recordHits, type Quota } from './counterRepository.js';
import { createAddressQuota, createRateLimitError } from './quotas.js';

const LIMIT_NAME = 'failed-lookup';

type LookupQuotas = Record<'address' | 'overall' | 'ceiling', Quota>;

function createLookupQuotas(settings: Settings, address: string | undefined): LookupQuotas {
  const overall = {
    key: `${LIMIT_NAME}:overall`,
    limit: settings.FAILED_LOOKUP_OVERALL_LIMIT,
    windowSeconds: settings.OVERALL_WINDOW_SECONDS,
  };
  return {
    address: createAddressQuota(
      settings,
      LIMIT_NAME,
      address,
      settings.FAILED_LOOKUP_ADDRESS_LIMIT,
    ),
    overall,
    ceiling: { ...overall, limit: Math.max(overall.limit, settings.FAILED_LOOKUP_OVERALL_CEILING) },
  };
}

/** Between the overall limit and the ceiling, only an address with a recent failure is blocked. */
async function findLookupBlockedUntil(
  transaction: Transaction,
  { address, overall, ceiling }: LookupQuotas,
  now: Date,
): Promise<Date | undefined> {
  const blockedUntil = await findBlockedUntil(transaction, [address, ceiling], now);
  if (blockedUntil) return blockedUntil;
  const failureExpiresAt = await findBlockedUntil(transaction, [{ ...address, limit: 1 }], now);
  return failureExpiresAt && findBlockedUntil(transaction, [overall], now);
}

/**
 * Throws a 429 `ApiError`, and counts nothing, when `address` is blocked. Otherwise counts a failure
 * if `isCodeUnknown`. One lock covers both steps, so concurrent guesses cannot overshoot a limit.
 */
export async function admitLookup(
  { clock, database, settings }: Dependencies,
  { address, isCodeUnknown }: { address: string | undefined; isCodeUnknown: boolean },
): Promise<void> {
  const quotas = createLookupQuotas(settings, address);
  const now = clock.getNow();

  const blockedUntil = await database.runTransaction(async (transaction) => {
    await lockQuota(transaction, quotas.overall);
    const resetsAt = await findLookupBlockedUntil(transaction, quotas, now);
    if (!resetsAt && isCodeUnknown) {
      await recordHits(transaction, quotas.address, now);
      await recordHits(transaction, quotas.overall, now);
    }
    return resetsAt;
  });
  if (blockedUntil) throw createRateLimitError(LIMIT_NAME, blockedUntil, now);
}
