import { ApiError } from '../api/ApiError.js';
import { computeKeyedHash } from '../keyedHash.js';
import type { Settings } from '../settings.js';
import { getClientNetwork } from './clientNetwork.js';
import type { Quota } from './counterRepository.js';

export function createAddressQuota(
  settings: Settings,
  name: string,
  address: string | undefined,
  limit: number,
): Quota {
  const network = getClientNetwork(address);
  const networkHash = computeKeyedHash(settings.SHARE_SECRET, 'client-address', network);
  return {
    key: `${name}:${networkHash.toString('hex')}`,
    limit,
    windowSeconds: settings.ADDRESS_WINDOW_SECONDS,
  };
}

export function createRateLimitError(name: string, blockedUntil: Date, now: Date): ApiError {
  return new ApiError('rate_limited', `The ${name} limit was reached.`, {
    retryAfterSeconds: Math.ceil((blockedUntil.getTime() - now.getTime()) / 1000),
  });
}
