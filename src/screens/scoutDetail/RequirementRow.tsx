import { memo } from 'react';
import type { Requirement } from '@/catalogue';
import { PanelRow } from '@/components/Panel';
import { RequirementCheckboxRow } from '@/components/RequirementCheckboxRow';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { CalendarDate } from '@/domain/dates';
import { formatDate } from '@/i18n/formatters';

interface RequirementRowProps {
  requirement: Requirement;
  completedOn: CalendarDate | undefined;
  onPress: (item: AdvancementItem) => void;
}

export const RequirementRow = memo(function RequirementRow({
  requirement,
  completedOn,
  onPress,
}: RequirementRowProps) {
  return (
    <PanelRow>
      <RequirementCheckboxRow
        requirement={requirement}
        isChecked={completedOn !== undefined}
        value={completedOn && formatDate(completedOn)}
        onPress={() => onPress({ type: 'requirement', id: requirement.id })}
      />
    </PanelRow>
  );
});
