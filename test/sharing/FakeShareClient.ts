import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import { parseShareCode, SHARE_CODE_LENGTH } from '@/domain/sharing/shareCode';
import { countSnapshotRecords, type Snapshot } from '@/domain/sharing/snapshot';
import type {
  ClosedShareState,
  RequestFailure,
  ShareClient,
  ShareResult,
  TransferOptions,
  TransferResult,
} from '@/services/sharing/shareClient';

interface StoredShare {
  snapshot: Snapshot;
  expiresAtMs: number;
  state: 'open' | ClosedShareState;
  isOwn: boolean;
}

/** An in-memory relay as one phone sees it. A test plays the other phone through the same instance. */
export class FakeShareClient implements ShareClient {
  /** The relay's clock, which only a test advances. */
  nowMs = 0;
  /** While set, every request fails with it and has no effect. */
  requestFailure: RequestFailure | null = null;
  /** While set, a transfer reports this fraction and then waits until it is aborted. */
  stalledFraction: number | null = null;
  private readonly shareByCode = new Map<string, StoredShare>();

  constructor(private readonly lifetimeMs = 600_000) {}

  /** The app always passes `options`. A call without them is the other phone's upload. */
  createShare(snapshot: Snapshot, options?: TransferOptions) {
    return this.handleTransfer(options, () =>
      this.handleRequest(() => {
        const code = `K${String(this.shareByCode.size + 1).padStart(SHARE_CODE_LENGTH - 1, '0')}`;
        const expiresAtMs = this.nowMs + this.lifetimeMs;
        this.shareByCode.set(code, { snapshot, expiresAtMs, state: 'open', isOwn: !!options });
        return { failure: null, value: { code, expiresInMs: this.lifetimeMs } };
      }),
    );
  }

  previewShare(code: string) {
    return this.handleCodeRequest(code, ({ snapshot, expiresAtMs }) => ({
      counts: countSnapshotRecords(snapshot),
      expiresInMs: expiresAtMs - this.nowMs,
    }));
  }

  downloadShare(code: string, options?: TransferOptions) {
    return this.handleTransfer(options, () =>
      this.handleCodeRequest(code, (share): unknown => {
        share.state = 'received';
        return JSON.parse(serializeSnapshot(share.snapshot));
      }),
    );
  }

  cancelShare(code: string) {
    return this.handleCodeRequest(code, (share) => {
      share.state = 'cancelled';
      return null;
    });
  }

  isOwnCode(code: string) {
    return this.shareByCode.get(parseShareCode(code) ?? '')?.isOwn ?? false;
  }

  deleteTokens() {
    for (const share of this.shareByCode.values()) share.isOwn = false;
  }

  private handleTransfer<Value>(
    options: TransferOptions | undefined,
    sendRequest: () => Promise<ShareResult<Value>>,
  ): Promise<TransferResult<Value>> {
    if (options?.signal?.aborted) return Promise.resolve({ failure: 'aborted' });
    if (this.stalledFraction === null) return sendRequest();
    options?.onProgress?.(this.stalledFraction);
    return new Promise((resolve) => {
      options?.signal?.addEventListener('abort', () => resolve({ failure: 'aborted' }));
    });
  }

  private handleRequest<Value>(getResult: () => ShareResult<Value>): Promise<ShareResult<Value>> {
    return Promise.resolve(this.requestFailure ? { failure: this.requestFailure } : getResult());
  }

  private handleCodeRequest<Value>(code: string, getValue: (share: StoredShare) => Value) {
    return this.handleRequest<Value>(() => {
      const share = this.shareByCode.get(parseShareCode(code) ?? '');
      if (share && share.state !== 'open') return { failure: share.state };
      if (!share || share.expiresAtMs <= this.nowMs) return { failure: 'expired' };
      return { failure: null, value: getValue(share) };
    });
  }
}
