import {
  findCompletedRank,
  findRankDrop,
  planCompletion,
  planReset,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import type { CalendarDate } from '@/domain/dates';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatItemName } from '@/formatting/advancement';
import { t } from '@/i18n';
import { useFeedback } from './ui/useFeedback';
import { useCommit } from './useCommit';

/** Saves or resets one scout's completion of `item`, then calls `onCommitted`. */
export function useCompletionActions(
  records: ScoutRecords,
  item: AdvancementItem,
  onCommitted: () => void,
) {
  const { showDialog } = useFeedback();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { id: scoutId, firstName } = records.scout;
  const name = getFullName(records.scout);
  const itemName = formatItemName(item);

  async function saveCompletion(date: CalendarDate) {
    const completedRank = findCompletedRank(records, item);
    const message = completedRank
      ? t('scoutDetail.completion.rankEarned', { name, rank: completedRank.title })
      : t('common.savedForScout', { item: itemName, name });
    const plan = await commitPlan(
      (troop, { now }) => planCompletion(getScoutRecords(troop, scoutId), item, date, now),
      () => message,
    );
    if (plan) onCommitted();
  }

  async function confirmRankDrop(): Promise<boolean> {
    const rankDrop = findRankDrop(records, item);
    if (!rankDrop) return true;
    return showDialog({
      title: t('scoutDetail.completion.rankDropTitle', {
        name: firstName,
        rank: rankDrop.previousRank.title,
      }),
      message: t('scoutDetail.completion.rankDropMessage', {
        item: itemName,
        rank: rankDrop.resultingRank?.title ?? t('common.none'),
      }),
      confirmLabel: t('scoutDetail.completion.rankDropConfirm'),
      isDestructive: true,
    });
  }

  async function resetCompletion() {
    if (!(await confirmRankDrop())) return;
    const plan = await commitPlan(
      (troop, { now }) => planReset(getScoutRecords(troop, scoutId), item, now),
      () => t('scoutDetail.completion.resetDone', { item: itemName, name }),
    );
    if (plan) onCommitted();
  }

  return { saveCompletion, resetCompletion, isSaving };
}
