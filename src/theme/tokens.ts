import { StyleSheet } from 'react-native';

export const SPACING = { tiny: 4, small: 8, row: 12, screen: 16, section: 20 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  row: 60,
  threeLineRow: 77,
  tile: 40,
  inputRadius: 4,
  /** The least combined height of a screen's header and its tab bar or footer. */
  minBarHeight: 130,
  maxContentWidth: 680,
} as const;

/** Caps text scaling where the container cannot grow, such as in the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;

export const textStyles = StyleSheet.create({
  display: { fontSize: 38, lineHeight: 46, fontWeight: '700', letterSpacing: -1.2 },
  screenTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  smallLabel: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centers content and limits its width on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
