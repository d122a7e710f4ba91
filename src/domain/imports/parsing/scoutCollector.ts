import { groupBy } from '../../arrays';
import { getNormalizedName } from '../../scouts/names';
import {
  getIdentityKey,
  hasIdentifier,
  isNameMatch,
  listAmbiguousRows,
  mergeImportedScouts,
} from '../profiles';
import type { ImportedScout, ScoutProfile, SkippedRow } from '../types';

/** Groups the rows of one file by scout. */
export function createScoutCollector() {
  const scoutByKey = new Map<string, ImportedScout>();

  return {
    /** Returns the scout of an earlier row with the same identity, or adds a new one. */
    registerScout: (rowNumber: number, profile: ScoutProfile, scoutId: string | null = null) => {
      const key = scoutId ?? getIdentityKey(profile);
      const scout = scoutByKey.get(key) ?? { rowNumber, scoutId, profile, rows: [] };
      scoutByKey.set(key, scout);
      return scout;
    },

    /** Merges each scout without an id into the only other scout that matches by name, if any. */
    resolveScouts: () => {
      const scouts: ImportedScout[] = [];
      const ambiguousScouts: ImportedScout[] = [];
      const groups = groupBy(scoutByKey.values(), ({ profile }) => getNormalizedName(profile));
      for (const group of groups.values()) {
        const resolvedScouts = group.filter(hasIdentifier);
        const unidentifiedScouts = group
          .filter((scout) => !hasIdentifier(scout))
          .sort(
            (first, second) => Number(!first.profile.birthDate) - Number(!second.profile.birthDate),
          );
        for (const scout of unidentifiedScouts) {
          const [match, otherMatch] = resolvedScouts.filter(({ profile }) =>
            isNameMatch(profile, scout.profile),
          );
          if (!match) resolvedScouts.push(scout);
          else if (otherMatch) ambiguousScouts.push(scout);
          else resolvedScouts[resolvedScouts.indexOf(match)] = mergeImportedScouts(match, scout);
        }
        scouts.push(...resolvedScouts);
      }
      const skippedRows: SkippedRow[] = ambiguousScouts.flatMap(listAmbiguousRows);
      return { scouts, skippedRows };
    },
  };
}

export type ScoutCollector = ReturnType<typeof createScoutCollector>;
