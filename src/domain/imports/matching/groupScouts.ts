import { groupBy } from '../../arrays';
import { compareIdentities, getNameKey } from '../../reconciliation/scoutIdentity';
import { getFullName, getNormalizedName } from '../../scouts/names';
import type { ImportedScout, ImportFile, ScoutProfile } from '../types';

/** Identifies a scout equally on every phone. Ids derive from it, so it is part of the stored format. */
export function getIdentityKey(profile: ScoutProfile): string {
  return profile.memberId ?? `name:${getNormalizedName(profile)}:${profile.birthDate ?? ''}`;
}

export function countEntries({
  completions,
  badgeStarts,
  attendances,
  terms,
}: ImportedScout): number {
  return completions.length + badgeStarts.length + attendances.length + terms.length;
}

/** Returns `target` with the entries of `source`, which also fills its blank profile fields. */
export function mergeImportedScouts(target: ImportedScout, source: ImportedScout): ImportedScout {
  const filledFields = Object.entries(target.profile).filter(([, value]) => value !== null);
  return {
    ...target,
    profile: { ...source.profile, ...Object.fromEntries(filledFields) },
    currentRankCode: target.currentRankCode ?? source.currentRankCode,
    completions: target.completions.concat(source.completions),
    badgeStarts: target.badgeStarts.concat(source.badgeStarts),
    attendances: target.attendances.concat(source.attendances),
    terms: target.terms.concat(source.terms),
  };
}

const NAME_FIELDS = ['firstName', 'lastName'] as const;

const getFullNameKey = ({ profile }: ImportedScout) => getNameKey(getFullName(profile));

/** A member id identifies a scout better than a birth date, and that better than a name alone. */
function getSpecificity({ profile }: ImportedScout): number {
  return profile.memberId ? 2 : Number(profile.birthDate !== null);
}

/**
 * Merges the scouts that a file names in several ways. `isStoredUnderOtherId` tells whether
 * this phone knows a profile's name as someone without that profile's member id.
 */
export function groupScouts(
  { scouts, hasRowPerScout }: ImportFile,
  isStoredUnderOtherId: (profile: ScoutProfile) => boolean,
): ImportedScout[] {
  const candidates = scouts.filter((scout) => !scout.scoutId && !scout.exclusionReason);
  const scoutsByName = groupBy(candidates, getFullNameKey);
  const scoutsByMemberId = groupBy(candidates, ({ profile }) => profile.memberId);
  const listNamesakes = (scout: ImportedScout) => scoutsByName.get(getFullNameKey(scout)) ?? [];

  /** True when the name belongs to another member id, so that this one may be mistyped. */
  const hasConflictingId = (scout: ImportedScout) =>
    isStoredUnderOtherId(scout.profile) ||
    listNamesakes(scout).some(
      ({ profile }) => profile.memberId && profile.memberId !== scout.profile.memberId,
    );

  /** Some of a scout's rows can have a nickname as the first name, or another spelling of the last. */
  const isAlias = (scout: ImportedScout, other: ImportedScout) =>
    !hasRowPerScout &&
    NAME_FIELDS.some(
      (name) => getNameKey(scout.profile[name] ?? '') === getNameKey(other.profile[name] ?? ''),
    ) &&
    scout.profile.birthDate === other.profile.birthDate &&
    !hasConflictingId(scout) &&
    !hasConflictingId(other);

  function listMergeTargets(scout: ImportedScout): ImportedScout[] {
    const { profile } = scout;
    if (profile.memberId) {
      const first = scoutsByMemberId.get(profile.memberId)?.[0];
      return first && first !== scout && isAlias(scout, first) ? [first] : [];
    }
    return listNamesakes(scout).filter(
      (other) =>
        getSpecificity(other) > getSpecificity(scout) &&
        compareIdentities(profile, other.profile) === 'same',
    );
  }

  const groupByRoot = new Map(scouts.map((scout) => [scout, scout]));
  const rootByScout = new Map<ImportedScout, ImportedScout>();
  for (const scout of candidates.sort(
    (first, second) => getSpecificity(second) - getSpecificity(first),
  )) {
    const [root, otherRoot] = new Set(
      listMergeTargets(scout).map((target) => rootByScout.get(target) ?? target),
    );
    if (otherRoot) groupByRoot.set(scout, { ...scout, exclusionReason: 'ambiguousName' });
    else if (root) {
      groupByRoot.set(root, mergeImportedScouts(groupByRoot.get(root) ?? root, scout));
      groupByRoot.delete(scout);
      rootByScout.set(scout, root);
    }
  }
  return [...groupByRoot.values()];
}
