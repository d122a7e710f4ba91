import { SaveButton } from '@/components/forms/SaveButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useToday } from '@/context/contexts';
import {
  listNewTerms,
  listReplacedHolders,
  planElection,
  type SlotAssignment,
} from '@/domain/activities/elections';
import type { CalendarDate } from '@/domain/dates';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { formatGroupDateError } from '@/formatting/scouts';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

interface ElectionFooterProps {
  assignments: readonly SlotAssignment[];
  date: CalendarDate;
  onSaved: () => void;
}

export function ElectionFooter({ assignments, date, onSaved }: ElectionFooterProps) {
  const today = useToday();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const newCount = listNewTerms(assignments).length;
  const replacedHolders = listReplacedHolders(assignments);
  const laterHolder = replacedHolders.find(({ term }) => term.startedOn > date);
  const errorMessage = laterHolder
    ? t('positions.election.beforeTermStart', {
        name: getFullName(laterHolder.records.scout),
        date: formatDate(laterHolder.term.startedOn),
      })
    : formatGroupDateError(
        date,
        today,
        assignments.flatMap(({ successor }) => successor ?? []),
      );
  const hasChanges = newCount + replacedHolders.length > 0;

  async function saveElection() {
    const plan = await commitPlan(
      (_troop, context) => planElection(assignments, date, context),
      () => t('positions.election.saved'),
    );
    if (plan) onSaved();
  }

  return (
    <>
      {errorMessage ? <Callout tone="danger" title={errorMessage} /> : null}
      {hasChanges && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('positions.election.summary', { newCount, endedCount: replacedHolders.length })}
        </AppText>
      )}
      <SaveButton
        isBusy={isSaving}
        isDisabled={!hasChanges || errorMessage !== undefined}
        onPress={saveElection}
      />
    </>
  );
}
