import { groupBy } from '../../arrays';
import { getNameKey } from '../../reconciliation/scoutIdentity';
import type { Troop } from '../../records/troop';
import type { ScoutName } from '../../scouts/names';
import { getFullRoster } from '../../scouts/roster';
import type { ImportedScout } from '../types';

/**
 * Lists the other names under which a scout of a file may be stored: another split, the first part
 * of a double last name, a last initial, and the reverse order.
 */
export function listNameVariants({ profile, nameSplits }: ImportedScout): ScoutName[] {
  const { firstName, lastName } = nameSplits.at(-1) ?? profile;
  if (lastName === null || profile.lastName === null) return [];
  const lastNameParts = lastName.split(/[ -]/);
  return [
    ...nameSplits,
    ...(lastNameParts.length === 2 ? lastNameParts : []).map((part) => ({
      firstName,
      lastName: part,
    })),
    { firstName, lastName: profile.lastName.charAt(0) },
    { firstName: profile.lastName, lastName: profile.firstName },
  ];
}

const getLastNameKey = ({ lastName }: ScoutName) => getNameKey(lastName ?? '');

/**
 * Returns a function that splits an ambiguous name at the longest last name that a sibling in
 * `troop` or in `scouts` can have too. Without a sibling, it keeps the split of the profile.
 */
export function createNameSplitter(troop: Troop, scouts: readonly ImportedScout[]) {
  const namesByLastName = groupBy<ScoutName, string>(
    [
      ...getFullRoster(troop).map(({ scout }) => scout),
      ...scouts.flatMap(({ profile, nameSplits }) =>
        nameSplits.length > 0 ? nameSplits : profile,
      ),
    ],
    getLastNameKey,
  );
  const hasSibling = (name: ScoutName) =>
    (namesByLastName.get(getLastNameKey(name))?.length ?? 0) > 1;
  return ({ profile, nameSplits }: ImportedScout): ScoutName =>
    nameSplits.filter(hasSibling).at(-1) ?? profile;
}
