import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequirement } from '@/catalogue';
import { useToday } from '@/context/contexts';
import {
  findCompletedRank,
  findRankDrop,
  getCompletionDate,
  planCompletion,
  planReset,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import { validateEntryDate } from '@/domain/dates';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { useCommit } from '@/hooks/useCommit';
import { useFeedback } from '@/hooks/useFeedback';
import { formatFieldError, formatItemName, joinDetails } from '@/i18n/formatters';
import { Button } from './Button';
import { DateField } from './DateField';
import { SaveButton } from './SaveButton';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

interface CompletionSheetProps {
  records: ScoutRecords;
  item: AdvancementItem;
  onClose: () => void;
  /** Called instead of `onClose` after a save or reset. */
  onCommitted?: () => void;
}

export function CompletionSheet({
  item,
  onClose,
  onCommitted = onClose,
  ...props
}: CompletionSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { showDialog } = useFeedback();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  // The records at opening, so that a save does not resize the sheet while it closes.
  const [records] = useState(props.records);
  const savedDate = getCompletionDate(records, item);
  const [date, setDate] = useState(savedDate ?? today);

  const { scout } = records;
  const itemName = formatItemName(item);
  const isBadge = item.type === 'badge';
  const dateError = validateEntryDate(date, today, scout.birthDate);

  async function saveCompletion() {
    if (dateError) return;
    const completedRank = findCompletedRank(records, item);
    const plan = await commitPlan(
      (troop, { now }) => planCompletion(getScoutRecords(troop, scout.id), item, date, now),
      () =>
        completedRank
          ? t('scoutDetail.completion.rankEarned', {
              name: scout.firstName,
              rank: completedRank.title,
            })
          : t('scoutDetail.completion.saved', { item: itemName }),
    );
    if (plan) onCommitted();
  }

  async function confirmRankDrop(): Promise<boolean> {
    const rankDrop = findRankDrop(records, item);
    if (!rankDrop) return true;
    return showDialog({
      title: t('scoutDetail.completion.rankDropTitle', {
        name: scout.firstName,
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
      (troop, { now }) => planReset(getScoutRecords(troop, scout.id), item, now),
      () => t('scoutDetail.completion.resetDone', { item: itemName }),
    );
    if (plan) onCommitted();
  }

  return (
    <Sheet
      overline={joinDetails(
        getFullName(scout),
        isBadge ? t('scoutDetail.completion.meritBadge') : itemName,
      )}
      title={isBadge ? itemName : getRequirement(item.id).label}
      onClose={onClose}
    >
      <DateField
        label={t(`scoutDetail.completion.dateLabel.${item.type}`)}
        value={date}
        onChange={setDate}
        errorMessage={formatFieldError(dateError)}
      />
      <Stack gap="small">
        <SaveButton isBusy={isSaving} onPress={saveCompletion} />
        {savedDate !== null && (
          <Button
            icon={RotateCcw}
            label={t('scoutDetail.completion.reset')}
            onPress={resetCompletion}
          />
        )}
      </Stack>
    </Sheet>
  );
}
