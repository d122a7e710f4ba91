import type { Snapshot, SnapshotCounts } from '@/domain/sharing/snapshot';
import type { components } from './relayApi.generated';

export type ClosedShareState = components['schemas']['ClosedShareState'];

/** A failure after which the same request may succeed, or a smaller one for `tooLarge`. */
export type RequestFailure =
  'offline' | 'unreachable' | 'timeout' | 'tooLarge' | 'rateLimited' | 'serverError';

/** An unknown code is reported as `expired`: the relay forgets a share an hour after it closes. */
export type ShareFailure = ClosedShareState | RequestFailure;

export type ShareResult<Value> = { failure: null; value: Value } | { failure: ShareFailure };

export type TransferResult<Value> = ShareResult<Value> | { failure: 'aborted' };

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the fraction, from 0 to 1, that has reached the other end. */
  onProgress?: (fraction: number) => void;
}

export interface CreatedShare {
  code: string;
  /** Measured on the relay's clock, so it does not depend on this phone's. */
  expiresInMs: number;
}

export interface SharePreview {
  counts: SnapshotCounts;
  expiresInMs: number;
}

/** The relay's four routes. A failed request resolves to its `ShareFailure`. */
export interface ShareClient {
  /** An aborted upload leaves no open share. */
  createShare: (
    snapshot: Snapshot,
    options?: TransferOptions,
  ) => Promise<TransferResult<CreatedShare>>;
  previewShare: (code: string) => Promise<ShareResult<SharePreview>>;
  /**
   * Claims the share for this phone, which can repeat the call after a failure. Success confirms
   * the receipt to the relay, which closes the share. The value is not validated.
   */
  downloadShare: (code: string, options?: TransferOptions) => Promise<TransferResult<unknown>>;
  cancelShare: (code: string) => Promise<ShareResult<null>>;
  /** True when this phone created the share. Sends no request. */
  isOwnCode: (code: string) => boolean;
  /** Deletes the codes and tokens that this phone has stored. Sends no request. */
  deleteTokens: () => void;
}

export const CLOSED_SHARE_STATES = [
  'received',
  'cancelled',
  'expired',
] as const satisfies ClosedShareState[];

export function isClosedShareState(failure: ShareFailure): failure is ClosedShareState {
  return CLOSED_SHARE_STATES.some((state) => state === failure);
}
