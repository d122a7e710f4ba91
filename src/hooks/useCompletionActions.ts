import {
  findCompletedRank,
  findRankDrop,
  planCompletion,
  planReset,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import type { CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatItemName } from '@/formatting/advancement';
import { t } from '@/i18n';
import { useFeedback } from './ui/useFeedback';
import { useScoutCommit } from './useScoutCommit';

/** Saves or resets one scout's completion of `item`, then calls `onCommitted`. */
export function useCompletionActions(
  records: ScoutRecords,
  item: AdvancementItem,
  onCommitted: () => void,
) {
  const { showDialog } = useFeedback();
  const { commitAndClose, isSaving } = useScoutCommit(records.scout.id, onCommitted);
  const name = getFullName(records.scout);
  const itemName = formatItemName(item);

  async function saveCompletion(date: CalendarDate) {
    const completedRank = findCompletedRank(records, item);
    const message = completedRank
      ? t('scoutDetail.completion.rankEarned', { name, rank: completedRank.title })
      : t('common.savedForScout', { item: itemName, name });
    await commitAndClose(
      (latestRecords, { now }) => planCompletion(latestRecords, item, date, now),
      message,
    );
  }

  async function confirmRankDrop(): Promise<boolean> {
    const rankDrop = findRankDrop(records, item);
    if (!rankDrop) return true;
    return showDialog({
      title: t('scoutDetail.completion.rankDropTitle', {
        name: records.scout.firstName,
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
    await commitAndClose(
      (latestRecords, { now }) => planReset(latestRecords, item, now),
      t('scoutDetail.completion.resetDone', { item: itemName, name }),
    );
  }

  return { saveCompletion, resetCompletion, isSaving };
}
