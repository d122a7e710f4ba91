import { toCalendarDate } from '../dates';
import { compareRecords } from '../reconciliation/compareRecords';
import { planReconciliation } from '../reconciliation/planReconciliation';
import { UNASSIGNED_ID, type RecordSource } from '../reconciliation/types';
import { createImportedRecord } from '../records/edits';
import { createRecordSet, type Troop } from '../records/troop';
import type { WriteContext, WritePlan } from '../records/types';
import { getPatrolKey } from '../scouts/profileFields';
import { getFullRoster, listPatrols } from '../scouts/roster';
import { BLANK_SCOUT_FIELDS } from '../scouts/scoutChanges';
import { getImportedScoutId } from './matchScouts';
import type { ImportPreview, ScoutPreview } from './previewImport';
import { IMPORTED_COLLECTION_NAMES } from './resolveRecords';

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

/** Returns the records of the file under the ids of the scouts that they match. */
export function createImportSource(
  { troop, scouts }: ImportPreview,
  fileName: string,
  context: WriteContext,
): RecordSource {
  const { now } = context;
  const resolvePatrol = createPatrolResolver(troop);
  const entries = scouts.map((scout) => ({
    ...scout,
    scoutId: chooseScoutId(troop, scout, context),
  }));
  const ownedRecords = createRecordSet((collectionName) =>
    IMPORTED_COLLECTION_NAMES.filter((name) => name === collectionName).flatMap((name) =>
      entries.flatMap(({ scoutId, drafts }) =>
        drafts[name].map((draft) =>
          createImportedRecord(name, UNASSIGNED_ID, { ...draft, scoutId }, now),
        ),
      ),
    ),
  );
  const scoutRows = entries.map(({ scoutId, imported: { profile } }) =>
    createImportedRecord(
      'scouts',
      scoutId,
      {
        ...BLANK_SCOUT_FIELDS,
        ...profile,
        patrol: profile.patrol && resolvePatrol(profile.patrol),
        createdAt: now,
      },
      now,
    ),
  );
  return { type: 'import', name: fileName, records: { ...ownedRecords, scouts: scoutRows } };
}

/** Plans `preview` with the default choices. The plan is valid only for `preview.troop`. */
export function planImport(
  preview: ImportPreview,
  fileName: string,
  context: WriteContext,
): WritePlan {
  const clock = { now: context.now, today: toCalendarDate(new Date(context.now)) };
  const comparison = compareRecords(
    preview.troop,
    createImportSource(preview, fileName, context),
    clock,
  );
  const restorations = comparison.listedDifferences.filter(
    ({ pair, fieldName }) => pair.collectionName === 'scouts' && fieldName === 'deleted',
  );
  return planReconciliation(comparison, new Map(restorations.map(({ key }) => [key, 'incoming'])));
}
