import { MAX_NOTES_LENGTH } from '../records/schemas';
import { applyChanges, getScoutRecords, type Troop } from '../records/troop';
import type { Scout, WritePlan } from '../records/types';
import { reviseRecord } from '../records/versions';
import { createScoutTombstone } from '../scouts/scoutChanges';
import { mergeRecords } from './mergeRecords';
import { listRemovals, revertRemovals } from './removals';

/**
 * Plans one scout with the records of both. It keeps the lower id, so two phones choose alike. An
 * item that one of the two has completed stays complete, even if it was reset on the other.
 */
export function planDuplicateScoutMerge(
  troop: Troop,
  firstId: string,
  secondId: string,
  now: string,
): WritePlan & { canonicalScout: Scout } {
  const [lowerId, higherId] = firstId < secondId ? [firstId, secondId] : [secondId, firstId];
  const { scout } = getScoutRecords(troop, lowerId);
  const { scout: duplicate } = getScoutRecords(troop, higherId);
  const canonicalScout = reviseRecord(scout, mergeProfiles(scout, duplicate), now);
  const tombstone = { ...createScoutTombstone(duplicate, now), mergedIntoId: lowerId };

  const changes = mergeRecords(troop, { scouts: [canonicalScout, tombstone] });
  const removals = listRemovals(troop, applyChanges(troop, changes));
  return { canonicalScout, changes: revertRemovals(changes, removals, now) };
}

/** Takes each field from the profile that was edited last, unless it is blank there. */
function mergeProfiles(first: Scout, second: Scout): Partial<Scout> {
  const [newer, older] = first.updatedAt >= second.updatedAt ? [first, second] : [second, first];
  const { firstName, lastName } =
    newer.lastName === null && older.lastName !== null ? older : newer;
  return {
    firstName,
    lastName,
    birthDate: newer.birthDate ?? older.birthDate,
    joinDate: newer.joinDate ?? older.joinDate,
    patrol: newer.patrol ?? older.patrol,
    memberId: newer.memberId ?? older.memberId,
    notes: mergeNotes(newer.notes, older.notes),
    archivedOn: older.archivedOn === null ? null : newer.archivedOn,
  };
}

function mergeNotes(first: string | null, second: string | null): string | null {
  if (first === null || second === null || first === second) return first ?? second;
  return `${first}\n\n${second}`.slice(0, MAX_NOTES_LENGTH);
}
