import { useController, useWatch, type Control } from 'react-hook-form';
import { getRank, RANKS, type RankCode } from '@/catalogue';
import { Field } from '@/components/forms/Field';
import { FormDateField } from '@/components/forms/FormFields';
import { RadioChips } from '@/components/forms/RadioChips';
import { BackfillWarnings } from '@/components/scouts/BackfillWarnings';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { findStartingRank } from '@/domain/advancement/startingRank';
import { createScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { createScout } from '@/domain/scouts/scoutChanges';
import type { ScoutFormInput, ScoutFormValues } from '@/domain/scouts/scoutForm';
import { t } from '@/i18n';

interface StartingRankFieldsProps {
  control: Control<ScoutFormInput, unknown, ScoutFormValues>;
  /** Undefined for a new scout. */
  records: ScoutRecords | undefined;
}

const UNSAVED_RECORDS = createScoutRecords(
  createScout({ id: '', firstName: '' }, new Date(0).toISOString()),
);

/** Renders nothing for a scout whose ranks were all completed one requirement at a time. */
export function StartingRankFields({ control, records }: StartingRankFieldsProps) {
  const { value, onChange } = useController({ control, name: 'earnedRankCode' }).field;
  if (records && getRankProgress(records).currentRank && !findStartingRank(records)) return null;

  const label = t('scouts.form.earnedRank');
  const options = [
    { value: null, label: t('common.none') },
    ...RANKS.map((rank) => ({ value: rank.code, label: rank.title })),
  ];
  return (
    <>
      <Field
        label={label}
        hint={t(records ? 'scouts.form.startingRankHint' : 'scouts.form.earnedRankHint')}
      >
        <RadioChips label={label} options={options} value={value} onChange={onChange} />
      </Field>
      {value !== null && (
        <>
          <FormDateField
            control={control}
            name="earnedRankDate"
            label={t('common.dateLabels.earnedOn')}
          />
          <StartingRankWarnings control={control} records={records} rankCode={value} />
        </>
      )}
    </>
  );
}

function StartingRankWarnings({
  control,
  records = UNSAVED_RECORDS,
  rankCode,
}: StartingRankFieldsProps & { rankCode: RankCode }) {
  const [date, joinDate] = useWatch({ control, name: ['earnedRankDate', 'joinDate'] });
  if (date === null) return null;
  return (
    <BackfillWarnings
      records={{ ...records, scout: { ...records.scout, joinDate } }}
      rank={getRank(rankCode)}
      date={date}
    />
  );
}
