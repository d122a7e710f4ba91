import type { Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { listChangedFields } from '../scouts/profileFields';
import { getFullRoster } from '../scouts/roster';
import type { Removal } from './removals';

/**
 * Lists the scouts whose winning version has a blank where this phone has a value. A merge replaces
 * whole records, so the sender may never have had the value. Keeping one fills those blanks again.
 */
export function listProfileRemovals(troop: Troop, mergedTroop: Troop): Removal<Scout>[] {
  return getFullRoster(troop).flatMap<Removal<Scout>>(({ scout }) => {
    const mergedScout = mergedTroop.recordsByScoutId.get(scout.id)?.scout;
    if (!mergedScout || mergedScout.deleted) return [];
    const clearedFields = listChangedFields(scout, mergedScout)
      .filter((name) => name !== 'archivedOn')
      .filter((name) => mergedScout[name] === null);
    if (clearedFields.length === 0) return [];

    const storedValues = Object.fromEntries(clearedFields.map((name) => [name, scout[name]]));
    return {
      collectionName: 'scouts',
      record: { ...mergedScout, ...storedValues },
      tombstone: mergedScout,
      owner: scout,
      clearedFields,
    };
  });
}
