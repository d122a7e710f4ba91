import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import { deriveScoutId } from '../records/ids';
import { findCanonicalScout, type ScoutRecords, type Troop } from '../records/troop';
import { getNormalizedName } from '../scouts/names';
import { normalizeMemberId } from '../scouts/profileFields';
import { getFullRoster } from '../scouts/roster';
import { normalizeText } from '../text';
import { getIdentityKey, hasIdentifier, isNameMatch, mergeImportedScouts } from './profiles';
import type { ImportedScout } from './types';

export interface ScoutMatch {
  imported: ImportedScout;
  /** Undefined for a new scout. It can be the tombstone of a deleted scout. */
  stored: ScoutRecords | undefined;
}

/** Returns the id that an import gives `scout` on every phone. */
export const getImportedScoutId = memoizeByReference(
  (scout: ImportedScout) => scout.scoutId ?? deriveScoutId(getIdentityKey(scout.profile)),
);

const indexByMemberId = memoizeByReference((troop: Troop) =>
  groupBy(getFullRoster(troop), ({ scout }) => normalizeMemberId(scout.memberId ?? '')),
);

const indexByName = memoizeByReference((troop: Troop) =>
  groupBy(getFullRoster(troop), ({ scout }) => getNormalizedName(scout)),
);

function findIdMatch(troop: Troop, imported: ImportedScout): ScoutRecords | undefined {
  const { memberId, firstName } = imported.profile;
  const member = memberId === null ? undefined : indexByMemberId(troop).get(memberId)?.[0];
  if (member || troop.recordsByScoutId.size === 0) return member;

  const records = troop.recordsByScoutId.get(getImportedScoutId(imported));
  if (!records || records.scout.deleted)
    return records && findCanonicalScout(troop, records.scout.id);
  // A scout keeps the id derived from a mistyped member id after a user has corrected or cleared it.
  const isOtherScout =
    memberId !== null &&
    (records.scout.memberId !== null ||
      normalizeText(records.scout.firstName) !== normalizeText(firstName));
  return isOtherScout ? undefined : records;
}

/** A deleted scout who was added again manually is matched by name, unless the file has scout ids. */
function isFinalMatch({ imported, stored }: ScoutMatch): boolean {
  return stored !== undefined && (!stored.scout.deleted || imported.scoutId !== null);
}

/** Pairs the scouts of a file with stored scouts, by id and then by name. */
export function matchScouts(troop: Troop, scouts: readonly ImportedScout[]) {
  const idMatches = scouts.map((imported) => ({ imported, stored: findIdMatch(troop, imported) }));
  const matches = idMatches.filter(isFinalMatch);
  const matchedRecords = new Set(matches.map(({ stored }) => stored));
  const unresolvedMatches = idMatches.filter((match) => !isFinalMatch(match));
  const ambiguousScouts: ImportedScout[] = [];

  for (const [name, group] of groupBy(unresolvedMatches, (match) =>
    getNormalizedName(match.imported.profile),
  )) {
    const nameMatches = indexByName(troop).get(name) ?? [];
    for (const { imported, stored } of group) {
      const [candidate, otherCandidate] = nameMatches.filter(
        (records) => !matchedRecords.has(records) && isNameMatch(records.scout, imported.profile),
      );
      const isUnique =
        candidate !== undefined &&
        otherCandidate === undefined &&
        group.filter((match) => isNameMatch(candidate.scout, match.imported.profile)).length === 1;
      if (otherCandidate && !hasIdentifier(imported)) ambiguousScouts.push(imported);
      else matches.push({ imported, stored: isUnique ? candidate : stored });
    }
  }
  return { matches: mergeMatchesByStoredScout(matches), ambiguousScouts };
}

/** Two scouts of a file match one stored scout when a user has merged them. */
function mergeMatchesByStoredScout(matches: readonly ScoutMatch[]): ScoutMatch[] {
  return [...groupBy(matches, (match) => match.stored ?? match.imported).values()].map((group) => ({
    imported: group.map((match) => match.imported).reduce(mergeImportedScouts),
    stored: group[0]?.stored,
  }));
}
