import { useMemo } from 'react';
import { useStore } from 'zustand';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/context/contexts';
import { planActivitySave } from '@/domain/activities/activityChanges';
import { getDefaultAudience, type MeetingAudience } from '@/domain/activities/meetingAudience';
import { getFullRoster } from '@/domain/scouts/roster';
import { formatAmounts, formatMeetingName } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { formatGroupDateError } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useCommit } from '@/hooks/useCommit';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { AttendeePicker, type AttendeePickerProps } from './AttendeePicker';
import { AudienceLine } from './AudienceLine';

interface AttendeesStepProps extends Omit<AttendeePickerProps, 'roster'> {
  /** Undefined until the user chooses who was expected. */
  chosenAudience: MeetingAudience | undefined;
  onAudienceChange: (audience: MeetingAudience) => void;
  onEditFields: () => void;
  onSaved: () => void;
  /** Replaces `onSaved` when the user goes on to record completions for the attendees. */
  onSavedForAdvancement: () => void;
}

export function AttendeesStep({
  chosenAudience,
  onAudienceChange,
  onEditFields,
  onSaved,
  onSavedForAdvancement,
  ...pickerProps
}: AttendeesStepProps) {
  const { activityId, values, selection, amountsByScoutId } = pickerProps;
  const today = useToday();
  const troop = useTroop();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const attendeeIds = useStore(selection, (state) => state.selectedIds);
  // An archived scout is listed only for an activity that the scout attended.
  const roster = useMemo(
    () =>
      getFullRoster(troop).filter(
        ({ scout }) =>
          scout.archivedOn === null || selection.getInitialState().selectedIds.has(scout.id),
      ),
    [troop, selection],
  );
  const dateErrorMessage = formatGroupDateError(
    values.occurredOn,
    today,
    roster.filter(({ scout }) => attendeeIds.has(scout.id)),
  );
  const isValid = attendeeIds.size > 0 && dateErrorMessage === undefined;
  const audience = values.isMeeting
    ? (chosenAudience ?? getDefaultAudience(troop, activityId, attendeeIds, today))
    : undefined;

  async function saveActivity(onCommitted: () => void) {
    const name = audience ? formatMeetingName(values.name, audience) : values.name;
    const entry = {
      activityId,
      values: { ...values, name },
      audience,
      attendeeIds,
      amountsByScoutId,
    };
    const plan = await commitPlan(
      (latestTroop, context) => planActivitySave(latestTroop, entry, context),
      () => t('common.saved', { name }),
    );
    if (plan) onCommitted();
  }

  return (
    <Screen
      title={values.name}
      subtitle={joinDetails(formatDate(values.occurredOn), ...formatAmounts(values))}
      actions={
        <TextButton isInHeader label={t('activities.form.details')} onPress={onEditFields} />
      }
      footer={
        <>
          {dateErrorMessage ? <Callout tone="danger" title={dateErrorMessage} /> : null}
          {audience && <AudienceLine audience={audience} onChange={onAudienceChange} />}
          <ButtonRow isProportional>
            <Button
              label={t('activities.form.saveAndComplete')}
              isDisabled={!isValid || isSaving}
              onPress={() => saveActivity(onSavedForAdvancement)}
            />
            <SaveButton
              isBusy={isSaving}
              isDisabled={!isValid}
              onPress={() => saveActivity(onSaved)}
            />
          </ButtonRow>
        </>
      }
    >
      <AttendeePicker {...pickerProps} roster={roster} />
    </Screen>
  );
}
