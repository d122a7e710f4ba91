import { planRankBackfill } from '../advancement/rankBackfill';
import { deriveScoutId } from '../records/ids';
import { createScoutRecords, getScoutRecords, type Troop } from '../records/troop';
import type { Scout, WriteContext, WritePlan } from '../records/types';
import { listRowsToSave, reviseRecord } from '../records/versions';
import type { ProfileFieldName } from './profileFields';
import type { ScoutFormValues } from './scoutForm';

const EMPTY_PERSONAL_FIELDS = {
  lastName: null,
  birthDate: null,
  joinDate: null,
  patrol: null,
  notes: null,
  memberId: null,
};

export function createScout(
  fields: Pick<Scout, 'id' | 'firstName'> & Partial<Scout>,
  now: string,
): Scout {
  return {
    ...EMPTY_PERSONAL_FIELDS,
    archivedOn: null,
    mergedIntoId: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    ...fields,
  };
}

export function getProfileFields(values: ScoutFormValues) {
  const { firstName, lastName, birthDate, joinDate, patrol, memberId, notes } = values;
  return { firstName, lastName, birthDate, joinDate, patrol, memberId, notes };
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
  values: ScoutFormValues,
  context: WriteContext,
): WritePlan & { scoutId: string } {
  const scoutId = chooseScoutId(troop, values.memberId, context);
  const scout = createScout({ id: scoutId, ...getProfileFields(values) }, context.now);
  const { earnedRankCode, earnedRankDate } = values;
  const backfill =
    earnedRankCode && earnedRankDate
      ? planRankBackfill(createScoutRecords(scout), earnedRankCode, earnedRankDate, context.now)
      : null;
  return { scoutId, changes: { scouts: [scout], ...backfill?.changes } };
}

export function planScoutUpdate(
  troop: Troop,
  scoutId: string,
  fields: Partial<Pick<Scout, ProfileFieldName>>,
  now: string,
): WritePlan {
  const { scout } = getScoutRecords(troop, scoutId);
  return { changes: { scouts: listRowsToSave(scoutId, scout, { ...scout, ...fields }, now) } };
}

/** A scout's tombstone keeps no personal field except `firstName`. */
export function createScoutTombstone(scout: Scout, now: string): Scout {
  return reviseRecord(scout, { ...EMPTY_PERSONAL_FIELDS, deleted: true }, now);
}

/** Tombstones the scout row alone; the scout's other records are filtered on read. */
export function planScoutDeletion(troop: Troop, scoutId: string, now: string): WritePlan {
  const { scout } = getScoutRecords(troop, scoutId);
  return { changes: { scouts: [createScoutTombstone(scout, now)] } };
}
