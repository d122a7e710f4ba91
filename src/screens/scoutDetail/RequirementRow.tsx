import { memo } from 'react';
import type { Requirement } from '@/catalogue';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { PanelRow } from '@/components/ui/Panel';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { CalendarDate } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';

interface RequirementRowProps {
  requirement: Requirement;
  completedOn: CalendarDate | undefined;
  hintText: string | undefined;
  isHintMet: boolean;
  onPress: (item: AdvancementItem) => void;
}

export const RequirementRow = memo(function RequirementRow({
  requirement,
  completedOn,
  hintText,
  isHintMet,
  onPress,
}: RequirementRowProps) {
  return (
    <PanelRow>
      <RequirementCheckboxRow
        requirement={requirement}
        isChecked={completedOn !== undefined}
        detail={hintText}
        detailTone={isHintMet ? 'accent' : 'secondary'}
        value={completedOn && formatDate(completedOn)}
        onPress={() => onPress({ type: 'requirement', id: requirement.id })}
      />
    </PanelRow>
  );
});
