import { memoizeByReference } from '../memoize';
import type { Scout } from '../records/types';
import { compareStrings, normalizeText } from '../text';

export type ScoutName = Pick<Scout, 'firstName' | 'lastName'>;

export function getFullName({ firstName, lastName }: ScoutName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Returns a name such as Octavian “Tavi” Quillon. Official papers use `getFullName`. */
export function getDisplayName({
  firstName,
  lastName,
  nickname,
}: ScoutName & Pick<Scout, 'nickname'>): string {
  return getFullName({ firstName: nickname ? `${firstName} “${nickname}”` : firstName, lastName });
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
