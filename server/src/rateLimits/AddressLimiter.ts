import type { Dependencies } from '../dependencies.js';
import { findBlockedUntil, lockQuota, recordHits } from './counterRepository.js';
import { createAddressQuota, createRateLimitError } from './quotas.js';

/** Limits a quantity per client address and address window, across all instances. */
export class AddressLimiter {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly name: string,
    private readonly limit: number,
  ) {}

  /** Throws a 429 `ApiError`, and counts nothing, when the limit has already been reached. */
  async consumeQuota(address: string | undefined, amount: number): Promise<void> {
    const { clock, database, settings } = this.dependencies;
    const quota = createAddressQuota(settings, this.name, address, this.limit);
    const now = clock.getNow();

    const blockedUntil = await database.runTransaction(async (transaction) => {
      await lockQuota(transaction, quota);
      const resetsAt = await findBlockedUntil(transaction, [quota], now);
      if (!resetsAt) await recordHits(transaction, quota, now, amount);
      return resetsAt;
    });
    if (blockedUntil) throw createRateLimitError(this.name, blockedUntil, now);
  }
}
