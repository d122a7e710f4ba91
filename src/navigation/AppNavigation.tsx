import {
  createStaticNavigation,
  DefaultTheme,
  type NavigationState,
} from '@react-navigation/native';
import { useContext, useMemo, useRef } from 'react';
import { useFeedbackStore } from '@/context/contexts';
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

  const feedbackStore = useFeedbackStore();
  const rootIndexRef = useRef(0);

  /** A toast belongs to the previous action, so opening a form or flow hides it. */
  function handleStateChange(state: NavigationState | undefined) {
    const rootIndex = state?.index ?? 0;
    if (rootIndex > rootIndexRef.current) feedbackStore.getState().hideToast();
    rootIndexRef.current = rootIndex;
  }

  return <Navigation theme={theme} onStateChange={handleStateChange} />;
}
