import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SaveButton } from '@/components/forms/SaveButton';
import { StepScreen, type StepHeader } from '@/components/layout/StepScreen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Callout } from '@/components/ui/Callout';
import { useToday } from '@/context/contexts';
import { planActivitySave } from '@/domain/activities/activityChanges';
import type { ActivityFormValues } from '@/domain/activities/activityForm';
import { getFullRoster } from '@/domain/scouts/roster';
import { formatDate } from '@/formatting/dates';
import { formatGroupDateError } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useCommit } from '@/hooks/useCommit';
import { useTroop } from '@/hooks/useTroop';
import type { SelectionStore } from '@/store/selectionStore';

interface AttendeesStepProps {
  header: StepHeader;
  activityId: string | undefined;
  values: ActivityFormValues;
  selection: SelectionStore;
  onSaved: () => void;
}

export function AttendeesStep({
  header,
  activityId,
  values,
  selection,
  onSaved,
}: AttendeesStepProps) {
  const { t } = useTranslation();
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

  async function saveActivity() {
    const plan = await commitPlan(
      (latestTroop, context) =>
        planActivitySave(latestTroop, { activityId, values, attendeeIds }, context),
      () => t('common.saved', { name: values.name }),
    );
    if (plan) onSaved();
  }

  return (
    <StepScreen
      header={{ ...header, subtitle: values.name }}
      footer={
        <>
          {dateErrorMessage ? <Callout tone="danger" title={dateErrorMessage} /> : null}
          <SaveButton
            isBusy={isSaving}
            isDisabled={attendeeIds.size === 0 || dateErrorMessage !== undefined}
            onPress={saveActivity}
          />
        </>
      }
    >
      <ScoutPicker
        roster={roster}
        selection={selection}
        prompt={joinDetails(formatDate(values.occurredOn), t('activities.form.prompt'))}
      />
    </StepScreen>
  );
}
