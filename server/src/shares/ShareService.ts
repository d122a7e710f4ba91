import { ApiError } from '../api/ApiError.js';
import type { ClosedShareState, CreatedShare, RecordCounts } from '../api/schemas.js';
import { countBytes } from '../chunks.js';
import { addSeconds } from '../clock.js';
import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { computeKeyedHash } from '../keyedHash.js';
import { admitLookup } from '../rateLimits/admitLookup.js';
import { assertStorageAvailable } from '../rateLimits/assertStorageAvailable.js';
import {
  deleteSnapshot,
  findShare,
  insertChunk,
  insertShare,
  lockShare,
  readChunks,
  updateSession,
  type OpenShare,
  type Share,
} from './shareRepository.js';
import { decryptChunks, encryptChunk } from './snapshotCipher.js';

const MAX_CODE_ATTEMPTS = 5;

export interface SnapshotUpload {
  gzipChunks: Buffer[];
  counts: RecordCounts;
  token: string | undefined;
}

export interface ShareCredentials {
  /** Normalized. */
  code: string;
  token: string | undefined;
}

function createNotOpenError(state?: ClosedShareState): ApiError {
  if (!state) return new ApiError('share_not_found', 'No share has this code.');
  return new ApiError('share_closed', `The share's state is "${state}".`, { state });
}

/** An unknown code throws a 404 `ApiError`, and a share that had to be open a 410. */
export class ShareService {
  constructor(private readonly dependencies: Dependencies) {}

  async createShare({ gzipChunks, counts, token }: SnapshotUpload): Promise<CreatedShare> {
    const { clock, database, generateShareCode, settings } = this.dependencies;
    const byteCount = countBytes(gzipChunks);
    await assertStorageAvailable(this.dependencies, byteCount);
    const createdAt = clock.getNow();
    const expiresAt = addSeconds(createdAt, settings.SHARE_TTL_SECONDS);
    const retainedUntil = addSeconds(expiresAt, settings.SESSION_RETENTION_SECONDS);

    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt += 1) {
      const code = generateShareCode();
      const codeHash = this.hashCode(code);
      const senderTokenHash = this.hashToken({ code, token });
      const session = { codeHash, senderTokenHash, createdAt, expiresAt, retainedUntil };
      const isInserted = await database.runTransaction(async (transaction) => {
        if (!(await insertShare(transaction, session, { ...counts, byteCount }))) return false;
        for (const [chunkIndex, chunk] of gzipChunks.entries()) {
          const encryptedBytes = encryptChunk(chunk, settings.SHARE_SECRET, code);
          await insertChunk(transaction, { codeHash, chunkIndex, encryptedBytes });
        }
        return true;
      });
      if (isInserted) return { code, expiresAt: expiresAt.toISOString() };
    }
    throw new Error(`No unused share code was generated in ${MAX_CODE_ATTEMPTS} attempts`);
  }

  async lookUpOpenShare(
    credentials: ShareCredentials,
    address: string | undefined,
  ): Promise<OpenShare> {
    const share = await this.lookUpShare(credentials, address);
    if (share?.state !== 'open') throw createNotOpenError(share?.state);
    return share;
  }

  /**
   * Returns the gzipped snapshot to one receiver. With a token, the receiver can repeat the call
   * until the share closes; without one, the share closes now. Call `lookUpOpenShare` first, which
   * applies the failed-lookup limits.
   */
  claimShare(credentials: ShareCredentials): Promise<Buffer[]> {
    const { SHARE_SECRET } = this.dependencies.settings;
    return this.updateShare(credentials.code, async (transaction, share) => {
      if (share.state !== 'open') return createNotOpenError(share.state);
      const role = this.getRole(share, credentials);
      if (role === 'sender') return new ApiError('own_share', "Share-Token is the sender's.");
      if (share.receiverTokenHash && role !== 'receiver') return createNotOpenError('received');

      const encryptedChunks = readChunks(transaction, share.codeHash);
      const gzipChunks = await decryptChunks(encryptedChunks, SHARE_SECRET, credentials.code);
      const receiverTokenHash = this.hashToken(credentials);
      if (receiverTokenHash)
        await updateSession(transaction, share.codeHash, { receiverTokenHash });
      else await this.closeSession(transaction, share, 'received');
      return gzipChunks;
    });
  }

  /**
   * Confirms receipt when the token is the receiver's, and otherwise cancels the share. An expired
   * share accepts a confirmation, because a download can end after the expiry.
   */
  async closeShare(credentials: ShareCredentials, address: string | undefined): Promise<void> {
    await this.lookUpShare(credentials, address);
    await this.updateShare(credentials.code, async (transaction, share) => {
      const isReceiver = this.getRole(share, credentials) === 'receiver';
      if (share.state === 'open' || (share.state === 'expired' && isReceiver)) {
        return this.closeSession(transaction, share, isReceiver ? 'received' : 'cancelled');
      }
      return createNotOpenError(share.state);
    });
  }

  /** Applies the failed-lookup limits, unless the token is the share's sender's or receiver's. */
  private async lookUpShare(
    credentials: ShareCredentials,
    address: string | undefined,
  ): Promise<Share | undefined> {
    const { clock, database } = this.dependencies;
    const share = await database.runTransaction((transaction) =>
      findShare(transaction, this.hashCode(credentials.code), clock.getNow()),
    );
    if (!share || !this.getRole(share, credentials)) {
      await admitLookup(this.dependencies, { address, isCodeUnknown: !share });
    }
    return share;
  }

  /** `update` returns its `ApiError`, because a thrown one would count as a database failure. */
  private async updateShare<T>(
    code: string,
    update: (transaction: Transaction, share: Share) => Promise<T | ApiError>,
  ): Promise<T> {
    const { clock, database } = this.dependencies;
    const codeHash = this.hashCode(code);
    const result = await database.runTransaction(async (transaction) => {
      await lockShare(transaction, codeHash);
      const share = await findShare(transaction, codeHash, clock.getNow());
      return share ? update(transaction, share) : createNotOpenError();
    });
    if (result instanceof ApiError) throw result;
    return result;
  }

  private async closeSession(
    transaction: Transaction,
    { codeHash }: Share,
    state: ClosedShareState,
  ): Promise<void> {
    const { clock, settings } = this.dependencies;
    const retainedUntil = addSeconds(clock.getNow(), settings.SESSION_RETENTION_SECONDS);
    await updateSession(transaction, codeHash, { state, retainedUntil });
    await deleteSnapshot(transaction, codeHash);
  }

  private getRole(share: Share, credentials: ShareCredentials): 'sender' | 'receiver' | null {
    const tokenHash = this.hashToken(credentials);
    if (!tokenHash) return null;
    if (share.senderTokenHash?.equals(tokenHash)) return 'sender';
    return share.receiverTokenHash?.equals(tokenHash) ? 'receiver' : null;
  }

  private hashCode(code: string): Buffer {
    return computeKeyedHash(this.dependencies.settings.SHARE_SECRET, 'share-code', code);
  }

  private hashToken({ code, token }: ShareCredentials): Buffer | null {
    const { SHARE_SECRET } = this.dependencies.settings;
    return token ? computeKeyedHash(SHARE_SECRET, 'share-token', `${code}:${token}`) : null;
  }
}
