import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { usePalette, type Tone } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Tile } from './Tile';

interface MenuRowProps extends ListRowProps {
  icon: LucideIcon;
  iconTone?: Tone;
  isBusy?: boolean;
}

/** A list row that starts with an icon tile. */
export function MenuRow({ icon, iconTone, isBusy, trailing, ...rowProps }: MenuRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      leading={<Tile icon={icon} tone={iconTone} />}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={palette.accent} /> : trailing}
    />
  );
}
