import { findRequirement, getRankRequirements } from '@/catalogue';
import type { AdvancementItem } from '../advancement/completions';
import { createTombstones } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { AwardStep } from '../records/types';
import type { AwardItem } from './awards';

/** Only its last requirement revokes a rank. Resetting another corrects the record of the same award. */
function findRevokedAward({ type, id }: AdvancementItem): AwardItem | null {
  if (type === 'badge') return { awardType: 'badge', awardId: id };
  const rankCode = findRequirement(id)?.rankCode;
  if (!rankCode || getRankRequirements(rankCode).at(-1)?.id !== id) return null;
  return { awardType: 'rank', awardId: rankCode };
}

/** Deletes the steps of the award that resetting `item` revokes, so that earning it again lists it again. */
export function createStepTombstones(
  records: ScoutRecords,
  item: AdvancementItem,
  now: string,
): AwardStep[] {
  const award = findRevokedAward(item);
  const rows = records.awardSteps.filter(
    ({ awardType, awardId }) => awardType === award?.awardType && awardId === award.awardId,
  );
  return createTombstones('awardSteps', rows, now);
}
