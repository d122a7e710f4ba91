import { ApiError, createTooLargeError } from '../api/ApiError.js';
import { addSeconds } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { computeKeyedHash } from '../keyedHash.js';
import { assertStorageAvailable } from '../rateLimits/assertStorageAvailable.js';
import type { ReserveBytes } from '../rateLimits/MemoryBudget.js';
import { decryptChunks, encryptChunk } from '../shares/snapshotCipher.js';
import { deleteUpload, findUpload, insertPart, readParts } from './uploadRepository.js';

/** Makes the limits on bytes bound the number of rows too. */
const MIN_PART_BYTES = 4096;
/** Counted from an upload's latest part. */
const UPLOAD_TTL_SECONDS = 120;

export interface UploadPart {
  token: string;
  index: number;
  bytes: Buffer;
}

function createMissingPartError({ index }: UploadPart, partCount: number): ApiError {
  return new ApiError('upload_part_missing', `Expected part ${partCount}, but received ${index}.`);
}

/** Holds the parts of a gzipped snapshot in the database, so that any instance can take the next. */
export class MultipartUploadService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Stores a part other than the last. Repeating a part has no effect. */
  async storePart(part: UploadPart): Promise<void> {
    const { clock, database, settings } = this.dependencies;
    if (part.bytes.length < MIN_PART_BYTES) {
      throw new ApiError(
        'invalid_request',
        `Only the last part may be under ${MIN_PART_BYTES} bytes.`,
      );
    }
    const { tokenHash, partCount, byteCount } = await this.loadUpload(part.token);
    if (part.index < partCount) return;
    if (part.index > partCount) throw createMissingPartError(part, partCount);

    const upload = {
      tokenHash,
      partCount: partCount + 1,
      byteCount: byteCount + part.bytes.length,
      expiresAt: addSeconds(clock.getNow(), UPLOAD_TTL_SECONDS),
    };
    if (upload.byteCount > settings.MAX_SNAPSHOT_BYTES) {
      throw createTooLargeError(settings.MAX_SNAPSHOT_BYTES);
    }
    await assertStorageAvailable(this.dependencies, part.bytes.length);
    const encryptedBytes = encryptChunk(part.bytes, settings.SHARE_SECRET, part.token);
    await database.runTransaction((transaction) => insertPart(transaction, upload, encryptedBytes));
  }

  /** Deletes the upload and returns all of its parts. If `reserveBytes` throws, the upload remains. */
  async completeUpload(lastPart: UploadPart, reserveBytes: ReserveBytes): Promise<Buffer[]> {
    const { database, settings } = this.dependencies;
    const { tokenHash, byteCount } = await this.loadUpload(lastPart.token);
    reserveBytes(byteCount + lastPart.bytes.length);

    const storedParts = await database.runTransaction(async (transaction) => {
      const encryptedParts = readParts(transaction, tokenHash);
      const parts = await decryptChunks(encryptedParts, settings.SHARE_SECRET, lastPart.token);
      await deleteUpload(transaction, tokenHash);
      return parts;
    });
    if (storedParts.length !== lastPart.index) {
      throw createMissingPartError(lastPart, storedParts.length);
    }
    return [...storedParts, lastPart.bytes];
  }

  private async loadUpload(token: string) {
    const { database, settings } = this.dependencies;
    const tokenHash = computeKeyedHash(settings.SHARE_SECRET, 'upload-token', token);
    const upload = await database.runTransaction((transaction) =>
      findUpload(transaction, tokenHash),
    );
    return upload ?? { tokenHash, partCount: 0, byteCount: 0 };
  }
}
