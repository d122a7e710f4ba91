import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { FormCheckbox, FormDateField, FormTextField } from '@/components/forms/FormFields';
import { RadioChips } from '@/components/forms/RadioChips';
import type { ActivityFormInput, ActivityFormValues } from '@/domain/activities/activityForm';
import { t } from '@/i18n';

const ACTIVITY_TYPES = ['outing', 'meeting'] as const;

interface FieldGroupProps {
  control: Control<ActivityFormInput, unknown, ActivityFormValues>;
}

/** Memoized, because the form renders its owner again just after mounting. */
export const ActivityFormFields = memo(function ActivityFormFields({ control }: FieldGroupProps) {
  const { value: isMeeting, onChange } = useController({ control, name: 'isMeeting' }).field;
  const activityType = isMeeting ? 'meeting' : 'outing';
  const typeLabel = t('activities.form.type');
  return (
    <>
      <Field label={typeLabel} hint={t(`activities.form.types.${activityType}.hint`)}>
        <RadioChips
          label={typeLabel}
          options={ACTIVITY_TYPES.map((value) => ({
            value,
            label: t(`activities.form.types.${value}.label`),
          }))}
          value={activityType}
          onChange={(value) => onChange(value === 'meeting')}
        />
      </Field>
      <FormTextField
        control={control}
        name="name"
        label={t('activities.form.name')}
        placeholder={t(`activities.form.types.${activityType}.name`)}
      />
      <FormDateField control={control} name="occurredOn" label={t('activities.form.date')} />
      {!isMeeting && <OutingFields control={control} />}
    </>
  );
});

function OutingFields({ control }: FieldGroupProps) {
  return (
    <>
      <FormCheckbox
        control={control}
        name="isOutdoor"
        title={t('activities.outdoors')}
        detail={t('activities.form.outdoorsHint')}
      />
      <FormTextField
        control={control}
        name="nightCount"
        label={t('activities.form.nightCount')}
        placeholder="0"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="serviceHours"
        label={t('activities.form.serviceHours')}
        hint={t('activities.form.serviceHoursHint')}
        placeholder="0"
        inputMode="decimal"
      />
      <FormCheckbox
        control={control}
        name="isConservation"
        title={t('activities.form.conservation')}
        detail={t('activities.form.conservationHint')}
      />
    </>
  );
}
