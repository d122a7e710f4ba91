import { Chip, ChipGroup } from '@/components/ui/Chip';
import { getPatrolKey } from '@/domain/scouts/profileFields';

interface PatrolSuggestionsProps {
  patrols: readonly string[];
  value: string;
  onChange: (patrol: string) => void;
}

/** The existing patrols, below a patrol text field. */
export function PatrolSuggestions({ patrols, value, onChange }: PatrolSuggestionsProps) {
  if (patrols.length === 0) return null;
  return (
    <ChipGroup isScrollable>
      {patrols.map((patrol) => (
        <Chip
          key={patrol}
          label={patrol}
          isSelected={getPatrolKey(patrol) === getPatrolKey(value)}
          onPress={() => onChange(patrol)}
        />
      ))}
    </ChipGroup>
  );
}
