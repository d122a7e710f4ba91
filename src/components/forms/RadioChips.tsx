import { Chip, ChipGroup } from '../ui/Chip';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  isScrollable?: boolean;
}

export function RadioChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: RadioChipsProps<Value>) {
  return (
    <ChipGroup role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value ?? ''}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
