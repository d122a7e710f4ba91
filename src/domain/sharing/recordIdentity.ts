import { deriveItemRecordId, type ItemType } from '../records/ids';
import type { ScoutRecords, Troop } from '../records/troop';
import type { CollectionName, RecordOf, ScoutCollectionName } from '../records/types';

export type TroopRecord = RecordOf<CollectionName>;
export type ScoutOwnedRecord = RecordOf<ScoutCollectionName>;

/** Returns the item from which the id of `record` is derived, or null when it is not derived. */
function findItem(record: TroopRecord): { type: ItemType; id: string } | null {
  if ('requirementId' in record) return { type: 'requirement', id: record.requirementId };
  if ('earnedOn' in record) return { type: 'badge', id: record.badgeId };
  if ('badgeId' in record) return { type: 'badge_start', id: record.badgeId };
  if ('awardId' in record) return { type: `${record.awardType}_presentation`, id: record.awardId };
  if ('activityId' in record) return { type: 'attendance', id: record.activityId };
  return null;
}

/**
 * Identifies `record` within one collection of one scout. Matching by this key equals matching by
 * derived id, and an incorrect id cannot give a scout two records of one item.
 */
export function getRecordKey(record: TroopRecord): string {
  // Only presentations mix two item types in one collection.
  if ('awardId' in record) return `${record.awardType}:${record.awardId}`;
  return findItem(record)?.id ?? record.id;
}

/** Follows `mergedIntoId` to the scout that was kept. Each step lowers the id, so it terminates. */
export function resolveScout(troop: Troop, scoutId: string): ScoutRecords {
  let records = troop.recordsByScoutId.get(scoutId);
  while (records?.scout.mergedIntoId) {
    records = troop.recordsByScoutId.get(records.scout.mergedIntoId);
  }
  if (!records) throw new Error(`The scoutId "${scoutId}" resolves to no stored scout.`);
  return records;
}

/** Returns `record` as a record of `scoutId`, under an id that is equal on every phone. */
export function reassignRecord(record: ScoutOwnedRecord, scoutId: string): ScoutOwnedRecord {
  if (record.scoutId === scoutId) return record;
  const item = findItem(record);
  const id = item
    ? deriveItemRecordId(scoutId, item.type, item.id)
    : xorIds(record.id, record.scoutId, scoutId);
  return { ...record, id, scoutId };
}

/** Unlike a hash, XOR gives one id whether a record moves from scout C to A directly or through B. */
function xorIds(recordId: string, sourceScoutId: string, targetScoutId: string): string {
  return recordId.replace(/[^-]/g, (_digit, index: number) => {
    const readDigit = (id: string) => parseInt(id.charAt(index), 16);
    return (readDigit(recordId) ^ readDigit(sourceScoutId) ^ readDigit(targetScoutId)).toString(16);
  });
}
