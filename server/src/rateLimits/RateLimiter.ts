import { sql } from 'drizzle-orm';
import { ApiError } from '../api/ApiError.js';
import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { computeKeyedHash } from '../keyedHash.js';
import { getClientNetwork } from './clientNetwork.js';
import { findBlockedUntil, recordHit, type Quota } from './counterRepository.js';

interface RateLimitPolicy {
  name: string;
  addressLimit: number;
  overallLimit: number;
}

/** Limits one kind of request, per client address and overall, across all instances. */
export class RateLimiter {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly policy: RateLimitPolicy,
  ) {}

  /**
   * Throws a 429 `ApiError`, and counts nothing, when a limit is reached. Otherwise counts the
   * request, unless `shouldCount` resolves to false.
   *
   * One lock covers the check, `shouldCount` and the count. Concurrent requests therefore cannot
   * overshoot a limit, and those that do not count never occupy any of it.
   */
  async admitRequest(
    address: string | undefined,
    shouldCount?: (transaction: Transaction) => Promise<boolean>,
  ): Promise<void> {
    const { clock, database } = this.dependencies;
    const quotas = this.getQuotas(address);
    const now = clock.getNow();

    const blockedUntil = await database.runTransaction(async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${this.policy.name}))`);
      const resetsAt = await findBlockedUntil(transaction, quotas, now);
      if (resetsAt) return resetsAt;
      if (!shouldCount || (await shouldCount(transaction))) {
        for (const quota of quotas) await recordHit(transaction, quota, now);
      }
      return undefined;
    });

    if (blockedUntil) {
      throw new ApiError('rate_limited', `The ${this.policy.name} limit was reached.`, {
        retryAfterSeconds: Math.ceil((blockedUntil.getTime() - now.getTime()) / 1000),
      });
    }
  }

  private getQuotas(address: string | undefined): Quota[] {
    const { settings } = this.dependencies;
    const { name, addressLimit, overallLimit } = this.policy;
    const network = getClientNetwork(address);
    const networkHash = computeKeyedHash(settings.SHARE_SECRET, 'client-address', network);
    return [
      {
        key: `${name}:${networkHash.toString('hex')}`,
        limit: addressLimit,
        windowSeconds: settings.ADDRESS_WINDOW_SECONDS,
      },
      {
        key: `${name}:overall`,
        limit: overallLimit,
        windowSeconds: settings.OVERALL_WINDOW_SECONDS,
      },
    ];
  }
}
