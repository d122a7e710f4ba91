import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  createStyleHook,
  createToneStyleHook,
  SIZES,
  useToneColors,
  type Tone,
} from '@/theme';
import { AppText } from './AppText';

interface TileProps {
  icon?: LucideIcon;
  /** Initials or a number, shown when `icon` is absent. */
  text?: string;
  tone?: Tone;
}

/** The square at the start of a list row. */
export function Tile({ icon: Icon, text, tone = 'secondary' }: TileProps) {
  const styles = useStyles();
  const toneStyle = useToneStyle(tone);
  const { foreground } = useToneColors(tone);
  return (
    <View style={[styles.tile, toneStyle, tone === 'secondary' && styles.outlinedTile]}>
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

const useToneStyle = createToneStyleHook(({ surface }) => ({ backgroundColor: surface }));

const useStyles = createStyleHook((palette) => ({
  tile: {
    minWidth: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlinedTile: { borderWidth: 1, borderColor: palette.border },
}));
