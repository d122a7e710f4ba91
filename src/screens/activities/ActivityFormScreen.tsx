import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FormCheckbox, FormDateField, FormTextField } from '@/components/forms/FormFields';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StepScreen } from '@/components/layout/StepScreen';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import {
  createActivityFormSchema,
  getActivityFormDefaults,
  type ActivityFormValues,
} from '@/domain/activities/activityForm';
import { listAttendeeIds } from '@/domain/activities/attendance';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useTroop } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { createSelectionStore } from '@/store/selectionStore';
import { AttendeesStep } from './AttendeesStep';
import { DeleteActivityButton } from './DeleteActivityButton';

/** Edits the activity with `activityId`, or logs a new one with `attendeeIds` preselected. */
export function ActivityFormScreen({ route }: RouteProps<'ActivityForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const troop = useTroop();
  const { activityId, attendeeIds } = route.params ?? {};
  const activity = activityId ? troop.activityById.get(activityId) : undefined;
  const { control, handleSubmit, isDirty } = useSchemaForm(
    createActivityFormSchema(today),
    getActivityFormDefaults(activity, today),
  );
  const [validatedValues, setValidatedValues] = useState<ActivityFormValues | null>(null);
  const [selection] = useState(() =>
    createSelectionStore(activity ? listAttendeeIds(troop, activity.id) : attendeeIds),
  );
  const isSelectionEdited = useStore(selection, (state) => state !== selection.getInitialState());
  const { closeScreen } = useDiscardGuard(
    isDirty || isSelectionEdited,
    validatedValues ? () => setValidatedValues(null) : undefined,
  );

  const header = {
    title: activity ? t('activities.form.editTitle') : t('activities.add'),
    stepNumber: validatedValues ? 2 : 1,
    stepCount: 2,
  };
  if (validatedValues)
    return (
      <AttendeesStep
        header={header}
        activityId={activityId}
        values={validatedValues}
        selection={selection}
        onSaved={closeScreen}
      />
    );
  return (
    <StepScreen
      header={header}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextScouts')}
          onPress={handleSubmit((values) => setValidatedValues(values))}
        />
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label={t('activities.form.name')}
          hint={t('activities.form.nameHint')}
          placeholder={t('activities.form.namePlaceholder')}
        />
        <FormDateField control={control} name="occurredOn" label={t('activities.form.date')} />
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
        {activity && <DeleteActivityButton activity={activity} onDeleted={closeScreen} />}
      </ScrollBody>
    </StepScreen>
  );
}
