import { memoizeByReference } from '../memoize';
import type { Scout } from '../records/types';
import { compareStrings, normalizeText } from '../text';

export type ScoutName = Pick<Scout, 'firstName' | 'lastName'>;

export function getFullName({ firstName, lastName }: ScoutName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

type NicknamedName = ScoutName & Pick<Scout, 'nickname'>;

/** Returns the nickname, or else the first name. */
export function getPreferredName({ firstName, nickname }: NicknamedName): string {
  return nickname ?? firstName;
}

/** Returns a name such as Tavi Quillon, for where `getDisplayName` does not fit. */
export function getPreferredFullName(name: NicknamedName): string {
  return getFullName({ firstName: getPreferredName(name), lastName: name.lastName });
}

/** Returns a name such as Octavian “Tavi” Quillon. Official papers use `getFullName`. */
export function getDisplayName({ firstName, lastName, nickname }: NicknamedName): string {
  const hasNickname = nickname && nickname !== firstName;
  return getFullName({
    firstName: hasNickname ? `${firstName} “${nickname}”` : firstName,
    lastName,
  });
}

export function getInitials({ firstName, lastName }: ScoutName): string {
  return [firstName, lastName ?? '']
    .map((name) => Array.from(name)[0] ?? '')
    .join('')
    .toUpperCase();
}

export const getNormalizedName = memoizeByReference((name: ScoutName) =>
  normalizeText(getFullName(name)),
);

const getSortKey = memoizeByReference(({ firstName, lastName }: ScoutName) =>
  normalizeText(`${lastName ?? ''} ${firstName}`),
);

/** Orders by last name, then first name, then id. */
export function compareScouts(first: Scout, second: Scout): number {
  return (
    compareStrings(getSortKey(first), getSortKey(second)) || compareStrings(first.id, second.id)
  );
}
