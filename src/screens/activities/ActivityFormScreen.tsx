import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import type { AmountsByScoutId } from '@/domain/activities/activityChanges';
import {
  createActivityFormSchema,
  getActivityFormDefaults,
} from '@/domain/activities/activityForm';
import { listAttendeeIds } from '@/domain/activities/attendance';
import type { MeetingAudience } from '@/domain/activities/meetingAudience';
import type { CalendarDate } from '@/domain/dates';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { FlowParamList, RouteProps } from '@/navigation/routes';
import { createSelectionStore } from '@/store/selectionStore';
import type { AbsenceReview } from './AbsenteePicker';
import { ActivityFormFields } from './ActivityFormFields';
import { AttendeesStep } from './AttendeesStep';
import { DeleteActivityButton } from './DeleteActivityButton';

/**
 * Edits the activity with `activityId`, or logs a new one with `attendeeIds` preselected. An outing
 * starts on its fields, and a meeting on its attendees.
 */
export function ActivityFormScreen({ route }: RouteProps<'ActivityForm'>) {
  const navigation = useNavigation();
  const today = useToday();
  const troop = useTroop();
  const { activityId, attendeeIds, isMeeting } = route.params ?? {};
  const activity = activityId ? troop.activityById.get(activityId) : undefined;
  const createSchema = () => createActivityFormSchema(today);
  const defaults = getActivityFormDefaults(
    isMeeting ? { isMeeting, name: t('activities.meetings.names.troop') } : activity,
    today,
  );
  const { control, handleSubmit, isDirty } = useSchemaForm(createSchema, defaults);
  const [initialValues] = useState(() =>
    defaults.isMeeting ? createSchema().safeParse(defaults).data : undefined,
  );
  // Undefined while the fields are shown.
  const [validatedValues, setValidatedValues] = useState(initialValues);
  const [selection] = useState(() =>
    createSelectionStore(activity ? listAttendeeIds(troop, activity.id) : attendeeIds),
  );
  const [amountsByScoutId, setAmountsByScoutId] = useState<AmountsByScoutId>(new Map());
  const [chosenAudience, setChosenAudience] = useState<MeetingAudience>();
  const [absenceReview, setAbsenceReview] = useState<AbsenceReview>();
  const isSelectionEdited = useStore(selection, (state) => state !== selection.getInitialState());
  const showFields = () => setValidatedValues(undefined);
  const leaveAttendees =
    validatedValues && validatedValues !== initialValues ? showFields : undefined;
  const { disableGuard, closeScreen } = useDiscardGuard(
    isDirty || isSelectionEdited || amountsByScoutId.size > 0 || chosenAudience !== undefined,
    absenceReview ? () => setAbsenceReview(undefined) : leaveAttendees,
  );

  function openGroupAdvancement(date: CalendarDate) {
    const params: FlowParamList['GroupAdvancement'] = {
      scoutIds: [...selection.getState().selectedIds],
      date,
    };
    disableGuard();
    navigation.dispatch(StackActions.replace('GroupAdvancement', params));
  }

  if (validatedValues)
    return (
      <AttendeesStep
        activityId={activityId}
        values={validatedValues}
        selection={selection}
        amountsByScoutId={amountsByScoutId}
        onAmountsChange={setAmountsByScoutId}
        chosenAudience={chosenAudience}
        onAudienceChange={setChosenAudience}
        absenceReview={absenceReview}
        onAbsenceReviewStart={setAbsenceReview}
        onEditFields={showFields}
        onSaved={closeScreen}
        onSavedForAdvancement={() => openGroupAdvancement(validatedValues.occurredOn)}
      />
    );
  return (
    <Screen
      title={activity ? t('activities.form.editTitle') : t('activities.add')}
      subtitle={activity && t('activities.form.editSubtitle')}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextScouts')}
          onPress={handleSubmit((values) => setValidatedValues(values))}
        />
      }
    >
      <ScrollBody>
        <ActivityFormFields control={control} />
        {activity && <DeleteActivityButton activity={activity} onDeleted={closeScreen} />}
      </ScrollBody>
    </Screen>
  );
}
