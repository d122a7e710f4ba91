import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import type { Rank } from '@/catalogue';
import { useToday } from '@/context/contexts';
import {
  findBackfillDate,
  getPresentationDefault,
  planBackfillRemoval,
  planRankBackfill,
} from '@/domain/advancement/rankBackfill';
import { findRankAward, getRankProgress } from '@/domain/advancement/rankProgress';
import { validateEntryDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatFieldError } from '@/formatting/fieldErrors';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { useScoutCommit } from '@/hooks/useScoutCommit';
import { t } from '@/i18n';
import { CheckboxRow } from '../forms/Checkbox';
import { DateField } from '../forms/DateField';
import { SaveButton } from '../forms/SaveButton';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { BackfillWarnings } from './BackfillWarnings';

interface RankBackfillSheetProps {
  /** The records as of the sheet's opening. */
  records: ScoutRecords;
  rank: Rank;
  onClose: () => void;
}

/** Backfills an unearned `rank`, or dates or removes the backfill of an earned one. */
export function RankBackfillSheet({ records, rank, onClose }: RankBackfillSheetProps) {
  const { showDialog } = useFeedback();
  const today = useToday();
  const { commitAndClose, isSaving } = useScoutCommit(records.scout.id, onClose);
  const award = findRankAward(getRankProgress(records), rank.code);
  const isUndated = award?.dateStatus === 'unknown';
  const [date, setDate] = useState(
    isUndated ? null : (findBackfillDate(records, rank.code) ?? today),
  );
  const [isPresented, setIsPresented] = useState(getPresentationDefault(records, rank.code));

  const { scout } = records;
  const earnedMode = isUndated ? 'addDate' : 'changeDate';
  const mode = award ? earnedMode : 'addRank';
  const dateError = date === null ? null : validateEntryDate(date, today, scout.birthDate);
  const textValues = { name: getFullName(scout), rank: rank.title };
  // On a small screen the message follows the fields, so that the date stays in view.
  const isCompact = useIsCompactLayout();
  const message = (
    <AppText tone="secondary">{t(`scoutDetail.backfill.${mode}.message`, textValues)}</AppText>
  );

  async function saveBackfill() {
    if (date === null) return;
    const options = { isPresented: isPresented ?? true };
    await commitAndClose(
      (latestRecords, { now }) => planRankBackfill(latestRecords, rank.code, date, now, options),
      t('scoutDetail.backfill.done', textValues),
    );
  }

  async function removeBackfill() {
    const isConfirmed = await showDialog({
      title: t('scoutDetail.backfill.removeTitle', textValues),
      message: t('scoutDetail.backfill.removeMessage', textValues),
      confirmLabel: t('scoutDetail.backfill.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitAndClose(
      (latestRecords, { now }) => planBackfillRemoval(latestRecords, rank.code, now),
      t('scoutDetail.backfill.removed', textValues),
    );
  }

  return (
    <Sheet
      overline={textValues.name}
      title={t(`scoutDetail.backfill.${mode}.title`, textValues)}
      onClose={onClose}
      footer={
        <>
          <SaveButton
            isBusy={isSaving}
            isDisabled={date === null || dateError !== null}
            onPress={saveBackfill}
          />
          {award && (
            <Button
              icon={RotateCcw}
              label={t('scoutDetail.backfill.remove', textValues)}
              onPress={removeBackfill}
            />
          )}
        </>
      }
    >
      {!isCompact && message}
      <DateField
        label={t('common.dateLabels.earnedOn')}
        value={date}
        suggestedDate={award?.awardedOn}
        onChange={setDate}
        errorMessage={formatFieldError(dateError)}
      />
      {date !== null && !dateError && (
        <BackfillWarnings records={records} rank={rank} date={date} />
      )}
      {isPresented !== null && (
        <Panel>
          <CheckboxRow
            title={t('scoutDetail.backfill.presented')}
            detail={t('scoutDetail.backfill.presentedHint')}
            isChecked={isPresented}
            isHighlighted={false}
            onPress={() => setIsPresented(!isPresented)}
          />
        </Panel>
      )}
      {isCompact && message}
    </Sheet>
  );
}
