import { randomUUID } from 'node:crypto';
import { createAttendance } from '@/domain/activities/activityChanges';
import { ENTERED } from '@/domain/advancement/completions';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { createRecord, upsertItemRecord } from '@/domain/records/edits';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import {
  DEFAULT_SETTINGS,
  type Activity,
  type PositionTerm,
  type VersionedRecord,
} from '@/domain/records/types';
import { createSnapshot, selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { compareStrings } from '@/domain/text';
import { buildActivity } from '../activityBuilders';
import { buildScout, buildTroop, NOW, TODAY, type ScoutOptions } from '../builders';

/** A higher `index` gives a higher id. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function buildCampout(fields: Partial<Activity> = {}): Activity {
  const name = 'Pine Lake campout';
  return buildActivity({
    name,
    occurredOn: TODAY,
    isOutdoor: true,
    nightCount: 2,
    serviceHours: 1.5,
    ...fields,
  });
}

export function buildPositionTerm(
  scoutId: string,
  fields: Partial<PositionTerm> = {},
): PositionTerm {
  const version = createRecord(randomUUID(), {}, NOW);
  return { ...version, scoutId, positionId: 'scribe', startedOn: TODAY, endedOn: null, ...fields };
}

/** Returns a scout with one record in every collection. */
export function buildCompleteScout(activityId: string, options: ScoutOptions = {}): ScoutRecords {
  const records = buildScout({
    requirements: { 'scout.1a': TODAY },
    badges: { cooking: TODAY },
    ...options,
  });
  return {
    ...records,
    badgeRequirementCompletions: [
      upsertItemRecord(
        'badgeRequirementCompletions',
        records,
        {
          ...ENTERED,
          badgeId: 'hiking',
          requirementId: '2026:2',
          completedOn: TODAY,
          source: 'individual',
        },
        NOW,
      ),
    ],
    badgeStarts: [
      upsertItemRecord(
        'badgeStarts',
        records,
        {
          badgeId: 'hiking',
          startedOn: TODAY,
          editionYear: null,
          counselorName: null,
          notes: null,
        },
        NOW,
      ),
    ],
    awardSteps: [
      upsertItemRecord(
        'awardSteps',
        records,
        {
          awardType: 'badge',
          awardId: 'cooking',
          step: 'presentation',
          completedOn: TODAY,
          provenance: 'entered',
        },
        NOW,
      ),
    ],
    attendances: [createAttendance(records, activityId, NOW)],
    positionTerms: [buildPositionTerm(records.scout.id)],
  };
}

export function buildSnapshot(
  scouts: readonly ScoutRecords[],
  activities?: readonly Activity[],
): Snapshot {
  return createSnapshot(buildTroop(scouts, activities), DEFAULT_SETTINGS, { type: 'troop' }, NOW);
}

/** Returns every record that a share of the whole troop holds, in a fixed order. */
export function listSharedRecords(troop: Troop): VersionedRecord[] {
  const records = selectSnapshotRecords(troop, { type: 'troop' });
  return COLLECTION_NAMES.flatMap((name) =>
    [...records[name]].sort((first, second) => compareStrings(first.id, second.id)),
  );
}
