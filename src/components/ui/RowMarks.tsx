// These marks repeat in every row of a list. Each is two borders of one rotated view, which mounts
// several times faster than the same icon as an SVG.
import { View } from 'react-native';
import { createStyleHook } from '@/theme';

export function Chevron({ direction }: { direction: 'up' | 'right' | 'down' }) {
  const styles = useStyles();
  return <View style={[styles.chevron, styles[direction]]} />;
}

/** It is for an accent background, unless `isAccent` gives the mark itself that color. */
export function CheckMark({ isAccent = false }: { isAccent?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.checkMark, isAccent && styles.accentMark]} />;
}

const useStyles = createStyleHook((palette) => ({
  chevron: {
    width: 7,
    height: 7,
    margin: 4.5,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: palette.secondaryText,
  },
  up: { top: 2, transform: 'rotate(-45deg)' },
  right: { right: 2, transform: 'rotate(45deg)' },
  down: { bottom: 2, transform: 'rotate(135deg)' },
  accentMark: { borderColor: palette.accent },
  checkMark: {
    width: 12,
    height: 7,
    bottom: 1.5,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: palette.surface,
    transform: 'rotate(-45deg)',
  },
}));
