import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { createStyleHook, createToneStyleHook, SIZES, useToneColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Deferred } from './Deferred';

interface TileProps {
  icon?: LucideIcon;
  /** Initials or a number, shown when `icon` is absent. */
  text?: string;
  tone?: Tone;
}

/** The square at the start of a list row. */
export const Tile = memo(function Tile({ icon: Icon, text, tone = 'secondary' }: TileProps) {
  const styles = useStyles();
  const toneStyle = useToneStyle(tone);
  const { foreground } = useToneColors(tone);
  const isStacked = useIsStackedLayout();
  const style = [styles.tile, toneStyle, tone === 'secondary' && styles.outlinedTile];
  if (!Icon)
    return (
      <AppText
        variant={isStacked ? 'title' : 'smallLabel'}
        tone={tone}
        allowFontScaling={false}
        style={[style, styles.text]}
      >
        {text}
      </AppText>
    );
  return (
    <View style={style}>
      <Deferred>
        <Icon size={19} color={foreground} />
      </Deferred>
    </View>
  );
});

const useToneStyle = createToneStyleHook(({ surface }) => ({
  borderColor: surface,
  backgroundColor: surface,
}));

const useStyles = createStyleHook((palette) => ({
  tile: {
    minWidth: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  outlinedTile: { borderColor: palette.border },
  text: { flexShrink: 0, lineHeight: SIZES.tile - 2, textAlign: 'center' },
}));
