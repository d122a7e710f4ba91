import { View, type ViewProps } from 'react-native';
import { createStyleHook, SPACING } from '@/theme';

/** Draws a 1 px rule around and between its children, which must have opaque backgrounds. */
export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

/** A padded child of `Panel` for free-form content. */
export function PanelCell({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.cell, style]} />;
}

/** Draws the rules of a panel around one row of a virtualized list. */
export function PanelRow({
  isFirst = false,
  style,
  ...viewProps
}: ViewProps & { isFirst?: boolean }) {
  return <View {...viewProps} style={[usePanelRowStyle(isFirst), style]} />;
}

export function usePanelRowStyle(isFirst: boolean) {
  const styles = useStyles();
  return [styles.panel, !isFirst && styles.followingRow];
}

const useStyles = createStyleHook((palette) => ({
  panel: { gap: 1, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.border },
  cell: { gap: SPACING.row, padding: SPACING.screen, backgroundColor: palette.surface },
  followingRow: { borderTopWidth: 0 },
}));
