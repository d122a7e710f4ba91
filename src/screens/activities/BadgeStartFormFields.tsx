import { memo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { getBadge, hasBadgeRequirements } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { EditionChoice } from '@/components/badges/EditionChoice';
import { FormDateField, FormTextField, NAME_INPUT_PROPS } from '@/components/forms/FormFields';
import { TitleBanner } from '@/components/layout/TitleBanner';
import type { createBadgeStartFormSchema } from '@/domain/advancement/badgeStarts';
import type { BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import { t } from '@/i18n';

type FormSchema = ReturnType<typeof createBadgeStartFormSchema>;

interface BadgeStartFormFieldsProps {
  control: Control<z.input<FormSchema>, unknown, z.output<FormSchema>>;
  badgeId: string;
  attempt: BadgeAttempt | undefined;
  isEarned: boolean;
}

/** Memoized, because the form renders its owner again just after mounting. */
export const BadgeStartFormFields = memo(function BadgeStartFormFields({
  control,
  badgeId,
  attempt,
  isEarned,
}: BadgeStartFormFieldsProps) {
  const startedOn = useWatch({ control, name: 'startedOn' });
  const editionField = useController({ control, name: 'editionYear' }).field;
  return (
    <>
      <TitleBanner
        title={getBadge(badgeId).name}
        leading={<BadgeMedallion badgeId={badgeId} isLarge />}
      />
      <FormDateField
        control={control}
        name="startedOn"
        label={t('activities.badgeStart.startedOn')}
        isOptional={attempt?.startedOn === null}
      />
      {hasBadgeRequirements(badgeId) && (
        <EditionChoice
          badgeId={badgeId}
          attempt={attempt}
          isEarned={isEarned}
          startedOn={startedOn}
          value={editionField.value}
          onChange={editionField.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="counselorName"
        label={t('activities.badgeStart.counselorName')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('activities.badgeStart.notes')}
        multiline
      />
    </>
  );
});
