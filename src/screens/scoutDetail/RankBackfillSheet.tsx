import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rank } from '@/catalogue';
import { DateField } from '@/components/forms/DateField';
import { SaveButton } from '@/components/forms/SaveButton';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { useToday } from '@/context/contexts';
import {
  findBackfillDate,
  getRankDateAfterBackfill,
  planBackfillDateChange,
  planBackfillRemoval,
  planRankBackfill,
} from '@/domain/advancement/rankBackfill';
import { findRankAward, getRankProgress } from '@/domain/advancement/rankProgress';
import { validateEntryDate } from '@/domain/dates';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { formatFieldError } from '@/formatting/fieldErrors';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';

interface RankBackfillSheetProps {
  records: ScoutRecords;
  rank: Rank;
  onClose: () => void;
}

/** Backfills an unearned `rank`, or changes the date of an earned rank's backfill. */
export function RankBackfillSheet({ records, rank, onClose }: RankBackfillSheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'scoutDetail.backfill' });
  const { showDialog } = useFeedback();
  const today = useToday();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const [savedDate] = useState(() =>
    findRankAward(getRankProgress(records), rank.code)
      ? findBackfillDate(records, rank.code)
      : null,
  );
  const [date, setDate] = useState(savedDate ?? today);

  const { scout } = records;
  const dateError = validateEntryDate(date, today, scout.birthDate);
  const rankDate = getRankDateAfterBackfill(records, rank.code, date);
  const textValues = { name: getFullName(scout), rank: rank.title, date: formatDate(rankDate) };

  const planSave = savedDate ? planBackfillDateChange : planRankBackfill;

  async function commitAndClose(createPlan: typeof planSave, toastMessage: string) {
    const plan = await commitPlan(
      (troop, { now }) => createPlan(getScoutRecords(troop, scout.id), rank.code, date, now),
      () => toastMessage,
    );
    if (plan) onClose();
  }

  async function removeBackfill() {
    const isConfirmed = await showDialog({
      title: t('removeTitle', textValues),
      message: t('removeMessage', textValues),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await commitAndClose(planBackfillRemoval, t('removed', textValues));
  }

  return (
    <Sheet
      overline={textValues.name}
      title={t(savedDate ? 'changeTitle' : 'title', textValues)}
      onClose={onClose}
    >
      <AppText tone="secondary">
        {savedDate ? t('changeMessage') : t('message', textValues)}
      </AppText>
      <DateField
        label={t('date')}
        value={date}
        onChange={setDate}
        errorMessage={formatFieldError(dateError)}
      />
      {rankDate !== date && (
        <Callout tone="warning" title={t('laterTitle', textValues)} message={t('laterMessage')} />
      )}
      <Stack gap="small">
        <SaveButton
          isBusy={isSaving}
          isDisabled={dateError !== null}
          onPress={() => commitAndClose(planSave, t('done', textValues))}
        />
        {savedDate && (
          <Button icon={RotateCcw} label={t('remove', textValues)} onPress={removeBackfill} />
        )}
      </Stack>
    </Sheet>
  );
}
