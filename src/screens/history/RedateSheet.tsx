import { useState } from 'react';
import { DateField } from '@/components/forms/DateField';
import { SaveButton } from '@/components/forms/SaveButton';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/context/contexts';
import { planRedate, type GroupCompletion } from '@/domain/history/redate';
import { formatGroupDateError, formatScoutNames } from '@/formatting/scouts';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

interface RedateSheetProps {
  title: string;
  group: GroupCompletion;
  onClose: () => void;
}

export function RedateSheet({ title, group, onClose }: RedateSheetProps) {
  const { scouts, date: savedDate } = group;
  const { summary } = group.entry;
  const isBadge = summary.type === 'records' && summary.collectionName === 'badgesEarned';
  const today = useToday();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const [date, setDate] = useState(savedDate);
  const errorMessage = formatGroupDateError(date, today, scouts);

  async function saveDate() {
    const plan = await commitPlan(
      (troop, { now }) => planRedate(troop, group, date, now),
      date === savedDate ? undefined : () => t('history.redate.done', { count: scouts.length }),
    );
    if (plan) onClose();
  }

  return (
    <Sheet
      overline={title}
      title={t('history.redate.title')}
      onClose={onClose}
      footer={
        <SaveButton isBusy={isSaving} isDisabled={errorMessage !== undefined} onPress={saveDate} />
      }
    >
      <AppText tone="secondary">{formatScoutNames(scouts)}</AppText>
      <DateField
        label={t(`common.dateLabels.${isBadge ? 'earnedOn' : 'completedOn'}`)}
        value={date}
        onChange={setDate}
        errorMessage={errorMessage}
      />
    </Sheet>
  );
}
