import Animated, { ReduceMotion, ZoomIn } from 'react-native-reanimated';
import type { RankCode } from '@/catalogue';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { createStyleHook, usePalette } from '@/theme';

const DIAMETER = 104;
const ENTERING_ANIMATION = ZoomIn.duration(400).reduceMotion(ReduceMotion.System);

export function RankEmblem({ rankCode }: { rankCode: RankCode }) {
  const styles = useStyles();
  const palette = usePalette();
  const Icon = ICON_BY_RANK_CODE[rankCode];
  return (
    <Animated.View aria-hidden entering={ENTERING_ANIMATION} style={styles.emblem}>
      <Icon size={46} strokeWidth={1.75} color={palette.accent} />
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  emblem: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: 4,
    borderColor: palette.accent,
    backgroundColor: palette.accentSurface,
  },
}));
