import { memo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormDateField, FormTextField, NAME_INPUT_PROPS } from '@/components/forms/FormFields';
import { Callout } from '@/components/ui/Callout';
import { Deferred } from '@/components/ui/Deferred';
import { useToday } from '@/context/contexts';
import { addMonths } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { findScoutByName, type Roster } from '@/domain/scouts/roster';
import {
  TYPICAL_JOINING_AGE_MONTHS,
  type ScoutFormInput,
  type ScoutFormValues,
} from '@/domain/scouts/scoutForm';
import { t } from '@/i18n';
import { SIZES } from '@/theme';
import { PatrolField } from './PatrolField';
import { StartingRankFields } from './StartingRankFields';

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
      <PatrolField control={control} name="patrol" />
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
      <Deferred placeholderHeight={SIZES.row}>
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
      </Deferred>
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
