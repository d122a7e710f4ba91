import { MERIT_BADGES, RANKS } from '@/catalogue';
import { groupBy } from '../arrays';
import { compareStrings } from '../text';
import type { Award } from './awards';
import { findStepDate, type StepName } from './awardSteps';

export interface AwardGroup {
  key: string;
  awards: readonly Award[];
  /** Supplies the values that the group's awards share. */
  firstAward: Award;
}

const CATALOGUE_IDS = [...RANKS.map(({ code }) => code), ...MERIT_BADGES.map(({ id }) => id)];
const INDEX_BY_AWARD_ID = new Map(CATALOGUE_IDS.map((id, index) => [id, index]));

/** Orders ranks from the lowest, then badges alphabetically, then Palms by ordinal. */
function compareItems(first: Award, second: Award): number {
  const getIndex = ({ awardId }: Award) =>
    INDEX_BY_AWARD_ID.get(awardId) ?? CATALOGUE_IDS.length + Number(awardId);
  return getIndex(first) - getIndex(second);
}

function groupAwards(awards: readonly Award[], getKey: (award: Award) => string): AwardGroup[] {
  return [...groupBy(awards, getKey)].flatMap(([key, group]) =>
    group[0] ? { key, awards: group, firstAward: group[0] } : [],
  );
}

/** Palms of one color are one item. */
export function groupByItem(awards: readonly Award[]): AwardGroup[] {
  return groupAwards([...awards].sort(compareItems), (award) => award.palmColor ?? award.awardId);
}

/** Scoutbook's Quick Entry takes one item and one date for several scouts. */
export function groupByItemAndDate(awards: readonly Award[]): AwardGroup[] {
  const getDate = ({ earnedOn }: Award) => earnedOn ?? '';
  const sortedAwards = [...awards].sort(
    (first, second) =>
      compareItems(first, second) || compareStrings(getDate(first), getDate(second)),
  );
  return groupAwards(sortedAwards, (award) => `${award.awardId}:${getDate(award)}`);
}

export function groupByScout(awards: readonly Award[]): AwardGroup[] {
  return groupAwards(awards, ({ records }) => records.scout.id);
}

/** The latest date is first, and the steps without a date are last. */
export function groupByStepDate(awards: readonly Award[], stepName: StepName): AwardGroup[] {
  return groupAwards(awards, (award) => findStepDate(award, stepName) ?? '').sort((first, second) =>
    compareStrings(second.key, first.key),
  );
}
