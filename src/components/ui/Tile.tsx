import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, SIZES, usePalette, useToneColors, type Tone } from '@/theme';
import { AppText } from './AppText';

interface TileProps {
  icon?: LucideIcon;
  /** Initials or a number, shown when `icon` is absent. */
  text?: string;
  tone?: Tone;
}

/** The square at the start of a list row. */
export function Tile({ icon: Icon, text, tone = 'secondary' }: TileProps) {
  const palette = usePalette();
  const { foreground, surface } = useToneColors(tone);
  const borderColor = tone === 'secondary' ? palette.border : surface;
  return (
    <View style={[styles.tile, { backgroundColor: surface, borderColor }]}>
      {Icon ? (
        <Icon size={19} color={foreground} />
      ) : (
        <AppText variant="smallLabel" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
