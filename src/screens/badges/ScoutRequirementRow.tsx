import { memo } from 'react';
import { getBadge, type BadgeEdition, type BadgeRequirement } from '@/catalogue';
import { Checkbox } from '@/components/forms/Checkbox';
import {
  planRequirementCompletion,
  planRequirementReset,
} from '@/domain/badgeRequirements/requirementChanges';
import type { CalendarDate } from '@/domain/dates';
import { getScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { useCommit } from '@/hooks/useCommit';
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
}

/** A tap completes or resets the requirement. Each row commits by itself, so no quick tap is dropped. */
export const ScoutRequirementRow = memo(function ScoutRequirementRow({
  scout,
  edition,
  requirement,
  isMet,
  date,
  ...rowProps
}: ScoutRequirementRowProps) {
  const { commitPlan } = useCommit();

  function formatResult() {
    const item = `${getBadge(edition.badgeId).name} ${requirement.number}`;
    const name = getFullName(scout);
    return t(isMet ? 'scoutDetail.completion.resetDone' : 'common.savedForScout', { item, name });
  }

  function toggleCompletion() {
    // A second tap reverses a single completion; only the other writes need the toast's Undo.
    const needsUndo = isMet || requirement.children.length > 0;
    const createPlan = isMet ? planRequirementReset : planRequirementCompletion;
    return commitPlan(
      (troop, { now }) =>
        createPlan(getScoutRecords(troop, scout.id), edition, requirement, date, now),
      needsUndo ? formatResult : undefined,
    );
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
