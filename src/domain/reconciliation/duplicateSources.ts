import { indexById } from '../arrays';
import { toCalendarDate } from '../dates';
import { isScoutCollection, type RootCollectionName } from '../records/collections';
import { createTombstones, excludeDeleted, reviseRecord } from '../records/edits';
import {
  countRecords,
  createRecordSet,
  getActivity,
  getScoutRecords,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { Changes, PositionTerm, ScoutOwnedRecord, WritePlan } from '../records/types';
import { copyField, getNextVersion } from '../records/versions';
import { planScoutRestoration } from '../scouts/archiving';
import { getFullName } from '../scouts/names';
import { getFullRoster } from '../scouts/roster';
import { listOriginals, moveRecord, type RootRecord } from './originals';
import { getSeparatedVersion } from './separationMarks';
import type { RecordSource } from './types';

// Of two duplicates, the one with the lower id is canonical, so that two phones choose alike.

export type IdPair = readonly [string, string];

export function sortIdPair([first, second]: IdPair): IdPair {
  return first < second ? [first, second] : [second, first];
}

function countLiveRecords(records: ScoutRecords): number {
  return countRecords(
    createRecordSet((name) =>
      isScoutCollection(name) ? excludeDeleted<ScoutOwnedRecord>(records[name]) : [],
    ),
  );
}

/** The result is newer than any reversed merge of the two, whatever the clock says. */
function createMergedTombstone<Row extends RootRecord>(
  name: RootCollectionName,
  duplicate: Row,
  canonical: Row,
  now: string,
): Row {
  const fields = { deleted: true, mergedIntoId: canonical.id };
  const version = getNextVersion(getSeparatedVersion(canonical, duplicate.id), now);
  return reviseRecord(name, duplicate, fields, version);
}

/** A scout who was archived and then added again was restored on the day of the new entry. */
function inferRestoration(troop: Troop, scoutIds: IdPair, now: string): Changes {
  const scouts = scoutIds.map((id) => getScoutRecords(troop, id).scout);
  const archivedScout = scouts.find(({ archivedOn }) => archivedOn !== null);
  const activeScout = scouts.find(({ archivedOn }) => archivedOn === null);
  if (!archivedScout || !activeScout) return {};
  const restoredOn = toCalendarDate(new Date(activeScout.createdAt));
  return planScoutRestoration(troop, archivedScout.id, restoredOn, now).changes;
}

/** Presents the duplicate's profile and records as incoming records of the canonical scout. */
export function createDuplicateScoutSource(
  troop: Troop,
  scoutIds: IdPair,
  now: string,
): RecordSource {
  const [canonicalId, duplicateId] = sortIdPair(scoutIds);
  const canonical = getScoutRecords(troop, canonicalId);
  const duplicate = getScoutRecords(troop, duplicateId);
  const isDuplicatePreferred = countLiveRecords(duplicate) > countLiveRecords(canonical);
  const ownedRecords = createRecordSet((name) =>
    isScoutCollection(name)
      ? duplicate[name].map((row) => moveRecord(name, row, { scouts: canonicalId }))
      : [],
  );
  const { scouts: [restoredScout] = [], positionTerms = [] } = inferRestoration(
    troop,
    scoutIds,
    now,
  );
  const movedScout = moveRecord('scouts', duplicate.scout, { scouts: canonicalId });
  const incomingScout = restoredScout?.archivedPeriods
    ? copyField('scouts', movedScout, restoredScout, 'archivedPeriods')
    : movedScout;
  // The restoration follows from the merge, so it is in no original.
  const endedTerms = positionTerms.map((term) => {
    const stored = [...canonical.positionTerms, ...duplicate.positionTerms].find(
      ({ id }) => id === term.id,
    );
    const row = stored ? { ...term, originals: listOriginals('positionTerms', stored) } : term;
    return moveRecord('positionTerms', row, { scouts: canonicalId });
  });
  return {
    type: 'duplicate',
    name: getFullName((isDuplicatePreferred ? duplicate : canonical).scout),
    records: {
      ...ownedRecords,
      scouts: [incomingScout],
      positionTerms: [...indexById([...ownedRecords.positionTerms, ...endedTerms]).values()],
      activities: [...troop.activityById.values()],
    },
    fixedChanges: {
      scouts: [createMergedTombstone('scouts', duplicate.scout, canonical.scout, now)],
    },
    preferredSide: isDuplicatePreferred ? 'incoming' : 'local',
  };
}

/** Presents the duplicate and its attendances as incoming records of the canonical activity. */
export function createDuplicateActivitySource(
  troop: Troop,
  activityIds: IdPair,
  now: string,
): RecordSource {
  const [canonicalId, duplicateId] = sortIdPair(activityIds);
  const duplicate = getActivity(troop, duplicateId);
  const roster = getFullRoster(troop);
  const listAttendances = (activityId: string) =>
    roster.flatMap((records) =>
      excludeDeleted(records.attendances).filter((row) => row.activityId === activityId),
    );
  const attendances = listAttendances(duplicateId);
  return {
    type: 'duplicate',
    name: getActivity(troop, canonicalId).name,
    records: {
      scouts: roster.map(({ scout }) => scout),
      activities: [moveRecord('activities', duplicate, { activities: canonicalId })],
      attendances: attendances.map((row) =>
        moveRecord('attendances', row, { activities: canonicalId }),
      ),
    },
    fixedChanges: {
      activities: [
        createMergedTombstone('activities', duplicate, getActivity(troop, canonicalId), now),
      ],
    },
    preferredSide: attendances.length > listAttendances(canonicalId).length ? 'incoming' : 'local',
  };
}

/** Two equal terms have nothing to review, so the one with the higher id is deleted. */
export function planDuplicateTermMerge(
  [first, second]: readonly [PositionTerm, PositionTerm],
  now: string,
): WritePlan {
  return {
    changes: {
      positionTerms: createTombstones(
        'positionTerms',
        [first.id < second.id ? second : first],
        now,
      ),
    },
  };
}
