import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { ColorSchemeContext, PALETTES } from '@/theme';
import { RootStack } from './navigators';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const colorScheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => {
    const { accent, background, header, text, border } = PALETTES[colorScheme];
    return {
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: accent, background, card: header, text, border },
    };
  }, [colorScheme]);
  return <Navigation theme={theme} />;
}
