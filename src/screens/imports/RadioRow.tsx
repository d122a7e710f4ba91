import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { usePalette } from '@/theme';

export function RadioRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }) {
  const palette = usePalette();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      leading={<Icon size={20} color={isSelected ? palette.accent : palette.secondaryText} />}
      trailing={null}
      {...rowProps}
    />
  );
}
