import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, TONES, type ColorScheme, type Palette, type Tone } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

export function useToneColors(tone: Tone) {
  const palette = usePalette();
  return { foreground: palette[TONES[tone].foreground], surface: palette[TONES[tone].surface] };
}

/** Builds a style sheet once per palette and returns the hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
    light: StyleSheet.create(createStyles(PALETTES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
