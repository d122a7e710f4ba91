import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rank } from '@/catalogue';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { DateField } from '@/components/DateField';
import { SaveButton } from '@/components/SaveButton';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/context/contexts';
import {
  findBackfillDate,
  getRankDateAfterBackfill,
  planBackfillDateChange,
  planRankBackfill,
} from '@/domain/advancement/rankBackfill';
import { findRankAward, getRankProgress } from '@/domain/advancement/rankProgress';
import { validateEntryDate } from '@/domain/dates';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { useCommit } from '@/hooks/useCommit';
import { formatDate, formatFieldError } from '@/i18n/formatters';

interface RankBackfillSheetProps {
  records: ScoutRecords;
  rank: Rank;
  onClose: () => void;
}

/** Backfills an unearned `rank`, or changes the date of an earned rank's backfill. */
export function RankBackfillSheet({ records, rank, onClose }: RankBackfillSheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'scoutDetail.backfill' });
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
  const textValues = { rank: rank.title, date: formatDate(rankDate) };

  async function saveBackfill() {
    if (dateError) return;
    const createPlan = savedDate ? planBackfillDateChange : planRankBackfill;
    const plan = await commitPlan(
      (troop, { now }) => createPlan(getScoutRecords(troop, scout.id), rank.code, date, now),
      () => t('done', textValues),
    );
    if (plan) onClose();
  }

  return (
    <Sheet
      overline={getFullName(scout)}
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
      <SaveButton isBusy={isSaving} onPress={saveBackfill} />
    </Sheet>
  );
}
