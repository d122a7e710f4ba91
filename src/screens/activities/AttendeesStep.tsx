import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { FooterValue } from '@/components/forms/FooterValue';
import { SaveButton } from '@/components/forms/SaveButton';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Callout } from '@/components/ui/Callout';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/context/contexts';
import { planActivitySave } from '@/domain/activities/activityChanges';
import { findDefaultAudience, type MeetingAudience } from '@/domain/activities/meetingAudience';
import { listNonAttendees } from '@/domain/activities/patrolAbsences';
import { getFullRoster } from '@/domain/scouts/roster';
import { formatAmounts, formatAudience, formatMeetingName } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { formatGroupDateError } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useCommit } from '@/hooks/useCommit';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { createSelectionStore } from '@/store/selectionStore';
import { AbsenteePicker, type AbsenceReview } from './AbsenteePicker';
import { AttendeePicker, type AttendeePickerProps } from './AttendeePicker';
import { AudienceSheet } from './AudienceSheet';

interface AttendeesStepProps extends Omit<AttendeePickerProps, 'roster'> {
  /** Undefined until the user chooses who was expected. */
  chosenAudience: MeetingAudience | undefined;
  onAudienceChange: (audience: MeetingAudience) => void;
  /** When set, it is shown instead of the attendees. */
  absenceReview: AbsenceReview | undefined;
  onAbsenceReviewStart: (review: AbsenceReview) => void;
  onEditFields: () => void;
  onSaved: () => void;
  /** Replaces `onSaved` when the user goes on to record completions for the attendees. */
  onSavedForAdvancement: () => void;
}

export function AttendeesStep({
  chosenAudience,
  onAudienceChange,
  absenceReview,
  onAbsenceReviewStart,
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
  const draft = { activityId, occurredOn: values.occurredOn, attendeeIds };
  // Undefined for an outing, and null while it is unclear.
  const audience = values.isMeeting
    ? (chosenAudience ?? findDefaultAudience(troop, draft, today))
    : undefined;
  // `onCommitted` is set when the sheet interrupts a save.
  const [audienceRequest, setAudienceRequest] = useState<{ onCommitted?: () => void }>();

  const listNonAttendingMembers = (patrol: string) =>
    listNonAttendees(troop, { ...draft, patrol }).filter(({ isMember }) => isMember);

  function startAbsenceReview(patrol: string) {
    const nonAttendees = listNonAttendingMembers(patrol);
    const absentees = nonAttendees.filter(({ isAbsent }) => isAbsent);
    const absenteeIds = absentees.map(({ records }) => records.scout.id);
    setAudienceRequest(undefined);
    onAbsenceReviewStart({ patrol, nonAttendees, selection: createSelectionStore(absenteeIds) });
  }

  async function selectAudience(selectedAudience: MeetingAudience) {
    setAudienceRequest(undefined);
    onAudienceChange(selectedAudience);
    if (audienceRequest?.onCommitted)
      await saveActivity(audienceRequest.onCommitted, selectedAudience);
  }

  /** Asks first when the audience is unclear, or when a move leaves a scout's absence uncertain. */
  async function saveActivity(onCommitted: () => void, savedAudience = audience) {
    if (savedAudience === null) {
      setAudienceRequest({ onCommitted });
      return;
    }
    const patrol = absenceReview ? null : savedAudience?.patrol;
    if (patrol && listNonAttendingMembers(patrol).some(({ isUncertain }) => isUncertain)) {
      startAbsenceReview(patrol);
      return;
    }
    const name = savedAudience ? formatMeetingName(values.name, savedAudience) : values.name;
    const entry = {
      activityId,
      values: { ...values, name },
      audience: savedAudience,
      attendeeIds,
      amountsByScoutId,
      absenteeIds: absenceReview?.selection.getState().selectedIds,
    };
    const plan = await commitPlan(
      (latestTroop, context) => planActivitySave(latestTroop, entry, context),
      () => t('common.saved', { name }),
    );
    if (plan) onCommitted();
  }

  const expectedPatrol = audience?.patrol;
  return (
    <Screen
      title={absenceReview ? t('activities.absences.title') : values.name}
      subtitle={joinDetails(formatDate(values.occurredOn), ...formatAmounts(values))}
      actions={
        !absenceReview && (
          <TextButton isInHeader label={t('activities.form.details')} onPress={onEditFields} />
        )
      }
      footer={
        <>
          {dateErrorMessage ? <Callout tone="danger" title={dateErrorMessage} /> : null}
          {audience !== undefined && !absenceReview && (
            <FooterValue
              text={t('activities.audience.summary', {
                audience: audience ? formatAudience(audience) : t('activities.audience.unknown'),
              })}
              actionLabel={t(`activities.audience.${audience ? 'change' : 'choose'}`)}
              onPress={() => setAudienceRequest({})}
            />
          )}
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
      {absenceReview ? (
        <AbsenteePicker {...absenceReview} />
      ) : (
        <AttendeePicker {...pickerProps} roster={roster} />
      )}
      {audienceRequest && (
        <AudienceSheet
          audience={audience ?? null}
          onSelect={selectAudience}
          onEditAbsences={
            expectedPatrol && listNonAttendingMembers(expectedPatrol).length > 0
              ? () => startAbsenceReview(expectedPatrol)
              : undefined
          }
          onClose={() => setAudienceRequest(undefined)}
        />
      )}
    </Screen>
  );
}
