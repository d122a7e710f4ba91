import { memo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { useToday } from '@/context/contexts';
import { addMonths } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { findScoutByName, listPatrols, type Roster } from '@/domain/scouts/roster';
import type { ScoutFormInput, ScoutFormValues } from '@/domain/scouts/scoutForm';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { PatrolSuggestions } from './PatrolSuggestions';
import { StartingRankFields } from './StartingRankFields';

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
  editedRecords,
  autoFocus,
}: FieldGroupProps & { editedRecords: ScoutRecords | undefined; autoFocus: boolean }) {
  const today = useToday();
  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('scouts.form.firstName')}
        hint={editedRecords ? undefined : t('scouts.form.firstNameHint')}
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
      <FormTextField
        control={control}
        name="nickname"
        label={t('scouts.form.nickname')}
        {...NAME_INPUT_PROPS}
      />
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
      <StartingRankFields control={control} records={editedRecords} />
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
