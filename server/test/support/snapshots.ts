import { randomUUID } from 'node:crypto';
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
