import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { PALETTES, TONES, type ColorScheme, type Palette, type Tone } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

export function useToneColors(tone: Tone) {
  const palette = usePalette();
  return { foreground: palette[TONES[tone].foreground], surface: palette[TONES[tone].surface] };
}

/** Builds one style for each tone and palette, and returns the hook that selects a tone's. */
export function createToneStyleHook(
  createStyle: (colors: { foreground: string; surface: string }) => TextStyle,
) {
  const useStyles = createStyleHook((palette) =>
    Object.fromEntries(
      Object.entries(TONES).map(([tone, { foreground, surface }]) => [
        tone,
        createStyle({ foreground: palette[foreground], surface: palette[surface] }),
      ]),
    ),
  );
  return function useToneStyle(tone: Tone) {
    return useStyles()[tone];
  };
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
