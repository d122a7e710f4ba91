import { ApiError } from '../api/ApiError.js';
import type { CreatedShare, RecordCounts, SharePreview } from '../api/schemas.js';
import { addSeconds } from '../clock.js';
import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { computeKeyedHash } from '../keyedHash.js';
import { closeShare, findShare, insertShare, type Share } from './shareRepository.js';
import { decryptSnapshot, encryptSnapshot } from './snapshotCipher.js';

const MAX_CODE_ATTEMPTS = 5;

export interface SnapshotUpload {
  gzippedJson: Buffer;
  counts: RecordCounts;
}

function createNotOpenError(share: Share | undefined): ApiError {
  if (!share || share.state === 'open')
    return new ApiError('share_not_found', 'No share has this code.');
  return new ApiError('share_closed', `The share's state is "${share.state}".`, {
    state: share.state,
  });
}

/** Takes normalized codes. An unknown code throws a 404 `ApiError`, and a closed share a 410. */
export class ShareService {
  constructor(private readonly dependencies: Dependencies) {}

  async createShare({ gzippedJson, counts }: SnapshotUpload): Promise<CreatedShare> {
    const { clock, database, generateShareCode, settings } = this.dependencies;
    const createdAt = clock.getNow();
    const expiresAt = addSeconds(createdAt, settings.SHARE_TTL_SECONDS);
    const retainedUntil = addSeconds(expiresAt, settings.SESSION_RETENTION_SECONDS);

    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt += 1) {
      const code = generateShareCode();
      const session = { codeHash: this.hashCode(code), createdAt, expiresAt, retainedUntil };
      const encryptedSnapshot = encryptSnapshot(gzippedJson, settings.SHARE_SECRET, code);
      const isInserted = await database.runTransaction((transaction) =>
        insertShare(transaction, session, { ...counts, encryptedSnapshot }),
      );
      if (isInserted) return { code, expiresAt: expiresAt.toISOString() };
    }
    throw new Error(`No unused share code was generated in ${MAX_CODE_ATTEMPTS} attempts`);
  }

  async isCodeUnknown(transaction: Transaction, code: string): Promise<boolean> {
    const now = this.dependencies.clock.getNow();
    return (await findShare(transaction, this.hashCode(code), now)) === undefined;
  }

  async previewShare(code: string): Promise<SharePreview> {
    const share = await this.loadShare(code);
    if (share?.state !== 'open') throw createNotOpenError(share);
    return { ...share.counts, expiresAt: share.expiresAt.toISOString() };
  }

  /** Returns the snapshot as gzipped JSON to exactly one caller. */
  async claimShare(code: string): Promise<Buffer> {
    const encryptedSnapshot = await this.closeOpenShare(code, 'received');
    return decryptSnapshot(encryptedSnapshot, this.dependencies.settings.SHARE_SECRET, code);
  }

  async cancelShare(code: string): Promise<void> {
    await this.closeOpenShare(code, 'cancelled');
  }

  private async closeOpenShare(code: string, state: 'received' | 'cancelled'): Promise<Buffer> {
    const { clock, database, settings } = this.dependencies;
    const now = clock.getNow();
    const retainedUntil = addSeconds(now, settings.SESSION_RETENTION_SECONDS);
    const encryptedSnapshot = await database.runTransaction((transaction) =>
      closeShare(transaction, this.hashCode(code), now, { state, retainedUntil }),
    );
    if (!encryptedSnapshot) throw createNotOpenError(await this.loadShare(code));
    return encryptedSnapshot;
  }

  private loadShare(code: string): Promise<Share | undefined> {
    const { clock, database } = this.dependencies;
    return database.runTransaction((transaction) =>
      findShare(transaction, this.hashCode(code), clock.getNow()),
    );
  }

  private hashCode(code: string): Buffer {
    return computeKeyedHash(this.dependencies.settings.SHARE_SECRET, 'share-code', code);
  }
}
