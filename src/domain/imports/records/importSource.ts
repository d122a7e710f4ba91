import { groupBy } from '../../arrays';
import { moveRecord } from '../../reconciliation/originals';
import { UNASSIGNED_ID, type Clock } from '../../reconciliation/types';
import type { RecordOf, ScoutCollectionName } from '../../records/collections';
import {
  createImportedRecord,
  excludeDeleted,
  type ItemFields,
  type RecordFields,
} from '../../records/edits';
import { getRecordKey } from '../../records/fields';
import { deriveItemRecordId } from '../../records/ids';
import { flattenRecords, type ScoutRecords, type Troop } from '../../records/troop';
import type { AwardStep, PositionTerm, RecordSet } from '../../records/types';
import { BLANK_SCOUT_FIELDS } from '../../scouts/scoutChanges';
import type { FileOrigin, ImportedScout } from '../types';
import { findCanonicalActivity, resolveActivities } from './activityDrafts';
import { listAwardStepDrafts, listBadgeDrafts, listRequirementDrafts } from './advancementDrafts';
import { addOriginals, selectOriginals } from './importOriginals';
import { alignInexactDates, restoreEstimates } from './inexactDates';
import { listPartialDrafts } from './partialDrafts';
import { alignProfile, createPatrolResolver } from './profileDrafts';

/** A scout of a file, with the id under which the records are written. */
export interface ResolvedScout {
  scoutId: string;
  /** The duplicate of a merged scout whom the file describes, or else `scoutId`. */
  originId: string;
  imported: ImportedScout;
  /** Undefined for a new scout. */
  stored: ScoutRecords | undefined;
}

/** A file often gives the award's own date for a presentation, so the stored date stands. */
function excludeStoredPresentations(rows: AwardStep[], stored: ScoutRecords): AwardStep[] {
  const storedKeys = new Set(
    excludeDeleted(stored.awardSteps).map((row) => getRecordKey('awardSteps', row)),
  );
  return rows.filter(
    (row) => row.step === 'report' || !storedKeys.has(getRecordKey('awardSteps', row)),
  );
}

/** A term is identified by its position and start date. Of two rows for one term, the ended one counts. */
function listTerms({ scoutId, imported, stored }: ResolvedScout, now: string): PositionTerm[] {
  const getKey = (positionId: string, startedOn: string) => `position:${positionId}:${startedOn}`;
  const storedByKey = groupBy(stored?.positionTerms ?? [], (row) =>
    getKey(row.positionId, row.startedOn),
  );
  const termByKey = new Map<string, PositionTerm>();
  for (const { positionId, date: startedOn, endedOn } of imported.terms) {
    const key = getKey(positionId, startedOn);
    if (termByKey.get(key)?.endedOn) continue;
    const storedTerms = storedByKey.get(key) ?? [];
    const id =
      (excludeDeleted(storedTerms)[0] ?? storedTerms[0])?.id ?? deriveItemRecordId(scoutId, key);
    termByKey.set(
      key,
      createImportedRecord('positionTerms', id, { scoutId, positionId, startedOn, endedOn }, now),
    );
  }
  return [...termByKey.values()];
}

function createScoutRecords(
  resolved: ResolvedScout,
  origin: FileOrigin | null,
  { now, today }: Clock,
): ScoutRecords {
  const { scoutId, imported, stored } = resolved;
  function createRows<Name extends ScoutCollectionName>(
    name: Name,
    drafts: readonly ItemFields<Name>[],
  ) {
    return drafts.map((draft) =>
      createImportedRecord(name, UNASSIGNED_ID, { scoutId, ...draft } as RecordFields<Name>, now),
    ) as RecordOf<Name>[];
  }

  const entriesByKind = groupBy(
    imported.completions,
    ({ item }) => item.type === 'badgeRequirement',
  );
  const entries = entriesByKind.get(false) ?? [];
  const badgesEarned = createRows('badgesEarned', listBadgeDrafts(entries));
  const partials = listPartialDrafts(
    { starts: imported.badgeStarts, requirements: entriesByKind.get(true) ?? [] },
    new Set(
      [...badgesEarned, ...excludeDeleted(stored?.badgesEarned ?? [])].map((row) => row.badgeId),
    ),
    stored,
    today,
  );
  const fileCompletions = createRows(
    'requirementCompletions',
    listRequirementDrafts(entries, imported.currentRankCode, today),
  );
  const completions = imported.scoutId
    ? restoreEstimates(fileCompletions, stored)
    : fileCompletions;
  const awardSteps = createRows('awardSteps', listAwardStepDrafts(entries, origin));
  const profile = stored ? alignProfile(imported.profile, stored.scout) : imported.profile;
  return {
    scout: createImportedRecord(
      'scouts',
      scoutId,
      { ...BLANK_SCOUT_FIELDS, ...profile, createdAt: now },
      now,
    ),
    requirementCompletions: stored ? alignInexactDates(completions, stored) : completions,
    badgesEarned,
    badgeStarts: createRows(
      'badgeStarts',
      partials.map(({ start }) => start),
    ),
    badgeRequirementCompletions: createRows(
      'badgeRequirementCompletions',
      partials.flatMap((partial) => partial.completions),
    ),
    awardSteps: stored ? excludeStoredPresentations(awardSteps, stored) : awardSteps,
    positionTerms: listTerms(resolved, now),
    attendances: [],
  };
}

/** Returns the records that `scouts` stand for, to be compared with those of `troop`. */
export function createImportedRecords(
  troop: Troop,
  scouts: readonly ResolvedScout[],
  origin: FileOrigin | null,
  clock: Clock,
): RecordSet {
  const resolvePatrol = createPatrolResolver(troop);
  const scoutRecords = scouts.map((scout) => {
    const { profile } = scout.imported;
    const imported = {
      ...scout.imported,
      profile: { ...profile, patrol: profile.patrol && resolvePatrol(profile.patrol) },
    };
    const records = createScoutRecords({ ...scout, imported }, origin, clock);
    const { scoutId, originId, stored } = scout;
    if (!stored?.scout.originals) return records;
    const own = {
      scoutId: originId,
      originId,
      imported,
      stored: selectOriginals(stored, originId),
    };
    const exportedRecords = imported.scoutId === scoutId ? stored : undefined;
    return addOriginals(records, createScoutRecords(own, origin, clock), exportedRecords);
  });
  const { activities, attendanceDrafts } = resolveActivities(
    troop,
    scouts.flatMap(({ originId, imported }) =>
      imported.attendances.map((entry) => ({ ...entry, scoutId: originId })),
    ),
    clock.now,
  );
  const scoutIdByOriginId = new Map(scouts.map(({ originId, scoutId }) => [originId, scoutId]));
  return {
    ...flattenRecords(scoutRecords, activities),
    attendances: attendanceDrafts.map((draft) => {
      const row = createImportedRecord('attendances', UNASSIGNED_ID, draft, clock.now);
      const scouts = scoutIdByOriginId.get(draft.scoutId);
      const activities = findCanonicalActivity(troop, draft.activityId)?.id ?? draft.activityId;
      const isMoved = scouts !== draft.scoutId || activities !== draft.activityId;
      return isMoved ? moveRecord('attendances', row, { scouts, activities }) : row;
    }),
  };
}
