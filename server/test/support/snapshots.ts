import { randomBytes, randomUUID } from 'node:crypto';
import type { Snapshot, SnapshotRecord } from '../../src/api/schemas.js';

export function buildRecord(fields: Record<string, unknown> = {}): SnapshotRecord {
  return { id: randomUUID(), updatedAt: '2026-03-01T09:00:00.000Z', deleted: false, ...fields };
}

export function buildSnapshot(fields: Record<string, unknown> = {}): Snapshot {
  return {
    formatVersion: 1,
    scouts: [buildRecord({ firstName: 'Josephine' })],
    requirementCompletions: [],
    badgesEarned: [],
    ...fields,
  };
}

/** Returns a snapshot that gzips to slightly more than `kilobyteCount` × 1,000 bytes. */
export function buildLargeSnapshot(kilobyteCount: number): Snapshot {
  const buildScout = () => buildRecord({ notes: randomBytes(1000).toString('base64') });
  return buildSnapshot({ scouts: Array.from({ length: kilobyteCount }, buildScout) });
}
