import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import type { Scout } from '../records/types';
import { normalizeMemberId } from '../scouts/profileFields';
import { normalizeText } from '../text';

export type ScoutIdentity = Pick<Scout, 'firstName' | 'lastName' | 'birthDate' | 'memberId'> &
  Partial<Pick<Scout, 'nickname'>>;

/** A `probable` match needs a person's confirmation. */
export type IdentityMatch = 'same' | 'probable' | 'different';

const NAME_SUFFIX_PATTERN = /[ ,]+(jr|sr|ii|iii|iv)\.?$/;
const NAME_STEM_LENGTH = 3;

/** Short forms that do not start with the first three letters of the full name. */
const FULL_NAME_BY_SHORT_FORM = new Map(
  Object.entries({
    abby: 'abigail',
    beth: 'elizabeth',
    bill: 'william',
    billy: 'william',
    bob: 'robert',
    bobby: 'robert',
    chuck: 'charles',
    drew: 'andrew',
    ed: 'edward',
    eddie: 'edward',
    hank: 'henry',
    jake: 'jacob',
    jim: 'james',
    jimmy: 'james',
    joe: 'joseph',
    joey: 'joseph',
    liam: 'william',
    liz: 'elizabeth',
    maggie: 'margaret',
    mike: 'michael',
    ted: 'theodore',
    teddy: 'theodore',
    tom: 'thomas',
    tommy: 'thomas',
    tony: 'anthony',
    ty: 'tyler',
    xander: 'alexander',
  }),
);

/** Ignores case, accents, spaces and punctuation. */
export function getNameKey(name: string): string {
  return normalizeText(name.normalize('NFKC')).replace(/[ .,'‘`\u2010-\u2015-]/g, '');
}

const getIdentityKeys = memoizeByReference(
  ({ firstName, lastName, nickname, memberId }: ScoutIdentity) => {
    const givenNames = (nickname ? [firstName, nickname] : [firstName]).map(getNameKey);
    return {
      memberId: normalizeMemberId(memberId ?? ''),
      fullNames: givenNames.map((givenName) => givenName + getNameKey(lastName ?? '')),
      stems: givenNames.map((name) =>
        (FULL_NAME_BY_SHORT_FORM.get(name) ?? name).slice(0, NAME_STEM_LENGTH),
      ),
      familyName: getNameKey(normalizeText(lastName ?? '').replace(NAME_SUFFIX_PATTERN, '')),
    };
  },
);

const haveCommonItem = (first: readonly string[], second: readonly string[]) =>
  first.some((item) => second.includes(item));

/** Decides whether two profiles describe one person. Imports and duplicate suggestions both use it. */
export function compareIdentities(first: ScoutIdentity, second: ScoutIdentity): IdentityMatch {
  const firstKeys = getIdentityKeys(first);
  const secondKeys = getIdentityKeys(second);
  const hasEqualName = haveCommonItem(firstKeys.fullNames, secondKeys.fullNames);
  const hasCompatibleFamilyName =
    firstKeys.familyName === secondKeys.familyName ||
    !firstKeys.familyName ||
    !secondKeys.familyName;
  const hasSimilarName =
    hasEqualName || (hasCompatibleFamilyName && haveCommonItem(firstKeys.stems, secondKeys.stems));
  const hasBothBirthDates = first.birthDate !== null && second.birthDate !== null;
  const hasEqualBirthDate = hasBothBirthDates && first.birthDate === second.birthDate;

  if (firstKeys.memberId && secondKeys.memberId) {
    if (firstKeys.memberId === secondKeys.memberId) return hasSimilarName ? 'same' : 'probable';
    return hasEqualName && hasEqualBirthDate ? 'probable' : 'different';
  }
  if (hasBothBirthDates && !hasEqualBirthDate) return hasEqualName ? 'probable' : 'different';
  if (hasEqualName) return 'same';
  return hasSimilarName ? 'probable' : 'different';
}

/** Returns a function that lists the `candidates` who may be a given person, without comparing with each. */
export function createIdentityIndex<Candidate extends ScoutIdentity>(
  candidates: readonly Candidate[],
) {
  function listBucketKeys(identity: ScoutIdentity, familyNames: readonly string[]): string[] {
    const { memberId, fullNames, stems } = getIdentityKeys(identity);
    const stemKeys = stems.flatMap((stem) =>
      familyNames.map((familyName) => `${stem}:${familyName}`),
    );
    return [...(memberId ? [`#${memberId}`] : []), ...fullNames, ...stemKeys];
  }
  const entriesByKey = groupBy(
    candidates.flatMap((candidate) =>
      listBucketKeys(candidate, [getIdentityKeys(candidate).familyName, '*']).map((key) => ({
        key,
        candidate,
      })),
    ),
    ({ key }) => key,
  );
  return function listMatches(identity: ScoutIdentity) {
    const { familyName } = getIdentityKeys(identity);
    const entries = listBucketKeys(identity, familyName ? [familyName, ''] : ['*']).flatMap(
      (key) => entriesByKey.get(key) ?? [],
    );
    return [...new Set(entries.map(({ candidate }) => candidate))]
      .map((candidate) => ({ candidate, match: compareIdentities(identity, candidate) }))
      .filter(({ match }) => match !== 'different');
  };
}
