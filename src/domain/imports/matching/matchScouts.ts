import { groupBy } from '../../arrays';
import { memoizeByReference } from '../../memoize';
import { listOriginals } from '../../reconciliation/originals';
import { createIdentityIndex, getNameKey } from '../../reconciliation/scoutIdentity';
import { deriveScoutId } from '../../records/ids';
import { findCanonicalScout, type Troop } from '../../records/troop';
import type { Scout } from '../../records/types';
import type { ScoutName } from '../../scouts/names';
import { normalizeMemberId } from '../../scouts/profileFields';
import type { ImportedScout, ImportFile, ScoutProfile } from '../types';
import { getIdentityKey, groupScouts } from './groupScouts';
import { findAnsweredScout, getAnswerKey } from './matchAnswers';
import { createNameSplitter, listNameVariants } from './nameVariants';

export const NEW_SCOUT = 'new';

/** What the user said about one scout of a file. An absent field keeps its default. */
export interface ScoutDecision {
  isIncluded?: boolean;
  /** The id of a stored scout, or `NEW_SCOUT`. */
  targetId?: string;
  /** Selects one of `ImportedScout.nameSplits`. */
  firstName?: string;
}

export interface ScoutMatch {
  imported: ImportedScout;
  isIncluded: boolean;
  /** Who gets the records. A stored scout may be deleted. Null until the user answers. */
  target: Scout | typeof NEW_SCOUT | null;
  /** What identified `target`. */
  basis: 'id' | 'memberId' | 'name' | 'user' | 'storedAnswer';
  /** The stored scouts to ask about. Empty when the match is certain. */
  candidates: readonly Scout[];
}

type Identification = Pick<ScoutMatch, 'target' | 'basis' | 'candidates'>;

/** Includes tombstones and originals: a deleted scout can be restored, and a duplicate stands for the canonical one. */
const getIdentityIndex = memoizeByReference((troop: Troop) =>
  createIdentityIndex(
    [...troop.recordsByScoutId.values()].flatMap(({ scout }) =>
      scout.originals ? [scout, ...listOriginals('scouts', scout)] : scout,
    ),
  ),
);

const hasMemberId = (scout: Scout, { memberId }: ScoutProfile) =>
  normalizeMemberId(scout.memberId ?? '') === memberId;

function listCanonicalScouts(troop: Troop, matches: readonly { candidate: Scout }[]): Scout[] {
  return [
    ...new Set(
      matches.flatMap(({ candidate }) => findCanonicalScout(troop, candidate.id)?.scout ?? []),
    ),
  ];
}

/** Lists the scouts who would be `profile` if it had no member id, except the deleted ones. */
function listNamesakes(troop: Troop, profile: ScoutProfile): Scout[] {
  const matches = getIdentityIndex(troop)({ ...profile, memberId: null });
  return listCanonicalScouts(
    troop,
    matches.filter(({ match }) => match === 'same'),
  ).filter((scout) => !scout.deleted);
}

/** Lists the scouts who fit another form of the name, such as Ben Kowalski for "Ben K.". */
function listVariantMatches(troop: Troop, imported: ImportedScout) {
  const { profile } = imported;
  const listMatches = getIdentityIndex(troop);
  const lastNameKey = getNameKey(profile.lastName ?? '');
  return lastNameKey.length === 1
    ? listMatches({ ...profile, lastName: null }).filter(({ candidate }) =>
        getNameKey(candidate.lastName ?? '').startsWith(lastNameKey),
      )
    : listNameVariants(imported).flatMap((name) => listMatches({ ...profile, ...name }));
}

/** A derived id outlives a rename, and a deletion that arrived with only the first name. */
function findByDerivedId(troop: Troop, profile: ScoutProfile): Scout | undefined {
  const scout = findCanonicalScout(troop, deriveScoutId(getIdentityKey(profile)))?.scout;
  // A scout also keeps the id derived from a mistyped member id after a user has corrected it.
  return profile.memberId === null || (scout?.deleted && scout.memberId === null)
    ? scout
    : undefined;
}

function identifyScout(troop: Troop, imported: ImportedScout): Identification {
  const { scoutId, profile } = imported;
  const exportedScout = scoutId && findCanonicalScout(troop, scoutId)?.scout;
  if (exportedScout) return { target: exportedScout, basis: 'id', candidates: [] };

  const matches = getIdentityIndex(troop)(profile);
  const sameMatches = matches.filter(({ match }) => match === 'same');
  const liveMatches = sameMatches.filter(
    ({ candidate }) => !findCanonicalScout(troop, candidate.id)?.scout.deleted,
  );
  const bestMatches = liveMatches.length > 0 ? liveMatches : sameMatches;
  const idMatches = bestMatches.filter(({ candidate }) => hasMemberId(candidate, profile));
  const basis = idMatches.length > 0 ? 'memberId' : 'name';
  const [scout, otherScout] = listCanonicalScouts(
    troop,
    basis === 'name' ? bestMatches : idMatches,
  );
  const namesakes = listNamesakes(troop, profile);
  // The name and the member id point at different scouts when the id was mistyped.
  const hasConflict =
    basis === 'name'
      ? matches.some(({ candidate }) => !candidate.deleted && hasMemberId(candidate, profile))
      : namesakes.length > 0 && namesakes.every((namesake) => namesake !== scout);
  if (scout && !otherScout && !hasConflict) {
    return { target: scout, basis, candidates: [] };
  }

  const similarScouts = listCanonicalScouts(troop, [
    ...matches,
    ...listVariantMatches(troop, imported),
  ]);
  const candidates = [...new Set([...namesakes, ...similarScouts])];
  const answeredScout = findAnsweredScout(troop, { imported, candidates });
  if (answeredScout) return { target: answeredScout, basis: 'storedAnswer', candidates };
  const derivedScout = findByDerivedId(troop, profile);
  return candidates.every((candidate) => candidate === derivedScout)
    ? { target: derivedScout ?? NEW_SCOUT, basis: 'id', candidates: [] }
    : { target: null, basis: 'user', candidates };
}

export function renameScout(
  scout: ImportedScout,
  { firstName, lastName }: ScoutName,
): ImportedScout {
  return { ...scout, profile: { ...scout.profile, firstName, lastName } };
}

/** Pairs the scouts of `file` with stored scouts. `decisions` is keyed by `ImportedScout.rowNumber`. */
export function matchScouts(
  troop: Troop,
  file: ImportFile,
  decisions: ReadonlyMap<number, ScoutDecision>,
): ScoutMatch[] {
  const scouts = groupScouts(file, (profile) =>
    listNamesakes(troop, profile).some(
      (scout) => scout.memberId !== null && !hasMemberId(scout, profile),
    ),
  );
  const splitName = createNameSplitter(troop, scouts);
  const matches = scouts.map((scout) => {
    const chosenFirstName = decisions.get(scout.rowNumber)?.firstName;
    const chosenName = scout.nameSplits.find(({ firstName }) => firstName === chosenFirstName);
    return {
      imported: renameScout(scout, chosenName ?? splitName(scout)),
      ...identifyScout(troop, scout),
    };
  });
  const matchesByTarget = groupBy(matches, ({ target }) => target);

  return matches.map((match): ScoutMatch => {
    const { imported, target, basis } = match;
    const { isIncluded = !imported.exclusionReason, targetId } =
      decisions.get(imported.rowNumber) ?? {};
    // A name alone does not say which of two scouts of the file is the stored one.
    const isAmbiguous = basis === 'name' && matchesByTarget.get(target)?.length !== 1;
    const defaultMatch =
      isAmbiguous && target && target !== NEW_SCOUT
        ? { ...match, isIncluded, target: null, candidates: [target] }
        : { ...match, isIncluded };
    const chosenTarget =
      targetId === NEW_SCOUT ? NEW_SCOUT : findCanonicalScout(troop, targetId ?? '')?.scout;
    return chosenTarget ? { ...defaultMatch, target: chosenTarget, basis: 'user' } : defaultMatch;
  });
}

/** A stored scout keeps the stored split, so only a new scout's is uncertain. */
export function hasUncertainSplit({ imported, isIncluded, target }: ScoutMatch): boolean {
  return isIncluded && target === NEW_SCOUT && imported.nameSplits.length > 0;
}

/** Returns the keys that store the user's links of `matches` to stored scouts. */
export function listAnswerKeys(matches: readonly ScoutMatch[]): string[] {
  const keys = matches.flatMap((match) => {
    const { isIncluded, basis, target } = match;
    const isLink = isIncluded && basis === 'user' && target && target !== NEW_SCOUT;
    return isLink ? getAnswerKey(match, target) : [];
  });
  return [...new Set(keys)];
}
