import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import type { Scout } from '../records/types';
import { normalizeText } from '../text';
import { getFullName, getPreferredFullName, getPreferredName } from './names';
import type { Roster } from './roster';

/** From shortest to longest. */
const NAME_FORMATS: readonly ((scout: Scout) => string)[] = [
  getPreferredName,
  (scout) =>
    getPreferredFullName({
      ...scout,
      lastName: scout.lastName && `${Array.from(scout.lastName)[0] ?? ''}.`,
    }),
  getFullName,
  (scout) => (scout.patrol ? `${getFullName(scout)} (${scout.patrol})` : getFullName(scout)),
];

const KEYED_NAME_FORMATS = NAME_FORMATS.map((formatName) => ({
  formatName,
  getNameKey: memoizeByReference((scout: Scout) => normalizeText(formatName(scout))),
}));

/** Maps each scout's id to the shortest name that no other scout of `roster` has. */
export const getShortNameByScoutId = memoizeByReference(
  (roster: Roster): ReadonlyMap<string, string> => {
    const nameByScoutId = new Map<string, string>();
    let ambiguousScouts = roster.map(({ scout }) => scout);
    for (const { formatName, getNameKey } of KEYED_NAME_FORMATS) {
      for (const scout of ambiguousScouts) nameByScoutId.set(scout.id, formatName(scout));
      const groups = groupBy(ambiguousScouts, getNameKey);
      ambiguousScouts = [...groups.values()].filter((group) => group.length > 1).flat();
    }
    return nameByScoutId;
  },
);
