import { createItemVersion } from '../advancement/itemRecords';
import type { ItemType } from '../records/ids';
import type { Troop } from '../records/troop';
import type { Scout, WriteContext, WritePlan } from '../records/types';
import { reviseRecord, UNIX_EPOCH } from '../records/versions';
import { getPatrolKey } from '../scouts/profileFields';
import { getFullRoster, listPatrols } from '../scouts/roster';
import { createScout } from '../scouts/scoutChanges';
import { getImportedScoutId } from './matchScouts';
import type { ImportPreview, ScoutPreview } from './previewImport';
import { fillBlankFields } from './profiles';
import type { RecordDrafts } from './resolveRecords';
import type { ProgressCallback } from './types';

/** Returns a function that maps each spelling of a patrol to the stored one, or else the first. */
function createPatrolResolver(troop: Troop) {
  const patrolByKey = new Map(
    listPatrols(getFullRoster(troop)).map((patrol) => [getPatrolKey(patrol), patrol]),
  );
  return (patrol: string): string => {
    const key = getPatrolKey(patrol);
    const resolvedPatrol = patrolByKey.get(key) ?? patrol;
    patrolByKey.set(key, resolvedPatrol);
    return resolvedPatrol;
  };
}

function chooseScoutId(troop: Troop, { imported, stored }: ScoutPreview, context: WriteContext) {
  if (stored) return stored.scout.id;
  const id = getImportedScoutId(imported);
  return troop.recordsByScoutId.has(id) ? context.createId() : id;
}

/** Returns null when the stored scout row is unchanged. */
function planScoutRow(
  scout: ScoutPreview,
  id: string,
  patrol: string | null,
  now: string,
): Scout | null {
  const profile = { ...scout.imported.profile, patrol };
  if (!scout.stored) return createScout({ id, ...profile, updatedAt: UNIX_EPOCH }, now);
  const filledScout = fillBlankFields(scout.stored.scout, profile);
  // A restoration is the user's own edit, and must win against the tombstone on other phones.
  if (scout.status === 'restored') return reviseRecord(filledScout, { deleted: false }, now);
  return scout.filledFields.length > 0 ? reviseRecord(filledScout, {}, UNIX_EPOCH) : null;
}

function createItemRecords(scoutId: string, drafts: RecordDrafts) {
  const createRecord = <Draft>(draft: Draft, itemType: ItemType, itemId: string) => ({
    ...createItemVersion(scoutId, itemType, itemId, undefined, UNIX_EPOCH),
    ...draft,
  });
  return {
    requirementCompletions: drafts.requirementCompletions.map((draft) =>
      createRecord(draft, 'requirement', draft.requirementId),
    ),
    badgesEarned: drafts.badgesEarned.map((draft) => createRecord(draft, 'badge', draft.badgeId)),
    badgeStarts: drafts.badgeStarts.map((draft) =>
      createRecord(draft, 'badge_start', draft.badgeId),
    ),
    presentations: drafts.presentations.map((draft) =>
      createRecord(draft, `${draft.awardType}_presentation`, draft.awardId),
    ),
  };
}

/** Builds the records that `preview` announces. The plan is valid only for `preview.troop`. */
export async function planImport(
  { troop, scouts }: ImportPreview,
  context: WriteContext,
  onProgress?: ProgressCallback,
): Promise<WritePlan> {
  const resolvePatrol = createPatrolResolver(troop);
  const scoutRows: Scout[] = [];
  const itemRecords: ReturnType<typeof createItemRecords>[] = [];
  for (const [index, scout] of scouts.entries()) {
    await onProgress?.(index / scouts.length);
    const id = chooseScoutId(troop, scout, context);
    const { patrol } = scout.imported.profile;
    const scoutRow = planScoutRow(scout, id, patrol && resolvePatrol(patrol), context.now);
    if (scoutRow) scoutRows.push(scoutRow);
    itemRecords.push(createItemRecords(id, scout.additions));
  }
  return {
    changes: {
      scouts: scoutRows,
      requirementCompletions: itemRecords.flatMap((records) => records.requirementCompletions),
      badgesEarned: itemRecords.flatMap((records) => records.badgesEarned),
      badgeStarts: itemRecords.flatMap((records) => records.badgeStarts),
      presentations: itemRecords.flatMap((records) => records.presentations),
    },
  };
}
