import { RANKS } from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getRankProgress } from '../advancement/rankProgress';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { AwardStep, Scout } from '../records/types';
import type { ResolvedScout } from './records/importSource';

/** The report steps of one scout whose awards a Scoutbook export lacks. */
export interface MissingAwards {
  scout: Scout;
  steps: readonly AwardStep[];
}

const getRankIndex = (rankCode: string) => RANKS.findIndex(({ code }) => code === rankCode);

/** The step of a rank or badge outlives its reset. */
function isStillEarned({ awardType, awardId }: AwardStep, records: ScoutRecords): boolean {
  if (awardType === 'badge') return getBadgeProgress(records).awardByBadgeId.has(awardId);
  return awardType === 'palm' || getRankIndex(awardId) < getRankProgress(records).awards.length;
}

/** `scouts` must come from Scoutbook's own export. A rank there also stands for the ranks below it. */
export function listMissingAwards(scouts: readonly ResolvedScout[]): MissingAwards[] {
  return scouts.flatMap(({ imported, stored }) => {
    if (!stored) return [];
    const items = imported.completions
      .filter(({ isApproved }) => isApproved)
      .map(({ item }) => item);
    const itemKeys = new Set(
      items
        .filter(({ type }) => type === 'badge' || type === 'palm')
        .map(({ type, id }) => `${type}:${id}`),
    );
    const topRankIndex = items
      .filter(({ type }) => type === 'rank')
      .reduce((max, { id }) => Math.max(max, getRankIndex(id)), -1);
    const isExported = ({ awardType, awardId }: AwardStep) =>
      awardType === 'rank'
        ? getRankIndex(awardId) <= topRankIndex
        : itemKeys.has(`${awardType}:${awardId}`);
    const steps = excludeDeleted(stored.awardSteps).filter(
      (row) => row.step === 'report' && !isExported(row) && isStillEarned(row, stored),
    );
    return steps.length > 0 ? { scout: stored.scout, steps } : [];
  });
}
