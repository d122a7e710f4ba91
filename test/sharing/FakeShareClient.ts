import { parseShareCode, SHARE_CODE_LENGTH } from '@/domain/sharing/shareCode';
import { countSnapshotRecords, type Snapshot } from '@/domain/sharing/snapshot';
import type {
  ClosedShareState,
  RequestFailure,
  ShareClient,
  ShareResult,
} from '@/services/sharing/shareClient';

interface StoredShare {
  snapshot: Snapshot;
  expiresAtMs: number;
  state: 'open' | ClosedShareState;
}

/** An in-memory relay. Phones that use the same instance can share with each other. */
export class FakeShareClient implements ShareClient {
  /** The relay's clock, which only a test advances. */
  nowMs = 0;
  /** While set, every request fails with it and has no effect. */
  requestFailure: RequestFailure | null = null;
  private readonly shareByCode = new Map<string, StoredShare>();

  constructor(private readonly lifetimeMs = 600_000) {}

  createShare(snapshot: Snapshot) {
    return this.handleRequest(() => {
      const code = `K${String(this.shareByCode.size + 1).padStart(SHARE_CODE_LENGTH - 1, '0')}`;
      const expiresAtMs = this.nowMs + this.lifetimeMs;
      this.shareByCode.set(code, { snapshot, expiresAtMs, state: 'open' });
      return { failure: null, value: { code, expiresInMs: this.lifetimeMs } };
    });
  }

  previewShare(code: string) {
    return this.handleCodeRequest(code, ({ snapshot, expiresAtMs }) => ({
      counts: countSnapshotRecords(snapshot),
      expiresInMs: expiresAtMs - this.nowMs,
    }));
  }

  downloadShare(code: string) {
    return this.handleCodeRequest(code, (share): unknown => {
      share.state = 'received';
      return JSON.parse(JSON.stringify(share.snapshot));
    });
  }

  cancelShare(code: string) {
    return this.handleCodeRequest(code, (share) => {
      share.state = 'cancelled';
      return null;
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
