import { memo, useRef } from 'react';
import { getBadge, type BadgeEdition, type BadgeRequirement } from '@/catalogue';
import { Checkbox } from '@/components/forms/Checkbox';
import { useTroopStore } from '@/context/contexts';
import {
  planRequirementCompletion,
  planRequirementReset,
} from '@/domain/badgeRequirements/requirementChanges';
import type { CalendarDate } from '@/domain/dates';
import { getScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { useCommit } from '@/hooks/useCommit';
import { useUndo } from '@/hooks/useUndo';
import { t } from '@/i18n';
import { RequirementRow } from './RequirementRow';

interface ScoutRequirementRowProps {
  scout: Scout;
  edition: BadgeEdition;
  requirement: BadgeRequirement;
  isMet: boolean;
  detail: string | undefined;
  value: string | undefined;
  /** The date of a new completion. */
  date: CalendarDate;
  /** Unless the user chose `date`, the tap after a reset undoes it, which keeps the earlier dates. */
  isDateChosen: boolean;
}

/** A tap completes or resets the requirement. Each row commits by itself, so no quick tap is dropped. */
export const ScoutRequirementRow = memo(function ScoutRequirementRow({
  scout,
  edition,
  requirement,
  isMet,
  date,
  isDateChosen,
  ...rowProps
}: ScoutRequirementRowProps) {
  const { commitPlan } = useCommit();
  const { undoEntry } = useUndo();
  const troopStore = useTroopStore();
  const resetEntryIdRef = useRef<number | null>(null);

  function formatResult() {
    const item = `${getBadge(edition.badgeId).name} ${requirement.number}`;
    const name = getFullName(scout);
    return t(isMet ? 'scoutDetail.completion.resetDone' : 'common.savedForScout', { item, name });
  }

  async function toggleCompletion() {
    const resetEntry = troopStore
      .getState()
      .history.find(({ id }) => id === resetEntryIdRef.current);
    if (!isMet && !isDateChosen && resetEntry?.status === 'applied') {
      await undoEntry(resetEntry.id);
      resetEntryIdRef.current = null;
      return;
    }
    // A second tap reverses a single completion; only the other writes need the toast's Undo.
    const needsUndo = isMet || requirement.children.length > 0;
    const createPlan = isMet ? planRequirementReset : planRequirementCompletion;
    const plan = await commitPlan(
      (troop, { now }) =>
        createPlan(getScoutRecords(troop, scout.id), edition, requirement, date, now),
      needsUndo ? formatResult : undefined,
    );
    if (plan) resetEntryIdRef.current = isMet ? plan.entryId : null;
  }

  return (
    <RequirementRow
      {...rowProps}
      role="checkbox"
      aria-checked={isMet}
      requirement={requirement}
      checkbox={<Checkbox isChecked={isMet} />}
      onPress={toggleCompletion}
    />
  );
});
