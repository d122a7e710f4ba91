import type { RankCode } from '@/catalogue';
import { endDisplacedTerms } from '../activities/elections';
import { planBackfillRemoval, planRankBackfill } from '../advancement/rankBackfill';
import { planStartingRank } from '../advancement/startingRank';
import type { CalendarDate } from '../dates';
import { createRecord, createTombstones, reviseRecord } from '../records/edits';
import { deriveScoutId } from '../records/ids';
import {
  createScoutRecords,
  getScoutRecords,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { Scout, WriteContext, WritePlan } from '../records/types';
import { addPatrolMove } from './patrolMoves';
import type { ProfileFieldName } from './profileFields';
import { getActiveRoster } from './roster';
import { getStartingRankValues, type ScoutFormValues } from './scoutForm';

export const BLANK_SCOUT_FIELDS = {
  lastName: null,
  nickname: null,
  birthDate: null,
  joinDate: null,
  patrol: null,
  notes: null,
  memberId: null,
  familyEmails: null,
  archivedOn: null,
  archivedPeriods: null,
  mergedIntoId: null,
};

export function createScout(
  fields: Pick<Scout, 'id' | 'firstName'> & Partial<Scout>,
  now: string,
): Scout {
  return createRecord(fields.id, { ...BLANK_SCOUT_FIELDS, createdAt: now, ...fields }, now);
}

/** Derives the id from `memberId`, unless a stored scout or tombstone already has that id. */
function chooseScoutId(troop: Troop, memberId: string | null, context: WriteContext): string {
  const derivedId = memberId === null ? null : deriveScoutId(memberId);
  return derivedId === null || troop.recordsByScoutId.has(derivedId)
    ? context.createId()
    : derivedId;
}

export function planScoutCreation(
  troop: Troop,
  { earnedRankCode, earnedRankDate, ...profileFields }: ScoutFormValues,
  context: WriteContext,
): WritePlan & { scoutId: string } {
  const scoutId = chooseScoutId(troop, profileFields.memberId, context);
  const scout = createScout({ id: scoutId, ...profileFields }, context.now);
  const backfill =
    earnedRankCode && earnedRankDate
      ? planRankBackfill(createScoutRecords(scout), earnedRankCode, earnedRankDate, context.now)
      : null;
  return { scoutId, changes: { scouts: [scout], ...backfill?.changes } };
}

type ProfileChanges = Partial<Pick<Scout, ProfileFieldName>>;

export function planScoutUpdates(
  troop: Troop,
  scoutIds: readonly string[],
  fields: ProfileChanges,
  now: string,
): WritePlan {
  const updatedScouts = scoutIds.map((scoutId) => getScoutRecords(troop, scoutId));
  const scouts = updatedScouts.map(({ scout }) =>
    addPatrolMove(reviseRecord('scouts', scout, fields, now), scout, now),
  );
  if (!fields.patrol) return { changes: { scouts } };
  const positionTerms = endDisplacedTerms(
    getActiveRoster(troop),
    updatedScouts,
    fields.patrol,
    now,
  );
  return { changes: { scouts, positionTerms } };
}

export function planScoutUpdate(
  troop: Troop,
  scoutId: string,
  fields: ProfileChanges,
  now: string,
): WritePlan {
  return planScoutUpdates(troop, [scoutId], fields, now);
}

function planStartingRankChange(
  records: ScoutRecords,
  earnedRankCode: RankCode | null,
  earnedRankDate: CalendarDate | null,
  now: string,
): WritePlan | null {
  const stored = getStartingRankValues(records);
  if (earnedRankCode === stored.earnedRankCode && earnedRankDate === stored.earnedRankDate)
    return null;
  if (earnedRankCode === null)
    return stored.earnedRankCode && planBackfillRemoval(records, 'scout', now);
  return earnedRankDate === null
    ? null
    : planStartingRank(records, earnedRankCode, earnedRankDate, now);
}

/** Saves the Scout Form of a stored scout. The starting rank is written only when it changed. */
export function planScoutEdit(
  troop: Troop,
  scoutId: string,
  { earnedRankCode, earnedRankDate, ...profileFields }: ScoutFormValues,
  now: string,
  otherFields: ProfileChanges = {},
): WritePlan {
  const { changes } = planScoutUpdate(troop, scoutId, { ...profileFields, ...otherFields }, now);
  const records = getScoutRecords(troop, scoutId);
  const rankPlan = planStartingRankChange(records, earnedRankCode, earnedRankDate, now);
  return { ...rankPlan, changes: { ...changes, ...rankPlan?.changes } };
}

/** Tombstones the scout row alone; the scout's other records are filtered on read. */
export function planScoutDeletion(troop: Troop, scoutId: string, now: string): WritePlan {
  const { scout } = getScoutRecords(troop, scoutId);
  return { changes: { scouts: createTombstones('scouts', [scout], now) } };
}
