import { memo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RANKS } from '@/catalogue';
import { Field } from '@/components/forms/Field';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { RadioChips } from '@/components/forms/RadioChips';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { useToday } from '@/context/contexts';
import { addMonths } from '@/domain/dates';
import { getFullName } from '@/domain/scouts/names';
import { findScoutByName, listPatrols, type Roster } from '@/domain/scouts/roster';
import type { ScoutFormInput, ScoutFormValues } from '@/domain/scouts/scoutForm';
import { useActiveRoster } from '@/hooks/useTroop';
import { PatrolSuggestions } from './PatrolSuggestions';

const TYPICAL_JOINING_AGE_MONTHS = 11 * 12;
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

interface FieldGroupProps {
  control: Control<ScoutFormInput, unknown, ScoutFormValues>;
  otherScouts: Roster;
}

/** Memoized, because the form renders its owner again just after mounting. */
export const ScoutFormFields = memo(function ScoutFormFields({
  control,
  otherScouts,
  isNewScout,
  autoFocus,
}: FieldGroupProps & { isNewScout: boolean; autoFocus: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('scouts.form.firstName')}
        hint={isNewScout ? t('scouts.form.firstNameHint') : undefined}
        autoFocus={autoFocus}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('scouts.form.lastName')}
        {...NAME_INPUT_PROPS}
      />
      <DuplicateNameWarning control={control} otherScouts={otherScouts} />
      <PatrolField control={control} />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('scouts.form.birthDate')}
        hint={t('scouts.form.birthDateHint')}
        suggestedDate={addMonths(today, -TYPICAL_JOINING_AGE_MONTHS)}
        isOptional
      />
      <FormDateField
        control={control}
        name="joinDate"
        label={t('scouts.form.joinDate')}
        isOptional
      />
      {isNewScout && <EarnedRankFields control={control} />}
      <FormTextField
        control={control}
        name="memberId"
        label={t('scouts.form.memberId')}
        hint={t('scouts.form.memberIdHint')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="familyEmails"
        label={t('scouts.form.familyEmails')}
        hint={t('scouts.form.familyEmailsHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="notes" label={t('scouts.form.notes')} multiline />
    </>
  );
});

function DuplicateNameWarning({ control, otherScouts }: FieldGroupProps) {
  const { t } = useTranslation();
  const [firstName, lastName] = useWatch({ control, name: ['firstName', 'lastName'] });
  const duplicate = findScoutByName(otherScouts, { firstName, lastName });
  if (!duplicate) return null;
  return (
    <Callout
      tone="warning"
      title={t('scouts.form.duplicateTitle', { name: getFullName(duplicate) })}
      message={t('scouts.form.duplicateMessage')}
    />
  );
}

function PatrolField({ control }: Pick<FieldGroupProps, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'patrol' }).field;
  const patrols = listPatrols(useActiveRoster());
  return (
    <Stack gap="small">
      <FormTextField
        control={control}
        name="patrol"
        label={t('scouts.form.patrol')}
        {...NAME_INPUT_PROPS}
      />
      <PatrolSuggestions patrols={patrols} value={value} onChange={onChange} />
    </Stack>
  );
}

function EarnedRankFields({ control }: Pick<FieldGroupProps, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'earnedRankCode' }).field;
  const label = t('scouts.form.earnedRank');
  const options = [
    { value: null, label: t('common.none') },
    ...RANKS.map((rank) => ({ value: rank.code, label: rank.title })),
  ];
  return (
    <>
      <Field label={label} hint={t('scouts.form.earnedRankHint')}>
        <RadioChips label={label} options={options} value={value} onChange={onChange} />
      </Field>
      {value !== null && (
        <FormDateField
          control={control}
          name="earnedRankDate"
          label={t('scoutDetail.backfill.date')}
        />
      )}
    </>
  );
}
